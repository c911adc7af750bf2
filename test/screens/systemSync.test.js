import { createFakeServices } from '../fakes/fakeServices.js';
import { advanceTime, launchApp, launchChord, pressControls } from '../support/appDriver.js';

const INDEX_WAIT_MS = 2000;

describe('the system search index', () => {
  test('is not built before the first screen', async () => {
    const { systemSearch } = await launchApp();
    expect(systemSearch.entries).toEqual([]);
  });

  test('holds all 840 chords after the first launch', async () => {
    const { systemSearch } = await launchApp();
    await advanceTime(INDEX_WAIT_MS);
    expect(new Set(systemSearch.entries.map(({ url }) => url)).size).toBe(840);
  });

  test('is skipped on a platform that has no index', async () => {
    const services = createFakeServices();
    delete services.systemSearch.replaceIndex;
    await launchApp({ services });
    await advanceTime(INDEX_WAIT_MS);
    expect(services.storage.setItem).not.toHaveBeenCalled();
  });

  test('is rebuilt when note naming changes', async () => {
    const { systemSearch } = await launchApp();
    await advanceTime(INDEX_WAIT_MS);
    await pressControls('Settings tab', 'Sharps');
    await advanceTime(INDEX_WAIT_MS);
    expect(systemSearch.entries.find(({ url }) => url.endsWith('/A%23_maj')).title).toBe('A♯');
  });
});

test('shortcuts list recent chords and then common ones, without duplicates', async () => {
  const { systemSearch } = await launchChord('G_maj');
  await advanceTime(1100);
  expect(systemSearch.shortcuts.slice(0, 4).map(({ title }) => title)).toEqual([
    'G',
    'C',
    'Am',
    'F',
  ]);
});

describe('the widget snapshot', () => {
  test('gets the viewed position', async () => {
    const { widgets } = await launchChord('C_maj?pos=4');
    await advanceTime(1100);
    expect(widgets.snapshot.recents).toMatchObject([
      {
        chordId: 'C_maj',
        displayName: 'C',
        frets: [5, 4, 3, 3],
        fingers: [3, 2, 1, 1],
        baseFret: 3,
        barre: { fret: 3 },
        positionIndex: 4,
      },
    ]);
  });

  test('holds at most four recents', async () => {
    const recents = ['C_m', 'D_m', 'E_m', 'F_m', 'G_m'].map((chordId) => ({ chordId }));
    const { widgets } = await launchApp({ documents: { recents } });
    expect(widgets.snapshot.recents.map(({ displayName }) => displayName)).toEqual([
      'Cm',
      'Dm',
      'Em',
      'Fm',
    ]);
  });

  test.each([
    ['Baritone', { recents: [{ frets: [0, 3, 3, 1] }] }],
    ['Left-handed', { leftHanded: true }],
    ['Sharps', { recents: [{ displayName: 'A♯' }] }],
  ])('is refreshed by the %s setting', async (label, expectedSnapshot) => {
    const { widgets } = await launchApp({ documents: { recents: [{ chordId: 'A#_maj' }] } });
    await pressControls('Settings tab', label);
    expect(widgets.snapshot).toMatchObject(expectedSnapshot);
  });
});
