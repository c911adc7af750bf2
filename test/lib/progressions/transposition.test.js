import { formatChordName } from '../../../src/lib/chords/chordNames.js';
import { findEasiestKey, getCapoFret } from '../../../src/lib/progressions/easiestKey.js';
import { transposeChords } from '../../../src/lib/progressions/transposeChords.js';
import { parseChordName } from '../../../src/lib/search/parseChordName.js';

const parseChords = (text) => text.split(' ').map(parseChordName);

test.each([
  ['C G Am F', 4, 'E B C♯m A'],
  ['C G Am F', 3, 'E♭ B♭ Cm A♭'],
  ['C G Am F', -3, 'A E F♯m D'],
  ['C E7 Am', 4, 'E G♯7 C♯m'],
  ['C G/B Am', 7, 'G D/F♯ Em'],
  ['Am Am/G', -2, 'Gm Gm/F'],
  ['D Bb C', -2, 'C A♭ B♭'],
])('%s transposed by %i is %s', (text, semitones, expectedText) => {
  const chords = transposeChords(parseChords(text), semitones);
  expect(chords.map((chord) => formatChordName(chord)).join(' ')).toBe(expectedText);
});

test('transposing there and back keeps a chosen voicing', () => {
  const chords = [{ chordId: 'C_maj', rootName: 'C', frets: [5, 4, 3, 3] }];
  expect(transposeChords(transposeChords(chords, 1), -1)).toEqual(chords);
});

test.each([
  ['E B C#m A', -4],
  ['Db Ab Bbm Gb', -1],
  ['C G Am F', 0],
])('the easiest key of %s is %i semitones away', async (text, expectedSemitones) => {
  expect(await findEasiestKey(parseChords(text), 'highG')).toBe(expectedSemitones);
});

test('the easiest key follows the tuning', async () => {
  expect(await findEasiestKey(parseChords('C G Am F'), 'baritone')).toBe(-5);
});

test.each([
  [-4, 4],
  [9, 3],
  [0, null],
  [2, null],
])('the capo fret for a transposition of %i is %p', (semitones, expectedFret) => {
  expect(getCapoFret(semitones)).toBe(expectedFret);
});
