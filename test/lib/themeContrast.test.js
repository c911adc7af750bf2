import { THEME_COLORS } from '../../src/constants/theme.js';

const COLOR_PAIRS = [
  ...['text', 'secondaryText', 'accent', 'rootDot', 'danger'].flatMap((foreground) =>
    ['background', 'card', 'surface'].map((background) => [foreground, background]),
  ),
  ['onAccent', 'accent'],
  ['onAccent', 'rootDot'],
  ['text', 'border'],
];

/** The relative luminance of WCAG 2. */
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hex) => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

describe.each(['light', 'dark'])('the %s theme', (scheme) => {
  test.each(COLOR_PAIRS)('%s on %s has a contrast of at least 4.5', (foreground, background) => {
    const luminances = [foreground, background].map(
      (name) => getLuminance(THEME_COLORS[scheme][name]) + 0.05,
    );
    expect(Math.max(...luminances) / Math.min(...luminances)).toBeGreaterThanOrEqual(4.5);
  });
});
