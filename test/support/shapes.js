/** Parses a shape with one hexadecimal digit or "x" per string: "a988" gives [10, 9, 8, 8]. */
export function parseShape(shapeText) {
  return [...shapeText].map((digit) => (digit === 'x' ? -1 : parseInt(digit, 16)));
}

export function formatShape({ frets }) {
  return frets.map((fret) => (fret < 0 ? 'x' : fret.toString(16))).join('');
}
