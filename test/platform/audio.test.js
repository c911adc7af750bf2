import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import { createAudio } from '../../src/platform/audio.js';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));

/** Installs a native player that reports `status` shortly after each call of play(). */
function installPlayer(status) {
  const listeners = new Set();
  createAudioPlayer.mockReturnValue({
    pause: jest.fn(),
    replace: jest.fn(),
    play: () => Promise.resolve().then(() => listeners.forEach((listener) => listener(status))),
    addListener(eventName, listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
  });
  return { listeners };
}

async function playRepeatedly(playCount) {
  const audio = createAudio();
  for (let index = 0; index < playCount; index += 1) await audio.playFile(`${index}.wav`);
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers();
});

test('playback is requested in silent mode and mixes with other audio', async () => {
  installPlayer({ playing: true });
  await playRepeatedly(1);
  expect(setAudioModeAsync).toHaveBeenCalledWith({
    playsInSilentMode: true,
    interruptionMode: 'mixWithOthers',
  });
});

test('500 plays use one player', async () => {
  installPlayer({ playing: true });
  await playRepeatedly(500);
  expect(createAudioPlayer).toHaveBeenCalledTimes(1);
});

test('500 plays leave no listener', async () => {
  const { listeners } = installPlayer({ playing: true });
  await playRepeatedly(500);
  expect(listeners.size).toBe(0);
});

test('a player that never starts resolves to false', async () => {
  installPlayer({ playing: false });
  const result = createAudio().playFile('strum.wav');
  await jest.runAllTimersAsync();
  expect(await result).toBe(false);
});

test('a player error rejects', async () => {
  installPlayer({ error: 'Decoder failed' });
  await expect(createAudio().playFile('strum.wav')).rejects.toThrow('Decoder failed');
});
