import { ignoreFailure } from '../async.js';
import { decodeDocument, encodeDocument } from '../storage/documentFormat.js';
import { getStorageKey } from '../storage/persistentStore.js';
import { SNAPSHOT_SCHEMA } from '../storage/schemas.js';

const SNAPSHOT_KEY = getStorageKey('widget-snapshot');

export function writeStoredSnapshot(storage, snapshot) {
  return storage.setItem(SNAPSHOT_KEY, encodeDocument(snapshot));
}

/** Reads the stored SharedSnapshot. One that is missing or unreadable has no recents. */
export async function readStoredSnapshot(storage) {
  const text = await ignoreFailure(() => storage.getItem(SNAPSHOT_KEY));
  return decodeDocument(text ?? null, SNAPSHOT_SCHEMA).data;
}
