import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  enterText,
  exportFile,
  launchApp,
  listLabels,
  pressControls,
  relaunchApp,
  runSearch,
} from '../support/appDriver.js';
import { readMidiFile } from '../support/readMidiFile.js';

// Two beats at the default 90 BPM.
const CHORD_DURATION_MS = 1334;

const listChordNames = () => listLabels(/^Chord \d/).map((label) => label.split(/[,:] /)[1]);

async function openProgression(query) {
  const services = await launchApp();
  await runSearch(query);
  await pressControls('Open as a progression');
  return services;
}

test('several chords in Search open as a progression', async () => {
  await openProgression('Dm7 | G7 | Cmaj7');
  expect(listChordNames()).toEqual(['D minor seven', 'G seven', 'C major seven']);
});

describe('editing', () => {
  test('a chord is added from search results', async () => {
    await openProgression('C G7');
    await pressControls('Add chords');
    await enterText('Search chords', 'f#m');
    await pressControls('F sharp minor');
    expect(listChordNames()).toEqual(['C major', 'G seven', 'F sharp minor']);
  });

  test('a 65th chord is refused', async () => {
    await openProgression('C G7 '.repeat(32));
    await pressControls('Add chords');
    await enterText('Search chords', 'Am');
    await pressControls('A minor');
    expect(screen.getByText(/holds up to 64/)).toBeOnTheScreen();
  });

  test('a chord is removed', async () => {
    await openProgression('C G Am');
    await pressControls(/^Chord 3/, 'Remove chord');
    expect(listChordNames()).toEqual(['C major', 'G major']);
  });

  test('a chord is moved', async () => {
    await openProgression('C G Am');
    await pressControls(/^Chord 1/, 'Move later', 'Move later');
    expect(listChordNames()).toEqual(['G major', 'A minor', 'C major']);
  });

  test('transposing spells the chords for the new key', async () => {
    await openProgression('G Em');
    await pressControls('Transpose up', 'Transpose up');
    expect(listChordNames()).toEqual(['A major', 'F sharp minor']);
  });

  test('smooth changes move other chords towards a chosen voicing', async () => {
    await openProgression('C Am');
    await pressControls(/^Chord 1/, 'Choose voicing', /^Voicing 0-4-0-3/, 'Smooth changes');
    expect(listLabels(/^Chord \d/)).toEqual([
      expect.stringContaining('Your pick: G open, C fret 4'),
      expect.stringContaining('A minor: G fret 2, index finger, C fret 4'),
    ]);
  });

  test('the easiest key comes with a capo fret', async () => {
    await openProgression('E B C#m A');
    expect(screen.getByText('C · G · Am · F (−4) Capo 4 for the original pitch')).toBeOnTheScreen();
  });

  test('the easiest key is applied', async () => {
    await openProgression('E B C#m A');
    await pressControls('Use the easiest key');
    expect(listChordNames()).toEqual(['C major', 'G major', 'A minor', 'F major']);
  });
});

describe('playback', () => {
  test('highlights the current chord', async () => {
    await openProgression('C G7');
    await pressControls('Play');
    await advanceTime(CHORD_DURATION_MS);
    expect(screen.getByLabelText(/^Chord 2/)).toBeSelected();
  });

  test('follows the tempo', async () => {
    await openProgression('C G7');
    await pressControls('Tempo down', 'Play');
    await advanceTime(CHORD_DURATION_MS);
    expect(screen.getByLabelText(/^Chord 1/)).toBeSelected();
  });

  test('plays each chord once', async () => {
    const { audio } = await openProgression('C G7');
    await pressControls('Play');
    for (let index = 0; index < 3; index += 1) await advanceTime(CHORD_DURATION_MS);
    expect(audio.playFile.mock.calls.flat()).toEqual([
      'strums/67-60-64-72_45.wav',
      'strums/67-62-65-71_45.wav',
    ]);
  });

  test.each(['Stop', 'Back', 'Add chords'])('ends on %s', async (label) => {
    const { audio } = await openProgression('C G7');
    await pressControls('Play', label);
    await advanceTime(2 * CHORD_DURATION_MS);
    expect(audio.playFile).toHaveBeenCalledTimes(1);
  });
});

describe('saving', () => {
  test('a saved progression and its later edits survive a relaunch', async () => {
    const services = await openProgression('C G7');
    await enterText('Name', 'Low Tide');
    await pressControls('Save', 'Transpose down');
    await relaunchApp(services);
    await pressControls('Recents tab', 'Saved', 'Low Tide');
    expect(listChordNames()).toEqual(['B major', 'F sharp seven']);
  });

  test('a deleted progression leaves storage', async () => {
    const { storage } = await openProgression('C G7');
    await pressControls('Save', 'Delete progression');
    expect(storage.readDocument('progressions')).toEqual([]);
  });

  test('deleting an edited progression asks once', async () => {
    const { dialogs } = await openProgression('C G7');
    await pressControls('Save', 'Transpose up', 'Delete progression');
    expect(dialogs.confirmAction).toHaveBeenCalledTimes(1);
  });

  test('unsaved edits stay when the user declines to discard them', async () => {
    const { dialogs } = await openProgression('C G7');
    dialogs.confirmAction.mockResolvedValue(false);
    await enterText('Name', 'Low Tide');
    await pressControls('Back');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Low Tide');
  });
});

describe('export', () => {
  test('one MIDI file holds every chord', async () => {
    const { bytes } = await exportFile(await openProgression('C G7'), 'MIDI file');
    const noteNumbers = readMidiFile(bytes)
      .listEvents('noteOn')
      .map(({ noteNumber }) => noteNumber);
    expect(noteNumbers).toEqual([67, 60, 64, 72, 67, 62, 65, 71]);
  });

  test('the handout is named after the progression', async () => {
    const services = await openProgression('C G7');
    await enterText('Name', 'Week 1/2');
    expect((await exportFile(services, 'PDF handout, A4')).fileName).toBe('Week 1-2.pdf');
  });

  test('the handout uses the chosen paper size', async () => {
    const services = await openProgression('C G7');
    await exportFile(services, 'PDF handout, US Letter');
    expect(services.printing.renderPdf.mock.lastCall[1]).toMatchObject({ width: 612, height: 792 });
  });
});
