/** The mean character width of a chord name in the heavy font, as a fraction of the font size. */
const CHARACTER_WIDTH_RATIO = 0.6;

/** Returns the largest font size up to `maxFontSize` at which the chord `name` fits in `width`. */
export function fitFontSize(name, width, maxFontSize) {
  return Math.min(maxFontSize, width / (name.length * CHARACTER_WIDTH_RATIO));
}
