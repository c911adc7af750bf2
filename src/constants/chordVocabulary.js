/** The lower-case spellings of each term that can follow the root in a chord name. */
export const TERM_SPELLINGS = {
  major: ['major', 'maj', 'ma', 'j', 'dur'],
  minor: ['minor', 'min', 'mi', 'm', 'moll'],
  majorSeventh: ['δ'],
  dominant: ['dominant', 'dom'],
  diminished: ['diminished', 'dim', '°', 'o'],
  halfDiminished: ['ø'],
  half: ['half-', 'half'],
  augmented: ['augmented', 'aug'],
  altered: ['altered', 'alt'],
  suspended: ['suspended', 'sus'],
  add: ['added', 'add'],
  omit: ['omit', 'no'],
  flat: ['flat', 'b'],
  sharp: ['sharp', '#'],
  minus: ['-'],
  plus: ['+'],
  2: ['2', '2nd', 'two', 'second'],
  3: ['3', '3rd', 'three', 'third'],
  4: ['4', '4th', 'four', 'fourth'],
  5: ['5', '5th', 'five', 'fifth', 'power'],
  6: ['6', '6th', 'six', 'sixth'],
  7: ['7', '7th', 'seven', 'seventh'],
  9: ['9', '9th', 'nine', 'ninth'],
  11: ['11', '11th', 'eleven', 'eleventh'],
  13: ['13', '13th', 'thirteen', 'thirteenth'],
  separator: [' ', ',', '.', '/', '_', '(', ')', '[', ']', 'chord', 'triad', 'over'],
};

/** Characters that keyboards and web pages produce, keyed by the character that they stand for. */
export const LOOKALIKE_CHARACTERS = {
  '#': '♯⌗',
  b: '♭',
  Δ: '∆△▵▲ᐃ^',
  '°': 'º˚∘○◦⁰',
  ø: 'Ø∅⌀',
  '-': '‐‑‒–—―−ー',
  x: '×✕',
  // Cyrillic capitals.
  A: '\u0410',
  B: '\u0412',
  C: '\u0421',
  E: '\u0415',
  H: '\u041D',
  // The natural sign, the soft hyphen, zero-width and direction marks, and variation selectors.
  '': '♮\u00AD\u200B\u200C\u200D\u200E\u200F\u2060\uFEFF\uFE0E\uFE0F',
};
