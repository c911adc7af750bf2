import { findAdjacentPosition, resolveChord } from '../../../src/lib/chords/resolveChord.js';

test('an index that does not exist gives position 1', () => {
  expect(resolveChord({ chordId: 'C_maj', positionIndex: 99 }, 'highG').position.index).toBe(1);
});

test('frets take priority over the index', () => {
  const reference = { chordId: 'C_maj', positionIndex: 2, frets: [5, 4, 3, 3] };
  expect(resolveChord(reference, 'highG').position.frets).toEqual([5, 4, 3, 3]);
});

test('a voicing outside the pager has no index', () => {
  const { position } = resolveChord({ chordId: 'D_7', frets: [2, 0, 2, 0] }, 'highG');
  expect(position).toMatchObject({ index: null, frets: [2, 0, 2, 0] });
});

test.each([[[0, 0, 0, 3]], [[-1, -1, -1, -1]], [[2, 0, 1, 15]]])(
  'frets %j that do not play the chord are ignored',
  (frets) => {
    expect(resolveChord({ chordId: 'C_maj', frets }, 'baritone').position.frets).toEqual([
      2, 0, 1, 0,
    ]);
  },
);

test('the next position after a voicing outside the pager is not lower on the neck', () => {
  const { positions, position } = resolveChord({ chordId: 'C_maj', frets: [0, 7, 8, 7] }, 'highG');
  expect(findAdjacentPosition(positions, position, 1).baseFret).toBe(7);
});

describe('a slash chord', () => {
  test('has the bass on string 4 or 3 in every position', () => {
    const { positions } = resolveChord({ chordId: 'C_maj', bassName: 'E' }, 'lowG');
    expect(
      positions.filter(({ frets }) => (55 + frets[0]) % 12 !== 4 && frets[1] % 12 !== 4),
    ).toEqual([]);
  });

  test.each(['highG', 'lowG'])('opens with the bass as the lowest pitch in %s', (tuning) => {
    const { position } = resolveChord({ chordId: 'C_maj', bassName: 'G' }, tuning);
    expect(Math.min(...position.midiNotes) % 12).toBe(7);
  });

  test('shows the plain chord when the bass is not a chord tone', () => {
    expect(resolveChord({ chordId: 'A_m', bassName: 'G' }, 'highG')).toMatchObject({
      isBassMissing: true,
      shownReference: { bassName: undefined },
      position: { frets: [2, 0, 0, 0] },
    });
  });
});
