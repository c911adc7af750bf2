import { ignoreFailure } from '../lib/async.js';
import { buildChordUrl, LINK_PREFIX, parseChordPath } from '../lib/links/chordLinks.js';

function getStateFromPath(path) {
  if (/^\/?($|\?)/.test(path)) return undefined;
  const reference = parseChordPath(path);
  const route = reference ? { name: 'ChordDetail', params: reference } : { name: 'NotFound' };
  return { index: 1, routes: [{ name: 'Tabs', state: { routes: [{ name: 'Library' }] } }, route] };
}

function getPathFromState(state) {
  const { name, params } = state.routes.at(-1);
  return name === 'ChordDetail' ? buildChordUrl(params).replace(LINK_PREFIX, '/') : '/';
}

/** Creates the React Navigation linking options, fed by deep links and by system search. */
export function createLinking({ links, systemSearch }) {
  const urlSources = [systemSearch, links];
  let isInitialUrlConsumed = false;

  return {
    prefixes: links.prefixes,
    getStateFromPath,
    getPathFromState,

    // Without an action the navigator resets to the link's state, so Back leads to the Library.
    getActionFromState: () => undefined,

    // The navigator mounts again after a crash, and must not reopen the link that led to it.
    async getInitialURL() {
      if (isInitialUrlConsumed) return null;
      isInitialUrlConsumed = true;
      const urls = await Promise.all(
        urlSources.map((source) => ignoreFailure(source.getInitialUrl)),
      );
      return urls.find(Boolean);
    },

    subscribe(listener) {
      const unsubscribers = urlSources.map((source) => source.subscribeToUrls(listener));
      return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
    },
  };
}
