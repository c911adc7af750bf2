import * as Linking from 'expo-linking';

import { LINK_PREFIX } from '../lib/links/chordLinks.js';

export const links = {
  prefixes: [LINK_PREFIX],

  getInitialUrl: () => Linking.getInitialURL(),

  subscribeToUrls(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
};
