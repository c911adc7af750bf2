import { screen } from '@testing-library/react-native';

import { createFakeServices } from '../fakes/fakeServices.js';
import { advanceTime, launchApp, listLabels, pressControls } from '../support/appDriver.js';

const DOCUMENT_NAMES = ['settings', 'recents', 'favourites', 'progressions'];

test.each([
  '',
  'null',
  '42',
  '[]',
  '{"version":1,"data":"text"}',
  '{"version":1,"data":[null,7,[]]}',
  '\u0000\u0001',
])('every list opens when each document is %j', async (text) => {
  await launchApp({ documents: Object.fromEntries(DOCUMENT_NAMES.map((name) => [name, text])) });
  await pressControls('Settings tab', 'Recents tab', 'Saved');
  expect(screen.getByText(/Chords you star/)).toBeOnTheScreen();
});

test('truncated settings keep their complete fields', async () => {
  await launchApp({ documents: { settings: '{"version":1,"data":{"lastRoot":7,"tuning":"bari' } });
  expect(screen.getByLabelText(/^G major: G open/)).toBeOnTheScreen();
});

test('a truncated list keeps its complete entries', async () => {
  await launchApp({
    documents: { recents: '{"version":1,"data":[{"chordId":"E_m"},{"chordId":"A_m' },
  });
  await pressControls('Recents tab');
  expect(listLabels(/minor/)).toEqual(['E minor']);
});

test('data from a newer version keeps the fields that are valid', async () => {
  await launchApp({
    documents: { settings: '{"version":9,"data":{"lastRoot":7,"tuning":{"id":3}}}' },
  });
  expect(screen.getByLabelText('G')).toBeChecked();
});

test('a recent with an unknown chord is left out alone', async () => {
  await launchApp({ documents: { recents: [{ chordId: 'A_m99' }, { chordId: 'E_m' }] } });
  await pressControls('Recents tab');
  expect(listLabels(/minor/)).toEqual(['E minor']);
});

test('a progression with an unknown chord keeps its other chords', async () => {
  const chords = [{ chordId: 'constructor' }, { chordId: 'E_m', rootName: 'Z', frets: 'none' }];
  await launchApp({
    documents: { progressions: [{ id: 'a', title: 'Low Tide', tempoBpm: -1, chords }] },
  });
  await pressControls('Recents tab', 'Saved', 'Low Tide');
  expect(listLabels(/^Chord \d/)).toEqual([expect.stringContaining('E minor')]);
});

describe('when the first read fails', () => {
  async function launchWithLockedStorage() {
    const services = createFakeServices({ documents: { recents: [{ chordId: 'E_m' }] } });
    DOCUMENT_NAMES.forEach(() =>
      services.storage.getItem.mockRejectedValueOnce(new Error('Storage is locked')),
    );
    await launchApp({ services });
    await pressControls('Recents tab');
    return services;
  }

  test('the list explains why it is empty', async () => {
    await launchWithLockedStorage();
    expect(screen.getByText(/^Couldn't load/)).toBeOnTheScreen();
  });

  test('the widget snapshot is not overwritten', async () => {
    const { widgets } = await launchWithLockedStorage();
    expect(widgets.snapshot).toBeNull();
  });

  test('a retry shows the stored data', async () => {
    await launchWithLockedStorage();
    await advanceTime(3000);
    expect(screen.getByLabelText('E minor')).toBeOnTheScreen();
  });
});

describe('when a read never finishes', () => {
  async function launchWithStalledStorage() {
    const services = createFakeServices();
    services.storage.getItem.mockReturnValue(new Promise(() => {}));
    await launchApp({ services });
    await advanceTime(2000);
    await pressControls('D');
    return services;
  }

  test('the app still opens', async () => {
    await launchWithStalledStorage();
    expect(screen.getByLabelText(/^D major:/)).toBeOnTheScreen();
  });

  test('nothing is written', async () => {
    const { storage } = await launchWithStalledStorage();
    expect(storage.setItem).not.toHaveBeenCalled();
  });
});
