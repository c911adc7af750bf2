import fc from 'fast-check';

import { listChords } from '../../../src/lib/chords/catalog.js';
import { formatFullName } from '../../../src/lib/chords/chordNames.js';
import {
  getNoMatchMessage,
  parseProgressionQuery,
  searchChords,
} from '../../../src/lib/search/searchChords.js';

const findResults = (query, tuning = 'highG') =>
  searchChords(query, { accidentals: 'flat', tuning });
const findNames = (query, tuning) => findResults(query, tuning).map((result) => result.displayName);

// prettier-ignore
const QUERIES_BY_EXPECTED_NAME = {
  'A♯': ['A#', 'a sharp', 'Ａ＃', 'A♯\uFE0F'],
  'B♭': ['Bb', 'B♭', 'bb', 'BB', 'B flat', 'B-flat major', '“Bb”'],
  'C♭': ['Cb'],
  'B♯': ['B#'],
  B7: ['H7', 'b7'],
  Bm: ['bm'],
  Am7: ['am7', 'AMIN7', 'A m 7', 'A\u00A0m7', 'Am⁷', 'A–7', 'A−7', '[Am7]', '\u0410m7'],
  Amaj7: ['AM7', 'AΔ', 'A∆7', 'A△7', 'A major seventh'],
  Cm: ['Cmin', 'Cmi', 'C-', 'c minor chord'],
  Cdim: ['C°', 'Cº', 'C˚', 'Co'],
  Caug: ['C+', 'c augmented'],
  'Cm7♭5': ['Cø', 'CØ7', 'Cm7-5', 'Cm7(b5)', 'c half-diminished'],
  Csus4: ['Csus'],
  C6: ['Cmaj6'],
  Cadd9: ['Cadd2', 'C(add 9)'],
  'C7♯5': ['Caug7', 'C7+5', 'C+7'],
  'C7♯5♭9': ['C7(b9,#5)', 'C7-9+5', 'C+7b9'],
  'Cm(maj7)': ['CmM7', 'Cminmaj7', 'C-Δ7', 'Cm/maj7'],
  'C6/9': ['C6/9', 'C69', 'C6add9'],
  'C7♭5': ['C7(5-)', 'C7/5-', 'C7dim5'],
  'C7♯9': ['C7(9+)', 'C7aug9'],
  Dm7: ['Dm7 | Gsus4 | Cadd9'],
  Cm11: ['Cm7add11'],
  'F♯m7': ['f sharp minor 7'],
  C: ['C E G', 'e,g,c', 'G-C-E', 'CEG'],
  'F♯m': ['F# A C#'],
  'C/G': ['C/G', 'c / g', 'C major over G'],
  'C6/9/E': ['C6/9/E'],
};

const EXAMPLES = Object.entries(QUERIES_BY_EXPECTED_NAME).flatMap(([name, queries]) =>
  queries.map((query) => [query, name]),
);

const listSpellings = (chord) => [
  chord.displayName,
  ...chord.aliases,
  formatFullName({ chordId: chord.id }, 'flat'),
];

test.each(EXAMPLES)('"%s" finds %s first', (query, expectedName) => {
  expect(findNames(query)[0]).toBe(expectedName);
});

test('every chord is first for its display name, its aliases and its full name', () => {
  const misses = listChords().flatMap((chord) =>
    listSpellings(chord).filter((query) => findResults(query)[0]?.chordId !== chord.id),
  );
  expect(misses).toEqual([]);
});

test('every prefix of a name has results', () => {
  const queries = [
    ...EXAMPLES.map(([query]) => query),
    ...listChords()
      .filter(({ root }) => root < 2)
      .flatMap(listSpellings),
  ];
  const prefixes = queries.flatMap((query) =>
    [...query].map((_, index) => query.slice(0, index + 1)),
  );
  const prefixesWithLetters = [...new Set(prefixes)].filter((prefix) => /\p{L}/u.test(prefix));
  expect(prefixesWithLetters.filter((prefix) => findResults(prefix).length === 0)).toEqual([]);
});

test('"Am" lists the minor family in rank order', () => {
  expect(findNames('Am').slice(0, 5)).toEqual(['Am', 'Am7', 'Am6', 'Am7♭5', 'Am9']);
});

