import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import plist from '@expo/plist';
import { AndroidConfig } from 'expo/config-plugins';

import { PROJECT_DIRECTORY, runExpo } from '../../scripts/runExpo.js';

const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'koa-chords-prebuild-'));

const readText = (relativePath) => fs.readFileSync(path.join(directory, relativePath), 'utf8');
const readPlist = (relativePath) => plist.parse(readText(`ios/${relativePath}`));

async function readManifest(sourceSet) {
  const manifestPath = path.join(directory, `android/app/src/${sourceSet}/AndroidManifest.xml`);
  return (await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath)).manifest;
}

async function listPermissions(sourceSet, { isRemoved }) {
  return (await readManifest(sourceSet))['uses-permission']
    .filter(({ $: attributes }) => (attributes['tools:node'] === 'remove') === isRemoved)
    .map(({ $: attributes }) => attributes['android:name'].replace('android.permission.', ''))
    .sort();
}

beforeAll(() => {
  for (const name of ['app.config.js', 'package.json', 'assets', 'modules', 'plugins']) {
    fs.cpSync(path.join(PROJECT_DIRECTORY, name), path.join(directory, name), { recursive: true });
  }
  fs.symlinkSync(
    path.join(PROJECT_DIRECTORY, 'node_modules'),
    path.join(directory, 'node_modules'),
    'junction',
  );
  runExpo(['prebuild', '--no-install'], directory);
});

afterAll(() => fs.rmSync(directory, { recursive: true }));

describe('the Android project', () => {
  test('requests only vibration and audio settings', async () => {
    expect(await listPermissions('main', { isRemoved: false })).toEqual([
      'MODIFY_AUDIO_SETTINGS',
      'VIBRATE',
    ]);
  });

  test('removes the permissions that libraries would merge in', async () => {
    expect(await listPermissions('main', { isRemoved: true })).toEqual([
      'ACCESS_NETWORK_STATE',
      'INTERNET',
      'READ_EXTERNAL_STORAGE',
      'RECORD_AUDIO',
      'SYSTEM_ALERT_WINDOW',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('gives debug builds network access', async () => {
    expect(await listPermissions('debug', { isRemoved: false })).toContain('INTERNET');
  });

  test('turns cloud backup off', async () => {
    expect((await readManifest('main')).application[0].$['android:allowBackup']).toBe('false');
  });

  test('has no background audio service', () => {
    expect(readText('android/app/src/main/AndroidManifest.xml')).not.toContain(
      'expo.modules.audio',
    );
  });

  test('converts a launching shortcut to a deep link before React starts', () => {
    const source = readText('android/app/src/main/java/com/koachords/app/MainActivity.kt');
    expect(source).toMatch(/fun onCreate.*"shortcut_data".*ACTION_VIEW.*super\.onCreate/s);
  });

  test('has a receiver for each widget', async () => {
    const { receiver } = (await readManifest('main')).application[0];
    expect(receiver.map(({ $ }) => $['android:name'])).toEqual([
      '.widget.LastChord',
      '.widget.RecentChords',
    ]);
  });
});

describe('the iOS project', () => {
  test('declares no collection and no tracking', () => {
    expect(readPlist('KoaChords/PrivacyInfo.xcprivacy')).toMatchObject({
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
    });
  });

  test('asks for no permission and no background mode', () => {
    const keys = Object.keys(readPlist('KoaChords/Info.plist'));
    expect(keys.filter((key) => /UsageDescription|UIBackgroundModes/.test(key))).toEqual([]);
  });

  test('adopts the scene life cycle', () => {
    expect(readPlist('KoaChords/Info.plist')).toHaveProperty('UIApplicationSceneManifest');
  });

  test('has the widget extension', () => {
    expect(readText('ios/KoaChords.xcodeproj/project.pbxproj')).toContain(
      'ExpoWidgetsTarget.appex',
    );
  });

  test.each(['KoaChords', 'ExpoWidgetsTarget'])(
    'the app group is the only entitlement of %s',
    (target) => {
      expect({ ...readPlist(`${target}/${target}.entitlements`) }).toEqual({
        'com.apple.security.application-groups': ['group.com.koachords.app'],
      });
    },
  );
});
