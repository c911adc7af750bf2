import { PAPER_SIZES } from '../constants/export.js';
import { FONT_FAMILIES } from '../constants/theme.js';
import { useServices } from '../contexts/ServicesContext.js';
import { useStore } from '../contexts/StoresContext.js';
import { buildFileName } from '../lib/export/fileNames.js';
import { renderHandoutHtml } from '../lib/export/handoutHtml.js';
import { useShareFile } from './useShareFile.js';

/** Returns one export sheet action per paper size. Each shares `createHandout()` as a PDF. */
export function useHandoutActions(createHandout) {
  const { printing } = useServices();
  const settingsStore = useStore('settings');
  const shareFile = useShareFile();

  const readFont = async (family) => ({ family, base64: await printing.readFontAsBase64(family) });

  function shareHandout(paperSize) {
    const handout = createHandout();
    return shareFile(buildFileName(handout.title, 'pdf'), async () => {
      const fonts = await Promise.all(Object.values(FONT_FAMILIES).map(readFont));
      const html = await renderHandoutHtml(handout, {
        settings: settingsStore.getValue(),
        paperSize,
        fonts,
      });
      return printing.renderPdf(html, paperSize);
    });
  }

  return PAPER_SIZES.map((paperSize) => ({
    icon: 'document-text-outline',
    label: `PDF handout, ${paperSize.name}`,
    description: paperSize.description,
    onPress: () => shareHandout(paperSize),
  }));
}
