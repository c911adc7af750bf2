import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  fireControlEvent,
  launchApp,
  launchChord,
  listLabels,
  pressControls,
} from '../support/appDriver.js';
import { renderAndroidWidget } from '../support/renderAndroidWidget.js';

const listRecentNames = () => listLabels(/, Viewed/).map((label) => label.split(',')[0]);

function launchWithThreeRecents(documents) {
  const viewedAt = new Date(Date.now() - 5 * 60_000).toISOString();
  const recents = ['C_maj', 'G_maj', 'A_m'].map((chordId) => ({
    chordId,
    positionIndex: 1,
    viewedAt,
  }));
  return launchApp({ documents: { recents, ...documents } });
}

async function viewMajorChord(rootName, durationMs) {
  await pressControls(rootName, new RegExp(`^${rootName} major:`));
  await advanceTime(durationMs);
  await pressControls('Back');
}

test('acceptance check 6: opening G, C and G lists G and then C', async () => {
  await launchApp();
  for (const rootName of ['G', 'C', 'G']) await viewMajorChord(rootName, 1100);
  await pressControls('Recents tab');
  expect(listRecentNames()).toEqual(['G major', 'C major']);
});

describe('acceptance check 7: deleting recents', () => {
  async function deleteOneRecent() {
    const services = await launchWithThreeRecents();
    await pressControls('Recents tab');
    await fireControlEvent(/^G major, Viewed/, 'swipeableOpen');
    return services;
  }

  test('a swipe deletes one row', async () => {
    await deleteOneRecent();
    expect(listRecentNames()).toEqual(['C major', 'A minor']);
  });

  test('Clear all then shows the empty state', async () => {
    await deleteOneRecent();
    await pressControls('Clear all');
    expect(screen.getByText('Chords you open will appear here.')).toBeOnTheScreen();
  });

  test('Clear all then leaves the widget with its empty message', async () => {
    const { widgets } = await deleteOneRecent();
    await pressControls('Clear all');
    expect((await renderAndroidWidget(widgets.snapshot, 'medium')).titles).toEqual([
      'Open a chord in the app.',
    ]);
  });
});

test('a chord closed within a second is not recorded', async () => {
  const { storage } = await launchApp();
  await viewMajorChord('G', 900);
  await advanceTime(1000);
  expect(storage.readDocument('recents')).toBeUndefined();
});

test('a row reopens the position last viewed', async () => {
  await launchChord('C_maj');
  await advanceTime(1100);
  await pressControls('Next position', 'Next position', 'Back', 'Recents tab', /^C major, Viewed/);
  expect(screen.getByText('Position 3 of 12')).toBeOnTheScreen();
});

test('a stored position that no longer exists opens position 1', async () => {
  await launchApp({ documents: { recents: [{ chordId: 'D_dim', positionIndex: 12 }] } });
  await pressControls('Recents tab', 'D diminished');
  expect(screen.getByText(/^Position 1 of/)).toBeOnTheScreen();
});

test('a row shows a relative time', async () => {
  await launchWithThreeRecents();
  await pressControls('Recents tab');
  expect(screen.getByLabelText('C major, Viewed 5 minutes ago')).toBeOnTheScreen();
});

test('an accessibility action deletes a row', async () => {
  await launchWithThreeRecents();
  await pressControls('Recents tab');
  await fireControlEvent(/^C major, Viewed/, 'accessibilityAction', {
    nativeEvent: { actionName: 'delete' },
  });
  expect(listRecentNames()).toEqual(['G major', 'A minor']);
});

test('a cancelled Clear all keeps the list', async () => {
  const { dialogs } = await launchWithThreeRecents();
  dialogs.confirmAction.mockResolvedValue(false);
  await pressControls('Recents tab', 'Clear all');
  expect(listRecentNames()).toHaveLength(3);
});

test('Clear all leaves Saved alone', async () => {
  await launchWithThreeRecents({
    favourites: [{ chordId: 'C_maj', frets: [0, 0, 0, 3], tuning: 'highG' }],
  });
  await pressControls('Recents tab', 'Clear all', 'Saved');
  expect(screen.getByText('0-0-0-3 · High G')).toBeOnTheScreen();
});
