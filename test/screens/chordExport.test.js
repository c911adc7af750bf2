import { screen, within } from '@testing-library/react-native';

import { exportFile, launchChord, pressControls } from '../support/appDriver.js';
import { readDiagram } from '../support/readDiagram.js';
import { readMidiFile } from '../support/readMidiFile.js';

const HIDDEN = { includeHiddenElements: true };

async function renderImage(actionLabel) {
  await pressControls('Export', actionLabel);
  return screen.getByTestId('chord-image', HIDDEN);
}

test('acceptance check 8: the MIDI file of Fmaj7 has 4 notes at 120 BPM', async () => {
  const { bytes } = await exportFile(await launchChord('F_maj7'), 'MIDI file');
  const { listEvents } = readMidiFile(bytes);
  expect(listEvents('noteOn').map(({ noteNumber }) => noteNumber)).toEqual([69, 64, 65, 72]);
  expect(listEvents('setTempo')).toMatchObject([{ microsecondsPerBeat: 500_000 }]);
});

test('acceptance check 9: the image of Bb has the label B♭', async () => {
  await launchChord('Bb_maj');
  expect(within(await renderImage('PNG image')).getByText('B♭', HIDDEN)).toBeOnTheScreen();
});

test('the image follows tuning and handedness', async () => {
  await launchChord('G_maj', { tuning: 'baritone', leftHanded: true });
  expect(readDiagram(await renderImage('PNG image')).texts).toEqual(['3', 'G', 'B', 'G', 'D']);
});

test.each([
  ['C%23_m7?root=C%23&pos=2', 'PNG image', 'C♯m7_pos2.png'],
  ['C_69', 'MIDI file', 'C6-9_pos1.mid'],
  ['C_maj?bass=G&pos=1', 'PNG for printing', 'C-G_pos1.png'],
  ['D_7?frets=2-0-2-0', 'MIDI file', 'D7_2-0-2-0.mid'],
])('%s as a %s is shared as %s', async (chordPath, actionLabel, expectedName) => {
  const { fileName } = await exportFile(await launchChord(chordPath), actionLabel);
  expect(fileName).toBe(expectedName);
});

test('a double tap shares once', async () => {
  const { sharing } = await launchChord('C_maj');
  await pressControls('Export', 'MIDI file', 'MIDI file');
  expect(sharing.openShareSheet).toHaveBeenCalledTimes(1);
});

test('a dismissed share sheet shows no message', async () => {
  await exportFile(await launchChord('C_maj'), 'MIDI file');
  expect(screen.queryByText(/Couldn't/)).toBeNull();
});
