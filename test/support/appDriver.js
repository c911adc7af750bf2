import { act, fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { App } from '../../App.js';
import { createFakeServices } from '../fakes/fakeServices.js';

// These helpers drive the whole app, through its real navigator, on fake services and fake timers.

const SETTLE_DURATION_MS = 20;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function launchApp({
  documents,
  url,
  services = createFakeServices({ documents, url }),
} = {}) {
  await renderAsync(<App services={services} />);
  await advanceTime(SETTLE_DURATION_MS);
  return services;
}

/** Launches the app on Chord Detail. `chordPath` is a chord id with an optional query. */
export function launchChord(chordPath, settings = {}) {
  return launchApp({ url: `chords://chord/${chordPath}`, documents: { settings } });
}

export async function relaunchApp({ storage }) {
  await screen.unmountAsync();
  return launchApp({ services: { ...createFakeServices(), storage } });
}

export async function fireControlEvent(label, eventName, ...eventArguments) {
  // fireEventAsync would wait for a handler that is itself waiting for a fake timer.
  fireEvent(screen.getByLabelText(label), eventName, ...eventArguments);
  await advanceTime(SETTLE_DURATION_MS);
}

/** Presses the controls with the accessibility `labels`, in order. */
export async function pressControls(...labels) {
  for (const label of labels) await fireControlEvent(label, 'press');
}

export function enterText(label, text) {
  return fireControlEvent(label, 'changeText', text);
}

export async function runSearch(query) {
  await pressControls('Search tab');
  await enterText('Search chords', query);
}

export function swipeHorizontally(testId, translationX) {
  const events = [State.BEGAN, State.ACTIVE, State.END].map((state) => ({ state, translationX }));
  return act(async () => fireGestureHandler(getByGestureTestId(testId), events));
}

/** Runs an action of an export sheet, and returns the `fileName` and `bytes` that were shared. */
export async function exportFile({ files, sharing }, actionLabel, buttonLabel = 'Export') {
  await pressControls(buttonLabel, actionLabel);
  const image = screen.queryByTestId('chord-image', { includeHiddenElements: true });
  if (image) fireEvent(image, 'layout', {});
  await advanceTime(100);
  const [uri, options] = sharing.openShareSheet.mock.lastCall ?? [];
  return { fileName: options?.fileName, bytes: files.bytesByUri.get(uri) };
}

export function listLabels(pattern) {
  return screen.queryAllByLabelText(pattern).map((element) => element.props.accessibilityLabel);
}

/** Returns the `midiNotes` and `strumMs` of the last sound, which its file name holds. */
export function getLastStrum({ audio }) {
  const numbers = audio.playFile.mock.lastCall[0].match(/\d+/g).map(Number);
  return { midiNotes: numbers.slice(0, -1), strumMs: numbers.at(-1) };
}
