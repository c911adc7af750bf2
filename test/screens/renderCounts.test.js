import * as diagramCardModule from '../../src/components/chords/DiagramCard.js';
import {
  advanceTime,
  enterText,
  launchApp,
  launchChord,
  pressControls,
  runSearch,
} from '../support/appDriver.js';

const renderCard = jest.spyOn(diagramCardModule, 'DiagramCard');

/** Runs `interaction`, and lists the spoken title of every card that rendered meanwhile. */
async function listRenderedCards(interaction) {
  renderCard.mockClear();
  await interaction();
  return renderCard.mock.calls.map(([props]) => props.spokenTitle);
}

test('a root change renders one screen of cards, once each', async () => {
  await launchApp();
  // Four rows, and the 750-point window of the Jest preset has four columns.
  expect(await listRenderedCards(() => pressControls('D'))).toHaveLength(16);
});

test('a keystroke renders no card', async () => {
  await launchApp();
  await runSearch('A');
  expect(await listRenderedCards(() => enterText('Search chords', 'Am'))).toEqual([]);
});

test('a position change renders only the two thumbnails whose selection changed', async () => {
  await launchChord('C_maj');
  expect(await listRenderedCards(() => pressControls('Next position'))).toEqual([
    'Position 1',
    'Position 2',
  ]);
});

test('a recents write renders no card', async () => {
  const { storage } = await launchChord('C_maj');
  expect(await listRenderedCards(() => advanceTime(1100))).toEqual([]);
  expect(storage.readDocument('recents')).toHaveLength(1);
});

test('each step of a 64-chord progression renders only two cards', async () => {
  await launchApp();
  await runSearch('C G7 '.repeat(32));
  await pressControls('Open as a progression', 'Play');
  expect(await listRenderedCards(() => advanceTime(1400))).toEqual([
    'Chord 1, C major',
    'Chord 2, G seven',
  ]);
});
