import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  launchApp,
  listLabels,
  pressControls,
  runSearch,
} from '../support/appDriver.js';

test('acceptance check 4: "Am" lists A minor and then its family by rank', async () => {
  await launchApp();
  await runSearch('Am');
  expect(listLabels(/^A /).slice(0, 4)).toEqual([
    'A minor',
    'A minor seven',
    'A minor six',
    'A minor seven flat five',
  ]);
});

test('acceptance check 5: "Hzz" shows the no-match message', async () => {
  await launchApp();
  await runSearch('Hzz');
  expect(
    screen.getByText("No chord matches 'Hzz'. Try a form like Am7 or F#sus4."),
  ).toBeOnTheScreen();
});

test('an empty query shows the recently viewed chords', async () => {
  await launchApp({ documents: { recents: [{ chordId: 'E_7' }] } });
  await pressControls('Search tab');
  expect(screen.getByLabelText('E seven')).toBeOnTheScreen();
});

test('the field takes 200 characters exactly as typed', async () => {
  await launchApp();
  await pressControls('Search tab');
  expect(screen.getByLabelText('Search chords').props).toMatchObject({
    autoCapitalize: 'none',
    autoCorrect: false,
    maxLength: 200,
  });
});

test('a typed root keeps its spelling in Chord Detail', async () => {
  await launchApp();
  await runSearch('F#m');
  await pressControls('F sharp minor');
  expect(screen.getByText('F♯ minor')).toBeOnTheScreen();
});

test('a typed root keeps its spelling in Recents', async () => {
  await launchApp();
  await runSearch('F#m');
  await pressControls('F sharp minor');
  await advanceTime(1100);
  await pressControls('Back', 'Recents tab');
  expect(screen.getByText('F♯m')).toBeOnTheScreen();
});

test('a shape result opens that exact voicing', async () => {
  await launchApp();
  await runSearch('x-2-3-2');
  await pressControls('G major');
  expect(screen.getByText('Voicing x-2-3-2')).toBeOnTheScreen();
});

describe('the tappable fretboard', () => {
  beforeEach(async () => {
    await launchApp();
    await pressControls('Search tab', 'Name a shape');
  });

  test('names the held frets', async () => {
    await pressControls('C string, fret 2', 'E string, fret 3', 'A string, fret 3');
    expect(listLabels(/suspended/).slice(0, 2)).toEqual(['C suspended two', 'G suspended four']);
  });

  test('releases a fret on a second tap', async () => {
    await pressControls('A string, fret 3', 'A string, fret 3');
    expect(screen.getByLabelText('A minor seven')).toBeOnTheScreen();
  });

  test('opens a shape with a muted string', async () => {
    await pressControls('A string, fret 10', 'Mute the G string', 'C major');
    expect(screen.getByText('Voicing x-0-0-10')).toBeOnTheScreen();
  });

  test('explains a shape that is too wide', async () => {
    await pressControls('G string, fret 1', 'A string, fret 9');
    expect(screen.getByText(/covers 9 frets/)).toBeOnTheScreen();
  });
});
