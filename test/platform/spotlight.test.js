import { requireNativeModule } from 'expo';

import { createSpotlightSearch } from '../../src/platform/spotlight.js';

jest.mock('expo', () => ({ requireNativeModule: jest.fn() }));

/** Subscribes to a native module whose buffer holds `selectedUrl`, and fires its event. */
async function emitSelection(selectedUrl) {
  const nativeModule = { takeSelectedUrl: async () => selectedUrl, addListener: jest.fn() };
  requireNativeModule.mockReturnValue(nativeModule);
  const listener = jest.fn();
  createSpotlightSearch().subscribeToUrls(listener);
  await nativeModule.addListener.mock.lastCall[1]();
  return listener;
}

test('a selection event delivers the buffered URL', async () => {
  expect(await emitSelection('chords://chord/A_m')).toHaveBeenCalledWith('chords://chord/A_m');
});

test('an event for a selection that the launch already took delivers nothing', async () => {
  expect(await emitSelection(null)).not.toHaveBeenCalled();
});
