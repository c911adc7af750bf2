const { CodeGenerator, withMainActivity } = require('expo/config-plugins');

const KOTLIN_SOURCE = `    (intent.extras?.get("shortcut_data") as? android.os.PersistableBundle)
      ?.getPersistableBundle("params")
      ?.getString("url")
      ?.let { url ->
        intent.action = android.content.Intent.ACTION_VIEW
        intent.data = android.net.Uri.parse(url)
      }`;

/**
 * Converts a launcher shortcut that starts the Android activity into a deep link.
 * expo-quick-actions reports such a shortcut once per process, and so misses it when the process
 * was already running without an activity: after Back, or after a widget update.
 */
module.exports = function withShortcutLinks(config) {
  return withMainActivity(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: KOTLIN_SOURCE,
      tag: 'shortcut-links',
      anchor: /override fun onCreate\(/,
      offset: 1,
      comment: '    //',
    }).contents;
    return modConfig;
  });
};
