import { THEME_COLORS } from '../../src/constants/theme.js';
import { buildSharedSnapshot } from '../../src/lib/widgets/snapshot.js';

const CASES = [
  {
    recent: { chordId: 'C_maj', positionIndex: 1 },
    title: 'C',
    dotCount: 1,
    url: 'chords://chord/C_maj?pos=1',
  },
  {
    recent: { chordId: 'A#_maj', positionIndex: 3 },
    title: 'B♭',
    dotCount: 4,
    url: 'chords://chord/A%23_maj?pos=3',
  },
  {
    recent: { chordId: 'D_dim', positionIndex: 99 },
    title: 'Ddim',
    dotCount: 3,
    url: 'chords://chord/D_dim?pos=1',
  },
  {
    recent: { chordId: 'D_7', frets: [2, 0, 2, 0] },
    title: 'D7',
    dotCount: 2,
    url: 'chords://chord/D_7?pos=1&frets=2-0-2-0',
  },
];

export function createSnapshot(recentCount) {
  const recents = CASES.slice(0, recentCount).map(({ recent }) => recent);
  return buildSharedSnapshot(recents, { tuning: 'highG', accidentals: 'flat', leftHanded: false });
}

/** Declares the tests that both platforms' `renderWidget(snapshot, size, scheme)` must pass. */
export function testWidgetContract(renderWidget) {
  test.each(['small', 'medium'])(
    'a %s widget without recents shows its empty message',
    async (size) => {
      expect((await renderWidget(createSnapshot(0), size)).titles).toEqual([
        'Open a chord in the app.',
      ]);
    },
  );

  test.each([
    ['small', 1, 1],
    ['small', 4, 1],
    ['medium', 1, 1],
    ['medium', 3, 3],
    ['medium', 4, 4],
  ])(
    'a %s widget with %i recents draws and links %i chords',
    async (size, recentCount, chordCount) => {
      const cases = CASES.slice(0, chordCount);
      expect(await renderWidget(createSnapshot(recentCount), size)).toMatchObject({
        titles: cases.map(({ title }) => title),
        dotCounts: cases.map(({ dotCount }) => dotCount),
        urls: cases.map(({ url }) => url),
      });
    },
  );

  test('a chord has an accessibility label', async () => {
    expect((await renderWidget(createSnapshot(1), 'small')).labels).toEqual([
      'C major: G open, C open, E open, A fret 3, ring finger',
    ]);
  });

  test.each(['light', 'dark'])('the %s widget has the card colour of its theme', async (scheme) => {
    const { backgroundColor } = await renderWidget(createSnapshot(1), 'small', scheme);
    expect(backgroundColor).toBe(THEME_COLORS[scheme].card);
  });
}
