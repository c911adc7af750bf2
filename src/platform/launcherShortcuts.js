// The package reads `maxCount` when it loads, and that is set only once an activity exists.
// A widget update runs this bundle without one, so the package loads on first use.
const loadQuickActions = () => require('expo-quick-actions');

/** Creates the Android system search service, which is a list of launcher shortcuts. */
export function createLauncherShortcuts() {
  return {
    replaceShortcuts(shortcuts) {
      const { maxCount, setItems } = loadQuickActions();
      const items = shortcuts.slice(0, maxCount).map(({ id, title, notes, url }) => ({
        id,
        title: `${title} · ${notes}`,
        icon: 'ic_launcher',
        params: { url },
      }));
      return setItems(items);
    },

    // plugins/withShortcutLinks.js delivers the shortcut that starts the app as a deep link.
    getInitialUrl: async () => null,

    subscribeToUrls(listener) {
      const subscription = loadQuickActions().addListener((action) => listener(action.params.url));
      return () => subscription.remove();
    },
  };
}
