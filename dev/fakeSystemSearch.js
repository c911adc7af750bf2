import { createFakeUrlSource } from './fakeUrlSource.js';

/** Creates an in-memory system search service. `emitUrl(entry.url)` acts as a tap on an entry. */
export function createFakeSystemSearch(initialUrl) {
  const systemSearch = {
    ...createFakeUrlSource(initialUrl),
    entries: [],
    shortcuts: [],
    async replaceIndex(entries) {
      systemSearch.entries = entries;
    },
    async replaceShortcuts(shortcuts) {
      systemSearch.shortcuts = shortcuts;
    },
  };
  return systemSearch;
}
