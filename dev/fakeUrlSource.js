/** Creates a source of incoming links that launches with `initialUrl` and sends more by `emitUrl`. */
export function createFakeUrlSource(initialUrl = null) {
  const listeners = new Set();
  return {
    getInitialUrl: async () => initialUrl,
    subscribeToUrls(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emitUrl: (url) => listeners.forEach((listener) => listener(url)),
  };
}
