import { act, screen } from '@testing-library/react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { THEME_COLORS } from '../../src/constants/theme.js';
import {
  advanceTime,
  getLastStrum,
  launchChord,
  listLabels,
  pressControls,
  swipeHorizontally,
} from '../support/appDriver.js';
import { readDiagram } from '../support/readDiagram.js';

test('acceptance check 2: C major is 0003 with finger 3 and the nut drawn', async () => {
  await launchChord('C_maj');
  const diagram = screen.getByLabelText('G open, C open, E open, A fret 3, ring finger');
  expect(readDiagram(diagram)).toMatchObject({ hasNut: true, texts: ['G', 'C', 'E', '3', 'C'] });
});

test('acceptance check 3: a swipe shows position 2 at no lower base fret', async () => {
  await launchChord('C_maj');
  await swipeHorizontally('position-swipe', -80);
  expect(screen.getByText('Position 2 of 12')).toBeOnTheScreen();
  expect(screen.getByText('Base fret 1 · High G')).toBeOnTheScreen();
});

test.each([
  ['Next position', 4],
  ['Previous position', 2],
  [/^Position 7:/, 7],
])('from position 3, %s shows position %i', async (label, expectedIndex) => {
  await launchChord('C_maj?pos=3');
  await pressControls(label);
  expect(screen.getByText(`Position ${expectedIndex} of 12`)).toBeOnTheScreen();
});

test('the previous button is disabled at position 1', async () => {
  await launchChord('C_maj');
  expect(screen.getByLabelText('Previous position')).toBeDisabled();
});

test('root dots have their own colour', async () => {
  await launchChord('G_maj', { appearance: 'dark' });
  const { accent, rootDot } = THEME_COLORS.dark;
  expect(readDiagram(screen.getByRole('img')).dots.map(({ fill }) => fill)).toEqual([
    accent,
    rootDot,
    accent,
  ]);
});

test('each note is shown with its degree', async () => {
  await launchChord('A_m7');
  expect(screen.getByLabelText('G, degree flat 7')).toBeOnTheScreen();
});

test('the copy action copies the name and notes', async () => {
  const { clipboard } = await launchChord('A_m7');
  await pressControls('Copy chord name and notes');
  expect(clipboard.copyText).toHaveBeenCalledWith('Am7: A C E G');
});

test('the wake lock is held until the screen closes', async () => {
  const { display } = await launchChord('C_maj');
  expect(display.releaseWakeLock).not.toHaveBeenCalled();
  await pressControls('Back');
  expect(display.releaseWakeLock).toHaveBeenCalledWith(display.acquireWakeLock.mock.lastCall[0]);
});

test('a bass outside the chord shows a note', async () => {
  await launchChord('A_m?bass=G');
  expect(screen.getByText('No exact bass voicing')).toBeOnTheScreen();
});

describe('sound', () => {
  test('Play strums from string 4 at the chosen speed', async () => {
    const services = await launchChord('C_maj', { strumMs: 80 });
    await pressControls('Play');
    expect(getLastStrum(services)).toEqual({ midiNotes: [67, 60, 64, 72], strumMs: 80 });
  });

  test('Pluck plays the same notes slowly', async () => {
    const services = await launchChord('C_maj');
    await pressControls('Pluck', 'Play');
    expect(getLastStrum(services)).toEqual({ midiNotes: [67, 60, 64, 72], strumMs: 400 });
  });

  test('the notes follow the tuning', async () => {
    const services = await launchChord('G_maj', { tuning: 'baritone' });
    await pressControls('Play');
    expect(getLastStrum(services).midiNotes).toEqual([50, 55, 59, 67]);
  });

  test('tapping a string plays its note', async () => {
    const services = await launchChord('C_maj');
    await pressControls('Play the A string');
    expect(getLastStrum(services).midiNotes).toEqual([72]);
  });

  test('the strum is rendered ahead of the tap', async () => {
    const { files } = await launchChord('C_maj');
    await advanceTime(500);
    expect(files.writeFile).toHaveBeenCalledTimes(1);
  });

  test('nothing is rendered during a swipe', async () => {
    const { files } = await launchChord('C_maj');
    // fireGestureHandler always finishes a gesture, and this one must stay active.
    await act(async () => getByGestureTestId('position-swipe').handlers.onStart());
    await advanceTime(500);
    expect(files.writeFile).not.toHaveBeenCalled();
  });

  test('playback that never starts shows the silent mode toast', async () => {
    const { audio } = await launchChord('C_maj');
    audio.playFile.mockResolvedValue(false);
    await pressControls('Play');
    expect(screen.getByText('Turn off silent mode to hear chords.')).toBeOnTheScreen();
  });
});

describe('all voicings', () => {
  test.each(['Stretch', 'No root'])(
    'the %s chip shows only voicings with that label',
    async (filterName) => {
      await launchChord('D_7');
      await pressControls('All voicings', new RegExp(`^${filterName} \\d+$`));
      expect(new Set(listLabels(/^Voicing/).map((label) => label.includes(filterName)))).toEqual(
        new Set([true]),
      );
    },
  );

  test('a voicing opens in Chord Detail', async () => {
    await launchChord('D_7');
    await pressControls('All voicings', /^Voicing 2-0-2-0, No root/);
    expect(screen.getByText('Voicing 2-0-2-0')).toBeOnTheScreen();
  });

  test('a voicing plays when it is tapped', async () => {
    const services = await launchChord('D_7');
    await pressControls('All voicings', /^Voicing 2-0-2-0/);
    expect(getLastStrum(services).midiNotes).toEqual([69, 60, 66, 69]);
  });
});
