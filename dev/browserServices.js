import { fromByteArray } from 'base64-js';
import { Asset } from 'expo-asset';

import { FONT_ASSETS } from '../src/constants/fontAssets.js';
import { LINK_PREFIX } from '../src/lib/links/chordLinks.js';

const files = {
  writeFile: (directoryName, fileName, bytes) => URL.createObjectURL(new Blob([bytes])),
  hasFile: () => true,
  deleteFile: (uri) => URL.revokeObjectURL(uri),
  deleteDirectory: () => {},
};

// A page cannot make a PDF, so a handout downloads as the HTML that a phone would print.
const printing = {
  async readFontAsBase64(fontFamily) {
    const response = await fetch(Asset.fromModule(FONT_ASSETS[fontFamily]).uri);
    return fromByteArray(new Uint8Array(await response.arrayBuffer()));
  },
  renderPdf: async (html) => new TextEncoder().encode(html),
};

const sharing = {
  async openShareSheet(uri, { fileName }) {
    const anchor = document.createElement('a');
    anchor.href = uri;
    anchor.download = fileName.replace(/\.pdf$/, '.html');
    anchor.click();
  },
};

const dialogs = {
  confirmAction: async ({ title, message }) => window.confirm(`${title}\n${message}`),
};

/** Creates stand-ins for the device services that do not work in a browser. */
export function createBrowserServices({ display }) {
  return { dialogs, display: { ...display, setAppearance: () => {} }, files, printing, sharing };
}

/** In a browser the navigator reads links from the address bar. */
export function openUrlInBrowser(url) {
  window.location.assign(url.replace(LINK_PREFIX, '/'));
}
