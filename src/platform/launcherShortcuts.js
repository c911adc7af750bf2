// The package reads `initial` and `maxCount` when it loads, and both are set only once an activity
// exists. A widget update runs this bundle without one, so the package loads on first use.
const loadQuickActions = () => require('expo-quick-actions');

/** Creates the Android system search service, which is a list of launcher shortcuts. */
export function createLauncherShortcuts() {
  let isInitialUrlConsumed = false;

  return {
    // Android has no on-device index that launchers show.
    replaceIndex: async () => {},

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

    // `initial` outlives the activity, and must not reopen its chord when a new one starts.
    async getInitialUrl() {
      const url = isInitialUrlConsumed ? null : loadQuickActions().initial?.params.url;
      isInitialUrlConsumed = true;
      return url;
    },

    subscribeToUrls(listener) {
      const subscription = loadQuickActions().addListener((action) => listener(action.params.url));
      return () => subscription.remove();
    },
  };
}
