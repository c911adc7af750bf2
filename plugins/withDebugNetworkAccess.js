const path = require('node:path');
const { AndroidConfig, withDangerousMod } = require('expo/config-plugins');

const DEBUG_BUILD_TYPES = ['debug', 'debugOptimized'];

// "replace" overrides the removal of this permission in the main manifest.
const INTERNET_PERMISSION = {
  $: { 'android:name': 'android.permission.INTERNET', 'tools:node': 'replace' },
};

async function addInternetPermission(manifestPath) {
  const document = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
  AndroidConfig.Permissions.removePermissions(document, ['android.permission.INTERNET']);
  document.manifest['uses-permission'].push(INTERNET_PERMISSION);
  await AndroidConfig.Manifest.writeAndroidManifestAsync(manifestPath, document);
}

/** Lets Android debug builds, and no others, reach Metro. */
module.exports = function withDebugNetworkAccess(config) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const sourceDirectory = path.join(modConfig.modRequest.platformProjectRoot, 'app/src');
      for (const buildType of DEBUG_BUILD_TYPES) {
        await addInternetPermission(path.join(sourceDirectory, buildType, 'AndroidManifest.xml'));
      }
      return modConfig;
    },
  ]);
};
