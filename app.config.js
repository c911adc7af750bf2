const { version } = require('./package.json');

const APP_IDENTIFIER = 'com.koachords.app';

// The splash screen shows before the appearance setting is read, so it belongs to neither theme.
const BRAND_COLOR = '#3A1F0B';

// The Expo template and several libraries request these. The app uses none of them.
const BLOCKED_PERMISSIONS = [
  'INTERNET',
  'ACCESS_NETWORK_STATE',
  'RECORD_AUDIO',
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
  'SYSTEM_ALERT_WINDOW',
].map((name) => `android.permission.${name}`);

const PRIVACY_MANIFEST = {
  NSPrivacyTracking: false,
  NSPrivacyTrackingDomains: [],
  NSPrivacyCollectedDataTypes: [],
  NSPrivacyAccessedAPITypes: [
    {
      NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryUserDefaults',
      // The app's own defaults, and those of the app group that it shares with its widget.
      NSPrivacyAccessedAPITypeReasons: ['CA92.1', '1C8F.1'],
    },
  ],
};

const IOS_WIDGET = {
  name: 'RecentChords',
  displayName: 'Recent chords',
  description: 'The chords you opened last.',
  ios: { supportedFamilies: ['systemSmall', 'systemMedium'], contentMarginsDisabled: true },
};

const ANDROID_WIDGETS = [
  {
    name: 'LastChord',
    label: 'Last chord',
    description: 'The chord you opened last.',
    minWidth: '110dp',
    targetCellWidth: 2,
  },
  {
    name: 'RecentChords',
    label: 'Recent chords',
    description: 'The four chords you opened last.',
    minWidth: '250dp',
    targetCellWidth: 4,
  },
].map((widget) => ({
  ...widget,
  minHeight: '110dp',
  targetCellHeight: 2,
  resizeMode: 'horizontal|vertical',
}));

module.exports = {
  name: 'Koa Chords',
  slug: 'koa-chords',
  version,
  scheme: 'chords',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_IDENTIFIER,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    privacyManifests: PRIVACY_MANIFEST,
  },
  android: {
    package: APP_IDENTIFIER,
    allowBackup: false,
    blockedPermissions: BLOCKED_PERMISSIONS,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: BRAND_COLOR,
    },
  },
  plugins: [
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 180, backgroundColor: BRAND_COLOR },
    ],
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    // Builds from current Xcode crash at launch without the scene life cycle.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    './plugins/withDebugNetworkAccess.js',
    './plugins/withShortcutLinks.js',
    // Plugins edit files in reverse order, so this one must come before expo-widgets.
    './plugins/withoutPushEntitlement.js',
    [
      'expo-widgets',
      {
        bundleIdentifier: `${APP_IDENTIFIER}.widgets`,
        groupIdentifier: `group.${APP_IDENTIFIER}`,
        widgets: [IOS_WIDGET],
      },
    ],
    [
      'react-native-android-widget',
      { fonts: ['./assets/fonts/KoaSans-ExtraBold.ttf'], widgets: ANDROID_WIDGETS },
    ],
  ],
};
