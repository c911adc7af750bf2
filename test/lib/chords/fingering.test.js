import fc from 'fast-check';

import { assignFingers } from '../../../src/lib/chords/fingering.js';
import { getPositions } from '../../../src/lib/chords/positions.js';
import { measureFingeringAgreement } from '../../support/chartAgreement.js';
import { parseShape } from '../../support/shapes.js';

// prettier-ignore
test.each([
  ['C_maj', '0003', '0003'], ['G_maj', '0232', '0132'], ['C_7', '0001', '0001'],
  ['G_7', '0212', '0213'], ['D_maj', '2220', '1230'], ['G_m', '0231', '0231'],
  ['D_m', '2210', '2310'], ['A_maj', '2100', '2100'], ['D_7', '2223', '1112'],
  ['A_m', '2000', '2000'], ['E_m', '0432', '0321'], ['A_7', '0100', '0100'],
  ['E_7', '1202', '1203'], ['A#_maj', '3211', '3211'], ['F_maj', '2010', '2010'],
  ['B_m', '4222', '3111'], ['F_m', '1013', '1024'], ['C_dim7', '2323', '1324'],
])('position 1 of %s is %s with fingers %s', (chordId, frets, fingers) => {
  const [position] = getPositions(chordId, 'highG');
  expect(position).toMatchObject({ frets: parseShape(frets), fingers: parseShape(fingers) });
});

test('fingers agree with the reference chart on at least 85% of its shapes', () => {
  const { matchCount, totalCount } = measureFingeringAgreement();
  expect(matchCount / totalCount).toBeGreaterThanOrEqual(0.85);
});

test('a barre names its fret and string numbers', () => {
  expect(assignFingers([4, 2, 2, 2]).barre).toEqual({ fret: 2, fromString: 3, toString: 1 });
});

test('a shape wider than five frets is unplayable', () => {
  expect(assignFingers([1, 0, 0, 6])).toBeNull();
});

describe('for any playable shape', () => {
  const playableShapes = fc.integer({ min: 1, max: 11 }).chain((lowestFret) => {
    const frettedValues = [0, 1, 2, 3, 4].map((offset) => lowestFret + offset);
    return fc.array(fc.constantFrom(-1, 0, ...frettedValues), { minLength: 4, maxLength: 4 });
  });

  function assertProperty(predicate) {
    fc.assert(
      fc.property(playableShapes, (frets) => predicate(frets, assignFingers(frets))),
      { seed: 1, numRuns: 2000 },
    );
  }

  test('exactly the fretted strings have a finger', () => {
    assertProperty((frets, { fingers }) =>
      frets.every((fret, index) => fret > 0 === fingers[index] > 0),
    );
  });

  test('a higher fret has a higher finger', () => {
    assertProperty((frets, { fingers }) =>
      frets.every((fret, index) =>
        frets.every(
          (other, otherIndex) => fret <= 0 || other <= fret || fingers[otherIndex] > fingers[index],
        ),
      ),
    );
  });

  test('a barre stops no open or muted string', () => {
    assertProperty(
      (frets, { barre }) =>
        !barre || frets.slice(4 - barre.fromString).every((fret) => fret >= barre.fret),
    );
  });

  test('only a barre uses a finger twice', () => {
    assertProperty((frets, { fingers, barre }) => {
      const separateFingers = fingers.filter((finger) => finger > (barre ? 1 : 0));
      return new Set(separateFingers).size === separateFingers.length;
    });
  });
});
