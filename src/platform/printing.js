import { toByteArray } from 'base64-js';
import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import { HANDOUT_MARGIN_POINTS } from '../constants/export.js';
import { FONT_ASSETS } from '../constants/fontAssets.js';
import { ignoreFailure } from '../lib/async.js';

// iOS takes its margins from this option and Android from the @page rule.
const MARGINS = {
  top: HANDOUT_MARGIN_POINTS,
  right: HANDOUT_MARGIN_POINTS,
  bottom: HANDOUT_MARGIN_POINTS,
  left: HANDOUT_MARGIN_POINTS,
};

export const printing = {
  async readFontAsBase64(fontFamily) {
    const [asset] = await Asset.loadAsync(FONT_ASSETS[fontFamily]);
    return new File(asset.localUri).base64();
  },

  /** Resolves to the bytes of a PDF of `html` on pages of `width` by `height` points. */
  async renderPdf(html, { width, height }) {
    const { uri, base64 } = await printToFileAsync({
      html,
      width,
      height,
      margins: MARGINS,
      base64: true,
      // Android would otherwise scale the text by the system font size.
      textZoom: 100,
    });
    await ignoreFailure(() => new File(uri).delete());
    return toByteArray(base64);
  },
};
