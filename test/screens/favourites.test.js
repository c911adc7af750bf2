import { screen } from '@testing-library/react-native';

import {
  exportFile,
  fireControlEvent,
  getLastStrum,
  launchApp,
  launchChord,
  pressControls,
} from '../support/appDriver.js';

const BARITONE_FAVOURITE = { chordId: 'G_maj', frets: [0, 0, 0, 3], tuning: 'baritone' };

async function launchSavedList() {
  const services = await launchApp({ documents: { favourites: [BARITONE_FAVOURITE] } });
  await pressControls('Recents tab', 'Saved');
  return services;
}

test('the star stores frets and tuning, and no index', async () => {
  const { storage } = await launchChord('C_maj?pos=4', { tuning: 'lowG' });
  await pressControls('Add to favourites');
  expect(storage.readDocument('favourites')).toEqual([
    { chordId: 'C_maj', frets: [5, 4, 3, 3], tuning: 'lowG' },
  ]);
});

test('the star belongs to one voicing', async () => {
  await launchChord('C_maj');
  await pressControls('Add to favourites', 'Next position');
  expect(screen.getByLabelText('Add to favourites')).toBeOnTheScreen();
});

test('a second tap on the star removes the favourite', async () => {
  const { storage } = await launchChord('C_maj');
  await pressControls('Add to favourites', 'Remove from favourites');
  expect(storage.readDocument('favourites')).toEqual([]);
});

test('a favourite opens in the tuning that it was saved in', async () => {
  const services = await launchSavedList();
  await pressControls(/^G major, 0-0-0-3/, 'Play');
  expect(getLastStrum(services).midiNotes).toEqual([50, 55, 59, 67]);
});

test('a deleted favourite can be restored', async () => {
  const { storage } = await launchSavedList();
  await fireControlEvent(/^G major, 0-0-0-3/, 'swipeableOpen');
  await pressControls('Undo');
  expect(storage.readDocument('favourites')).toEqual([BARITONE_FAVOURITE]);
});

test('the handout of favourites names their tuning', async () => {
  const services = await launchSavedList();
  await exportFile(services, 'PDF handout, A4', 'Export favourites');
  expect(services.printing.renderPdf.mock.lastCall[0]).toContain('Tuning: Baritone (D G B E)');
});
