import { createStrumPlayer, MAX_STRUM_FILE_COUNT } from '../../../src/lib/audio/strumPlayer.js';
import { createFakeFiles } from '../../fakes/fakeFiles.js';

const STRUM = { midiNotes: [60], strumMs: 45 };

function createPlayer() {
  const files = createFakeFiles();
  const audio = { playFile: jest.fn(async (uri) => files.hasFile(uri)), stopPlayback: jest.fn() };
  return { files, audio, player: createStrumPlayer({ audio, files }) };
}

test('a repeated strum reuses its file', async () => {
  const { files, player } = createPlayer();
  await player.playStrum(STRUM);
  await player.playStrum(STRUM);
  expect(files.writeFile).toHaveBeenCalledTimes(1);
});

test('of several rapid requests only the last plays', async () => {
  const { audio, player } = createPlayer();
  await Promise.all(
    [70, 71, 72].map((midiNote) => player.playStrum({ midiNotes: [midiNote], strumMs: 45 })),
  );
  expect(audio.playFile.mock.calls).toEqual([['strums/72_45.wav']]);
});

test('a file that the system purged is written again', async () => {
  const { files, player } = createPlayer();
  await player.playStrum(STRUM);
  files.bytesByUri.clear();
  expect(await player.playStrum(STRUM)).toBe('started');
});

test('the files of an earlier launch are deleted', async () => {
  const { files, player } = createPlayer();
  files.writeFile('strums', 'stale.wav', []);
  await player.playStrum(STRUM);
  expect(files.hasFile('strums/stale.wav')).toBe(false);
});

test('500 different strums leave a bounded number of files', async () => {
  const { files, player } = createPlayer();
  for (let strumMs = 0; strumMs < 500; strumMs += 1) await player.playStrum({ ...STRUM, strumMs });
  expect(files.bytesByUri.size).toBe(MAX_STRUM_FILE_COUNT);
});