test('"Am" lists Amaj7 after every minor chord', () => {
  const names = findNames('Am');
  expect(names.indexOf('Amaj7')).toBe(names.findLastIndex((name) => /^Am(?!aj)/.test(name)) + 1);
});

test.each([
  ['m7', 'm7'],
  ['dim', 'dim'],
  ['dom7', '7'],
  ['add9', 'add9'],
  ['13', '13'],
])('"%s" alone finds quality %s on all 12 roots', (query, qualityId) => {
  const expectedIds = listChords()
    .filter((chord) => chord.qualityId === qualityId)
    .map(({ id }) => id);
  expect(
    findResults(query)
      .slice(0, 12)
      .map(({ chordId }) => chordId),
  ).toEqual(expectedIds);
});

test('results stop at 50', () => {
  expect(findResults('C')).toHaveLength(50);
});

test.each(['', '   ', 'Hzz', 'hello', 'constructor', '()', '/'])(
  '"%s" matches nothing',
  (query) => {
    expect(findResults(query)).toEqual([]);
  },
);

test('a bass outside the chord gives the plain chord and then the chord with that note', () => {
  expect(findResults('Am/G').slice(0, 2)).toMatchObject([
    { displayName: 'Am', label: 'No exact bass voicing' },
    { displayName: 'Am7' },
  ]);
});

test('a chord outside the catalog gives a labelled closest match', () => {
  expect(findResults('Cm11b5')).toMatchObject([{ displayName: 'Cm11', label: 'Closest match' }]);
});

test('no string throws', () => {
  const fragments = fc.constantFrom(
    ...'ABCHabm#Mx0123579+-/(), °Δø|İ',
    'sus',
    'add',
    'maj',
    'flat',
  );
  const queries = fc.oneof(
    fc.fullUnicodeString({ maxLength: 250 }),
    fc.array(fragments).map((parts) => parts.join('')),
  );
  const property = fc.property(queries, (query) => {
    expect(() => [
      findResults(query),
      parseProgressionQuery(query),
      getNoMatchMessage(query),
    ]).not.toThrow();
  });
  fc.assert(property, { seed: 1, numRuns: 3000 });
});

describe('a shape', () => {
  test.each([
    ['0232', 'G', [0, 2, 3, 2]],
    ['0 2 3 2', 'G', [0, 2, 3, 2]],
    ['x-2-3-2', 'G', [-1, 2, 3, 2]],
    ['10 9 8 8', 'F', [10, 9, 8, 8]],
    ['10988', 'F', [10, 9, 8, 8]],
    ['1013', 'Fm', [1, 0, 1, 3]],
  ])('"%s" is %s with those exact frets', (query, displayName, frets) => {
    expect(findResults(query)[0]).toMatchObject({ displayName, frets });
  });

  test('lists all of its complete names first', () => {
    expect(findNames('0233').slice(0, 2)).toEqual(['Csus2', 'Gsus4']);
  });

  test('labels a rootless name', () => {
    expect(findResults('2020')).toContainEqual(
      expect.objectContaining({ displayName: 'D7', label: 'No root' }),
    );
  });

  test('is named in the current tuning', () => {
    expect(findNames('0003', 'baritone')[0]).toBe('G');
  });

  test.each([
    ['023', 'four frets'],
    ['x32010', 'four frets'],
    ['0 0 0 17', 'up to fret 15'],
    ['1 2 3 9', 'covers 9 frets'],
  ])('"%s" gets a message with "%s"', (query, expectedText) => {
    expect(getNoMatchMessage(query)).toContain(expectedText);
  });
});

describe('a progression', () => {
  test.each([
    ['C G Am F', ['C_maj', 'G_maj', 'A_m', 'F_maj']],
    ['Dm7 | G7 | Cmaj7', ['D_m7', 'G_7', 'C_maj7']],
    ['am em am', ['A_m', 'E_m', 'A_m']],
    ['Em B7', ['E_m', 'B_7']],
    ['C-G-Am', ['C_maj', 'G_maj', 'A_m']],
  ])('is read from "%s"', (query, expectedIds) => {
    expect(parseProgressionQuery(query).chords.map(({ chordId }) => chordId)).toEqual(expectedIds);
  });

  test.each(['Am7', 'C7 b9', 'B flat', '0 2 3 2'])('is not read from "%s"', (query) => {
    expect(parseProgressionQuery(query)).toBeNull();
  });
});
