import { createFakeSystemSearch } from '../../dev/fakeSystemSearch.js';
import { createFakeUrlSource } from '../../dev/fakeUrlSource.js';
import { createFakeWidgets } from '../../dev/fakeWidgets.js';
import { createFakeFiles } from './fakeFiles.js';
import { createFakeStorage } from './fakeStorage.js';

/** Creates a fake of every service, with stored `documents` and an optional launch `url`. */
export function createFakeServices({ documents, url } = {}) {
  return {
    appVersion: '1.2.3',
    audio: { playFile: jest.fn(async () => true), stopPlayback: jest.fn() },
    capture: { capturePng: jest.fn(async () => new Uint8Array(1)) },
    clipboard: { copyText: jest.fn(async () => true) },
    dialogs: { confirmAction: jest.fn(async () => true) },
    display: {
      hideSplashScreen: jest.fn(),
      acquireWakeLock: jest.fn(),
      releaseWakeLock: jest.fn(),
      setAppearance: jest.fn(),
      setWindowColor: jest.fn(),
    },
    files: createFakeFiles(),
    haptics: { playLightImpact: jest.fn() },
    links: { prefixes: ['chords://'], ...createFakeUrlSource(url) },
    printing: {
      readFontAsBase64: jest.fn(async () => ''),
      renderPdf: jest.fn(async () => new Uint8Array(1)),
    },
    sharing: { openShareSheet: jest.fn() },
    storage: createFakeStorage(documents),
    systemSearch: createFakeSystemSearch(),
    widgets: createFakeWidgets(),
  };
}
