import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import * as SplashScreen from 'expo-splash-screen';
import * as SystemUI from 'expo-system-ui';
import { Appearance } from 'react-native';

export const display = {
  holdSplashScreen: () => SplashScreen.preventAutoHideAsync(),
  hideSplashScreen: () => SplashScreen.hideAsync(),

  acquireWakeLock: (tag) => activateKeepAwakeAsync(tag),
  releaseWakeLock: (tag) => deactivateKeepAwake(tag),

  /** Applies the appearance setting to the keyboard, dialogs and the share sheet. */
  setAppearance: (appearance) =>
    Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
  setWindowColor: (color) => SystemUI.setBackgroundColorAsync(color),
};
