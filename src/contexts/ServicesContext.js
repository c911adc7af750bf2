import { createContext, use, useState } from 'react';

import { createStrumPlayer } from '../lib/audio/strumPlayer.js';
import { createFileSharer } from '../lib/export/fileSharer.js';
import { createIndexer } from '../lib/systemSearch/indexer.js';

const ServicesContext = createContext(null);

/** Provides the entry point's `services`, and the app-wide objects that are built on them. */
export function ServicesProvider({ services, children }) {
  const [value] = useState(() => ({
    ...services,
    fileSharer: createFileSharer(services),
    indexer: createIndexer(services),
    strumPlayer: createStrumPlayer(services),
  }));
  return <ServicesContext value={value}>{children}</ServicesContext>;
}

export function useServices() {
  return use(ServicesContext);
}
