import fc from 'fast-check';

import { listChordIds } from '../../../src/lib/chords/catalog.js';
import { getPositions } from '../../../src/lib/chords/positions.js';
import { resolveProgression } from '../../../src/lib/progressions/resolveProgression.js';
import {
  getHandMovement,
  getInitialMovement,
} from '../../../src/lib/progressions/smoothChanges.js';

function resolveSmoothPositions(chords) {
  return resolveProgression(chords, { hasSmoothChanges: true, tuning: 'highG' }).map(
    ({ position }) => position,
  );
}

function sumMovement(positions) {
  return positions
    .map((position, index) =>
      index === 0 ? getInitialMovement(position) : getHandMovement(positions[index - 1], position),
    )
    .reduce((total, movement) => total + movement, 0);
}

function listAllPaths(chordIds) {
  return chordIds.reduce(
    (paths, chordId) =>
      paths.flatMap((path) =>
        getPositions(chordId, 'highG').map((position) => [...path, position]),
      ),
    [[]],
  );
}

test('the total movement equals the brute-force optimum', () => {
  const progressions = fc.array(fc.constantFrom(...listChordIds()), { maxLength: 4 });
  const property = fc.property(progressions, (chordIds) => {
    const positions = resolveSmoothPositions(chordIds.map((chordId) => ({ chordId })));
    expect(sumMovement(positions)).toBe(Math.min(...listAllPaths(chordIds).map(sumMovement)));
  });
  fc.assert(property, { seed: 1, numRuns: 40 });
});

test('open chords stay at the nut', () => {
  const positions = resolveSmoothPositions(
    ['G_maj', 'C_maj', 'D_maj'].map((chordId) => ({ chordId })),
  );
  expect(positions.map(({ baseFret }) => baseFret)).toEqual([1, 1, 1]);
});

describe('with a voicing that the player chose', () => {
  const positions = resolveSmoothPositions([
    { chordId: 'C_maj', frets: [9, 7, 8, 7] },
    { chordId: 'F_maj' },
  ]);

  test('that voicing is kept', () => {
    expect(positions[0].frets).toEqual([9, 7, 8, 7]);
  });

  test('the next chord moves close to it', () => {
    expect(positions[1].frets).toEqual([10, 9, 8, 8]);
  });
});
