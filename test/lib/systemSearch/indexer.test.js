import { buildIndexEntry } from '../../../src/lib/systemSearch/entries.js';
import { createIndexer } from '../../../src/lib/systemSearch/indexer.js';
import { createFakeStorage } from '../../fakes/fakeStorage.js';

function createServices() {
  return {
    storage: createFakeStorage(),
    systemSearch: { replaceIndex: jest.fn() },
    appVersion: '1.0.0',
  };
}

async function createIndexedServices() {
  const services = createServices();
  await createIndexer(services).updateIndex('flat');
  services.systemSearch.replaceIndex.mockClear();
  return services;
}

test('an entry has the name, the notes and keywords that can be typed', () => {
  expect(buildIndexEntry('A#_maj', 'flat')).toMatchObject({
    title: 'B♭',
    notes: 'B♭ D F',
    url: 'chords://chord/A%23_maj',
    keywords: expect.arrayContaining(['Bb', 'A#', 'B flat', 'Bbmaj', 'A sharp major']),
  });
});

test('a common chord has a higher ranking hint than a rare one', () => {
  expect(buildIndexEntry('C_m', 'flat').rankingHint).toBeGreaterThan(
    buildIndexEntry('C_13b9', 'flat').rankingHint,
  );
});

test('a later launch does not index again', async () => {
  const services = await createIndexedServices();
  await createIndexer(services).updateIndex('flat');
  expect(services.systemSearch.replaceIndex).not.toHaveBeenCalled();
});

test('an app update indexes again', async () => {
  const services = await createIndexedServices();
  await createIndexer({ ...services, appVersion: '1.1.0' }).updateIndex('flat');
  expect(services.systemSearch.replaceIndex).toHaveBeenCalledTimes(1);
});

test.each(['sharp', 'flat'])(
  'after a failure the next launch indexes with the %s setting',
  async (accidentals) => {
    const services = await createIndexedServices();
    services.systemSearch.replaceIndex.mockRejectedValueOnce(new Error('Index is unavailable'));
    await createIndexer(services).updateIndex('sharp');
    await createIndexer(services).updateIndex(accidentals);
    expect(services.systemSearch.replaceIndex).toHaveBeenCalledTimes(2);
  },
);

test('quick changes index the last value once', async () => {
  const services = createServices();
  await Promise.all(['sharp', 'flat', 'sharp'].map(createIndexer(services).updateIndex));
  expect(
    services.systemSearch.replaceIndex.mock.calls.map(([entries]) => entries[70].title),
  ).toEqual(['C♯']);
});
