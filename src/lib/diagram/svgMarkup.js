import escapeHtml from 'lodash/escape.js';

import { buildSvgElements } from './svgElements.js';

function serializeAttribute([name, value]) {
  const kebabCaseName = name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
  return `${kebabCaseName}="${escapeHtml(value)}"`;
}

function serializeElement({ tag, attributes, text = '' }) {
  const attributeMarkup = Object.entries(attributes).map(serializeAttribute).join(' ');
  return `<${tag} ${attributeMarkup}>${escapeHtml(text)}</${tag}>`;
}

/** Renders `geometry` as a standalone SVG document. `style` is `{ colors, fontFamily }`. */
export function renderSvgMarkup(geometry, style) {
  const content = buildSvgElements(geometry, style).map(serializeElement).join('');
  const { width, height } = geometry;
  const size = `width="${width}" height="${height}" viewBox="0 0 ${width} ${height}"`;
  return `<svg xmlns="http://www.w3.org/2000/svg" ${size}>${content}</svg>`;
}
