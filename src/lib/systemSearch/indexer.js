import { QUALITY_ROWS } from '../../constants/qualities.js';
import { ignoreFailure, mapInTimeSlices } from '../async.js';
import { listChordIds } from '../chords/catalog.js';
import { getStorageKey } from '../storage/persistentStore.js';
import { buildIndexEntry } from './entries.js';

export const SIGNATURE_KEY = getStorageKey('system-search-signature');

/** Creates the indexer that rebuilds the system search index whenever its inputs have changed. */
export function createIndexer({ storage, systemSearch, appVersion }) {
  let requestedAccidentals;
  let lastUpdate = Promise.resolve();

  async function rebuildStaleIndex() {
    const accidentals = requestedAccidentals;
    const signature = JSON.stringify([accidentals, appVersion, QUALITY_ROWS]);
    if ((await storage.getItem(SIGNATURE_KEY)) === signature) return;
    // A rebuild that fails halfway leaves an index that matches no signature.
    await storage.setItem(SIGNATURE_KEY, '');
    const entries = await mapInTimeSlices(listChordIds(), (chordId) =>
      buildIndexEntry(chordId, accidentals),
    );
    await systemSearch.replaceIndex(entries);
    await storage.setItem(SIGNATURE_KEY, signature);
  }

  return {
    /** Queues an update. Updates run one at a time, each with the latest `accidentals`. */
    updateIndex(accidentals) {
      requestedAccidentals = accidentals;
      lastUpdate = lastUpdate.then(() => ignoreFailure(rebuildStaleIndex));
      return lastUpdate;
    },
  };
}
