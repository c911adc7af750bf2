import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Clipboard from 'expo-clipboard';
import Constants from 'expo-constants';
import * as Haptics from 'expo-haptics';
import * as Sharing from 'expo-sharing';

import { createAudio } from './audio.js';
import { capture } from './capture.js';
import { dialogs } from './dialogs.js';
import { display } from './display.js';
import { files } from './files.js';
import { links } from './links.js';
import { printing } from './printing.js';

/** Creates every service but `systemSearch` and `widgets`, whose native code Expo Go lacks. */
export function createDeviceServices() {
  return {
    appVersion: Constants.expoConfig.version,
    audio: createAudio(),
    capture,
    clipboard: { copyText: (text) => Clipboard.setStringAsync(text) },
    dialogs,
    display,
    files,
    haptics: { playLightImpact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light) },
    links,
    printing,
    sharing: {
      openShareSheet: (uri, { fileName, mimeType }) =>
        Sharing.shareAsync(uri, { dialogTitle: fileName, mimeType }),
    },
    storage: AsyncStorage,
  };
}
