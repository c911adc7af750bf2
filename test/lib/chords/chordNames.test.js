import {
  formatChordName,
  formatChordNotes,
  formatFullName,
  formatSpokenName,
} from '../../../src/lib/chords/chordNames.js';

test.each([
  ['flat', 'G♭m'],
  ['sharp', 'F♯m'],
])('the %s setting spells the root as in %s', (accidentals, expectedName) => {
  expect(formatChordName({ chordId: 'F#_m' }, accidentals)).toBe(expectedName);
});

test('a typed root overrides the setting', () => {
  expect(formatChordName({ chordId: 'F#_m', rootName: 'F♯' }, 'flat')).toBe('F♯m');
});

test.each([
  ['E_maj', 'flat', 'E G♯ B'],
  ['C_m', 'sharp', 'C E♭ G'],
  ['C#_maj', 'sharp', 'C♯ E♯ G♯'],
])(
  'the tones of %s are spelled by degree under the %s setting',
  (chordId, accidentals, expectedNotes) => {
    expect(formatChordNotes({ chordId }, accidentals)).toBe(expectedNotes);
  },
);

test.each([
  ['C_dim7', 'C E♭ G♭ A'],
  ['B_aug', 'B D♯ G'],
])('the double accidental of %s becomes its plain equivalent', (chordId, expectedNotes) => {
  expect(formatChordNotes({ chordId }, 'flat')).toBe(expectedNotes);
});

test('the full name uses ordinals', () => {
  expect(formatFullName({ chordId: 'A_m7' }, 'flat')).toBe('A minor seventh');
});

test('the spoken name uses words and cardinals', () => {
  expect(formatSpokenName({ chordId: 'A#_m7' }, 'flat')).toBe('B flat minor seven');
});
