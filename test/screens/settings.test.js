import { screen } from '@testing-library/react-native';

import { THEME_COLORS } from '../../src/constants/theme.js';
import { fireControlEvent, getLastStrum, launchApp, pressControls } from '../support/appDriver.js';
import { readDiagram } from '../support/readDiagram.js';

async function changeSetting(label) {
  await launchApp({ documents: { settings: { lastRoot: 10 } } });
  await pressControls('Settings tab', label, 'Library tab');
}

async function setStrumSpeed(strumMs) {
  const services = await launchApp();
  await pressControls('Settings tab');
  await fireControlEvent('Milliseconds between strings', 'valueChange', strumMs);
  await fireControlEvent('Milliseconds between strings', 'slidingComplete', strumMs);
  return services;
}

test('a tuning applies to the Library at once', async () => {
  await changeSetting('Baritone');
  expect(screen.getByLabelText(/^B flat major: D open, G fret 3/)).toBeOnTheScreen();
});

test('left-handed mode applies to the Library at once', async () => {
  await changeSetting('Left-handed');
  expect(readDiagram(screen.getByLabelText(/^B flat major:/)).texts).toEqual(['1', '1', '2', '3']);
});

test('note naming applies to the Library at once', async () => {
  await changeSetting('Sharps');
  expect(screen.getByText('A♯m')).toBeOnTheScreen();
});

test('the appearance applies to the Library at once', async () => {
  await changeSetting('Dark');
  expect(screen.getByText('B♭m')).toHaveStyle({ color: THEME_COLORS.dark.text });
});

test('a stored dark appearance never shows the light theme at launch', async () => {
  const { display } = await launchApp({ documents: { settings: { appearance: 'dark' } } });
  expect(display.setWindowColor.mock.calls).toEqual([[THEME_COLORS.dark.background]]);
});

test('the strum slider saves its value', async () => {
  const { storage } = await setStrumSpeed(90);
  expect(storage.readDocument('settings').strumMs).toBe(90);
});

test('the strum slider plays a preview', async () => {
  expect(getLastStrum(await setStrumSpeed(90)).strumMs).toBe(90);
});

test.each(['Version 1.2.3', /collects nothing/, 'How to read a diagram'])(
  'About shows %s',
  async (text) => {
    await launchApp();
    await pressControls('Settings tab');
    expect(screen.getByText(text)).toBeOnTheScreen();
  },
);
