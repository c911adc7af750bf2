import { screen } from '@testing-library/react-native';

import { enterText, launchApp, pressControls } from '../support/appDriver.js';

const OVERSIZED_TEXT = 'C G\n'.repeat(25_001);

async function pasteSong(text) {
  const services = await launchApp();
  await pressControls('Recents tab', 'Saved', 'New progression');
  await enterText('Chords or song', text);
  return services;
}

test('a pasted song is saved with its title and distinct chords', async () => {
  const { storage } = await pasteSong('{title: Low Tide}\n[C]Waves [G7]come [C]in');
  await pressControls('Create progression');
  expect(storage.readDocument('progressions')).toMatchObject([
    { title: 'Low Tide', chords: [{ chordId: 'C_maj' }, { chordId: 'G_7' }] },
  ]);
});

test('creating opens the progression without a prompt', async () => {
  const { dialogs } = await pasteSong('C G7');
  dialogs.confirmAction.mockResolvedValue(false);
  await pressControls('Create progression');
  expect(screen.getByLabelText(/^Chord 2, G seven/)).toBeOnTheScreen();
});

test('symbols that were not understood are listed', async () => {
  await pasteSong('[C]Waves [Hzz]come [Xq9]in');
  expect(screen.getByText('Not understood: Hzz, Xq9')).toBeOnTheScreen();
});

test('lyrics without chords cannot be saved', async () => {
  await pasteSong('A day by the sea');
  expect(screen.getByLabelText('Create progression')).toBeDisabled();
});

test('oversized text is refused with the limit', async () => {
  await pasteSong(OVERSIZED_TEXT);
  expect(screen.getByText(/longer than 100,000 characters/)).toBeOnTheScreen();
});

test('oversized text stays in the field', async () => {
  await pasteSong(OVERSIZED_TEXT);
  expect(screen.getByLabelText('Chords or song').props.value).toBe(OVERSIZED_TEXT);
});

test('leaving with text asks first', async () => {
  const { dialogs } = await pasteSong('C G7');
  await pressControls('Back');
  expect(dialogs.confirmAction).toHaveBeenCalledTimes(1);
});
