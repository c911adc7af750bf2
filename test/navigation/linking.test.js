import { act, screen } from '@testing-library/react-native';

import { createFakeSystemSearch } from '../../dev/fakeSystemSearch.js';
import { createFakeServices } from '../fakes/fakeServices.js';
import { launchApp, launchChord, pressControls } from '../support/appDriver.js';

const emitUrl = (urlSource, url) => act(async () => urlSource.emitUrl(url));

test.each(['99', '0', 'abc', '1.5'])(
  'acceptance check 11: E_7?pos=%s opens E7 at position 1',
  async (pos) => {
    await launchChord(`E_7?pos=${pos}`);
    expect(screen.getByText('E7')).toBeOnTheScreen();
    expect(screen.getByText(/^Position 1 of/)).toBeOnTheScreen();
  },
);

test.each(['C#_m7', 'C%23_m7', 'Db_m7'])(
  '%s?pos=2 opens that chord and position',
  async (chordId) => {
    await launchChord(`${chordId}?pos=2`);
    expect(screen.getByText('D♭m7')).toBeOnTheScreen();
    expect(screen.getByText(/^Position 2 of/)).toBeOnTheScreen();
  },
);

test.each(['constructor', 'C_constructor', 'X_7', '%E0%A4%A', '', 'C_maj/extra'])(
  'the id "%s" shows Chord not found',
  async (chordId) => {
    await launchChord(chordId);
    expect(screen.getByText('Chord not found')).toBeOnTheScreen();
  },
);

test('Chord not found leads to the Library', async () => {
  await launchChord('unknown');
  await pressControls('Go to Library');
  expect(screen.getByLabelText('Root note')).toBeOnTheScreen();
});

test('a link without a path opens the Library', async () => {
  await launchApp({ url: 'chords://' });
  expect(screen.getByLabelText('Root note')).toBeOnTheScreen();
});

test.each(['links', 'systemSearch'])(
  'a URL from %s opens its chord while the app runs',
  async (serviceName) => {
    const services = await launchChord('C_maj');
    await emitUrl(services[serviceName], 'chords://chord/A_m7');
    expect(screen.getByText('A minor seventh')).toBeOnTheScreen();
  },
);

test('Back leads to the Library after a link that arrived on another tab', async () => {
  const { links } = await launchApp();
  await pressControls('Settings tab');
  await emitUrl(links, 'chords://chord/A_m7');
  await pressControls('Back');
  expect(screen.getByLabelText('Root note')).toBeOnTheScreen();
});

test('a system search tap opens its chord on a cold start', async () => {
  await launchApp({
    services: {
      ...createFakeServices(),
      systemSearch: createFakeSystemSearch('chords://chord/A_m7'),
    },
  });
  expect(screen.getByText('A minor seventh')).toBeOnTheScreen();
});
