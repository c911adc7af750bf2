import { screen } from '@testing-library/react-native';

import {
  exportFile,
  launchApp,
  listLabels,
  pressControls,
  relaunchApp,
  swipeHorizontally,
} from '../support/appDriver.js';

const listCardNames = () => listLabels(/: G /).map((label) => label.split(':')[0]);

describe('acceptance check 1: root change', () => {
  test('tapping D shows D chords', async () => {
    await launchApp();
    await pressControls('D');
    expect(listCardNames().slice(0, 3)).toEqual(['D major', 'D minor', 'D seven']);
  });

  test('D is still selected after a relaunch', async () => {
    const services = await launchApp();
    await pressControls('D');
    await relaunchApp(services);
    expect(screen.getByLabelText('D')).toBeChecked();
  });
});

test.each([
  [-80, 'C sharp or D flat'],
  [80, 'B'],
  [-20, 'C'],
])('a swipe of %i points from C selects %s', async (translationX, expectedRoot) => {
  await launchApp();
  await swipeHorizontally('root-swipe', translationX);
  expect(screen.getByLabelText(expectedRoot)).toBeChecked();
});

test('a root change plays a haptic tap', async () => {
  const { haptics } = await launchApp();
  await pressControls('D');
  expect(haptics.playLightImpact).toHaveBeenCalledTimes(1);
});

test('a family chip filters the grid', async () => {
  await launchApp();
  await pressControls('Suspended');
  expect(listCardNames().slice(0, 2)).toEqual(['C suspended two', 'C suspended four']);
});

test('a card opens Chord Detail', async () => {
  await launchApp();
  await pressControls(/^C minor seven:/);
  expect(screen.getByText('C minor seventh')).toBeOnTheScreen();
});

test('the handout holds the chords of the current grid', async () => {
  const services = await launchApp();
  await pressControls('G', 'Common');
  await exportFile(services, 'PDF handout, A4', 'Export these chords');
  const [html] = services.printing.renderPdf.mock.lastCall;
  expect(html.match(/<h2>G/g)).toHaveLength(16);
});
