import { createPersistentStore } from '../../../src/lib/storage/persistentStore.js';
import { createFakeStorage } from '../../fakes/fakeStorage.js';

const setLastRoot = (settings) => ({ ...settings, lastRoot: 5 });

function createSettingsStore(settings) {
  const storage = createFakeStorage({ settings });
  return { storage, store: createPersistentStore(storage, 'settings') };
}

test('an invalid field falls back alone', async () => {
  const { store } = createSettingsStore({ tuning: 'banjo', leftHanded: true, strumMs: 5000 });
  await store.loadValue();
  expect(store.getValue()).toMatchObject({ tuning: 'highG', leftHanded: true, strumMs: 45 });
});

test('loading writes nothing', async () => {
  const { storage, store } = createSettingsStore('not JSON');
  await store.loadValue();
  expect(storage.setItem).not.toHaveBeenCalled();
});

test('an unknown field survives a write', async () => {
  const { storage, store } = createSettingsStore({ futureSetting: 'kept' });
  await store.updateValue(setLastRoot);
  expect(storage.readDocument('settings').futureSetting).toBe('kept');
});

test.each([
  ['{"version":1,"data":{"tuning":"lo', 'koa-chords/settings.backup-v1'],
  ['{"version":2,"data":{"tuning":"tenor"}}', 'koa-chords/settings.backup-v2'],
])('%s is copied before it is overwritten', async (text, backupKey) => {
  const { storage, store } = createSettingsStore(text);
  await store.updateValue(setLastRoot);
  expect(storage.textsByKey.get(backupKey)).toBe(text);
});

describe('after a failed write', () => {
  async function failOneWrite() {
    const { storage, store } = createSettingsStore({});
    storage.setItem.mockRejectedValueOnce(new Error('Disk is full'));
    await store.updateValue(setLastRoot);
    return { storage, store };
  }

  test('the value stays in memory', async () => {
    const { store } = await failOneWrite();
    expect(store.getValue().lastRoot).toBe(5);
  });

  test('the next change saves both', async () => {
    const { storage, store } = await failOneWrite();
    await store.updateValue((settings) => ({ ...settings, leftHanded: true }));
    expect(storage.readDocument('settings')).toMatchObject({ lastRoot: 5, leftHanded: true });
  });
});

test('nothing is written while reads fail', async () => {
  const { storage, store } = createSettingsStore({ tuning: 'lowG' });
  storage.getItem.mockRejectedValue(new Error('Storage is locked'));
  await store.updateValue(setLastRoot);
  expect(storage.setItem).not.toHaveBeenCalled();
});

test('a change after a failed read merges with the stored data', async () => {
  const { storage, store } = createSettingsStore({ tuning: 'lowG' });
  storage.getItem.mockRejectedValueOnce(new Error('Storage is locked'));
  await store.loadValue();
  await store.updateValue(setLastRoot);
  expect(storage.readDocument('settings')).toMatchObject({ tuning: 'lowG', lastRoot: 5 });
});

test('a change during an unfinished read merges with the stored data', async () => {
  const { storage, store } = createSettingsStore({ tuning: 'lowG' });
  await Promise.all([store.loadValue(), store.updateValue(setLastRoot)]);
  expect(storage.readDocument('settings')).toMatchObject({ tuning: 'lowG', lastRoot: 5 });
});
