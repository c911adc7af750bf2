import { screen } from '@testing-library/react-native';

import * as positionLabels from '../../src/lib/chords/positionLabels.js';
import { createFakeServices } from '../fakes/fakeServices.js';
import {
  advanceTime,
  exportFile,
  launchApp,
  launchChord,
  pressControls,
} from '../support/appDriver.js';

// Without native layout the modal sheet never finishes closing, and hides its siblings from queries.
const BEHIND_SHEET = { includeHiddenElements: true };

function throwError() {
  throw new Error('Injected failure');
}

function launchWithFailure(serviceName, methodName, documents) {
  const services = createFakeServices({ url: 'chords://chord/C_maj', documents });
  services[serviceName][methodName] = jest.fn(throwError);
  return launchApp({ services });
}

afterEach(() => jest.restoreAllMocks());

test.each([
  ['audio', 'playFile', 'Play', "Couldn't play the chord."],
  ['files', 'writeFile', 'Play', "Couldn't play the chord."],
  ['clipboard', 'copyText', 'Copy chord name and notes', "Couldn't copy the chord."],
  ['storage', 'setItem', 'Add to favourites', /^Couldn't save/],
  ['storage', 'getItem', 'Add to favourites', /^Couldn't save/],
])('when %s.%s fails, %s shows %s', async (serviceName, methodName, label, expectedMessage) => {
  await launchWithFailure(serviceName, methodName);
  await pressControls(label);
  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test.each([
  ['files', 'writeFile', 'MIDI file', "Couldn't create the file."],
  ['capture', 'capturePng', 'PNG image', "Couldn't create the file."],
  ['sharing', 'openShareSheet', 'MIDI file', "Couldn't open the share sheet."],
])(
  'when %s.%s fails, exporting a %s shows %s',
  async (serviceName, methodName, label, expectedMessage) => {
    await exportFile(await launchWithFailure(serviceName, methodName), label);
    expect(screen.getByText(expectedMessage, BEHIND_SHEET)).toBeOnTheScreen();
  },
);

test.each(['renderPdf', 'readFontAsBase64'])(
  'when printing.%s fails, a handout shows a message',
  async (methodName) => {
    const services = await launchWithFailure('printing', methodName);
    await pressControls('Back');
    await exportFile(services, 'PDF handout, A4', 'Export these chords');
    expect(screen.getByText("Couldn't create the file.", BEHIND_SHEET)).toBeOnTheScreen();
  },
);

test.each([
  ['haptics', 'playLightImpact'],
  ['display', 'acquireWakeLock'],
  ['display', 'releaseWakeLock'],
  ['display', 'hideSplashScreen'],
  ['display', 'setAppearance'],
  ['display', 'setWindowColor'],
  ['systemSearch', 'getInitialUrl'],
  ['systemSearch', 'replaceIndex'],
  ['systemSearch', 'replaceShortcuts'],
  ['widgets', 'writeSnapshot'],
  ['storage', 'setItem'],
])('when %s.%s fails, a viewed chord still reaches Recents', async (serviceName, methodName) => {
  await launchWithFailure(serviceName, methodName);
  await advanceTime(2000);
  await pressControls('Next position', 'Back', 'Recents tab');
  expect(screen.getByLabelText('C major, Viewed just now')).toBeOnTheScreen();
});

test('when the confirmation dialog fails, nothing is deleted', async () => {
  await launchWithFailure('dialogs', 'confirmAction', { recents: [{ chordId: 'E_m' }] });
  await pressControls('Back', 'Recents tab', 'Clear all');
  expect(screen.getByLabelText('E minor')).toBeOnTheScreen();
});

test('when the launch URL cannot be read, the Library opens', async () => {
  await launchWithFailure('links', 'getInitialUrl');
  expect(screen.getByLabelText('Root note')).toBeOnTheScreen();
});

test('after a render error, the error boundary leads back to the Library', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  jest.spyOn(positionLabels, 'spellStringNotes').mockImplementation(throwError);
  await launchChord('C_maj');
  await pressControls('Back to Library');
  expect(screen.getByLabelText('Root note')).toBeOnTheScreen();
});
