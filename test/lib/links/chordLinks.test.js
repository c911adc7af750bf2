import fc from 'fast-check';

import { resolveChord } from '../../../src/lib/chords/resolveChord.js';
import { buildChordUrl, parseChordPath } from '../../../src/lib/links/chordLinks.js';

test('a link encodes the sharp of the id', () => {
  expect(buildChordUrl({ chordId: 'C#_m7', positionIndex: 2 })).toBe(
    'chords://chord/C%23_m7?pos=2',
  );
});

test('a link preserves every field of a reference', () => {
  const reference = {
    chordId: 'F#_maj',
    rootName: 'F♯',
    bassName: 'B♭',
    positionIndex: 3,
    frets: [-1, 10, 9, 9],
  };
  expect(parseChordPath(buildChordUrl(reference).replace('chords://', ''))).toEqual(reference);
});

test('a root parameter of another pitch is ignored', () => {
  expect(parseChordPath('chord/C_maj?root=D').rootName).toBeUndefined();
});

test('any parameter value still resolves to a position', () => {
  const parameterNames = fc.constantFrom('pos', 'root', 'bass', 'frets');
  const values = fc.stringOf(fc.constantFrom(...'019x-%#&?Ab.'));
  const property = fc.property(parameterNames, values, (name, value) => {
    expect(
      resolveChord(parseChordPath(`chord/A_m?${name}=${value}`), 'highG').position.chordId,
    ).toBe('A_m');
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});
