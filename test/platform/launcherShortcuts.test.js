import { addListener, setItems } from 'expo-quick-actions';

import { buildShortcuts } from '../../src/lib/systemSearch/entries.js';
import { createLauncherShortcuts } from '../../src/platform/launcherShortcuts.js';

jest.mock('expo-quick-actions', () => ({
  maxCount: 3,
  setItems: jest.fn(),
  addListener: jest.fn(),
}));

const SHORTCUTS = buildShortcuts([{ chordId: 'E_7', positionIndex: 2 }], 'flat');

test('shortcuts are cut to the limit of the device', async () => {
  await createLauncherShortcuts().replaceShortcuts(SHORTCUTS);
  expect(setItems.mock.lastCall[0].map(({ id }) => id)).toEqual(['E_7', 'C_maj', 'G_maj']);
});

test('a tap while the app runs delivers the URL of the shortcut', async () => {
  const launcherShortcuts = createLauncherShortcuts();
  const listener = jest.fn();
  launcherShortcuts.subscribeToUrls(listener);
  await launcherShortcuts.replaceShortcuts(SHORTCUTS);
  const [handleTap] = addListener.mock.lastCall;
  handleTap(setItems.mock.lastCall[0][0]);
  expect(listener).toHaveBeenCalledWith('chords://chord/E_7?pos=2');
});
