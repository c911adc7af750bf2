import { decodeDocument, encodeDocument } from './documentFormat.js';
import { DOCUMENT_SCHEMAS } from './schemas.js';

export function getStorageKey(documentName) {
  return `koa-chords/${documentName}`;
}

/**
 * Creates an observable value that is saved to `storage`, which has async `getItem` and `setItem`.
 * Nothing is written until a read has succeeded: earlier updates apply in memory at once and are
 * replayed on the stored value when it arrives.
 */
export function createPersistentStore(storage, documentName) {
  const key = getStorageKey(documentName);
  const schema = DOCUMENT_SCHEMAS[documentName];
  const listeners = new Set();
  const updatersBeforeRead = [];
  let value = decodeDocument(null, schema).data;
  let hasRead = false;
  let pendingBackup = null;
  let lastOperation = Promise.resolve(true);

  function publishValue(nextValue) {
    value = nextValue;
    listeners.forEach((listener) => listener());
  }

  async function readDocument() {
    if (hasRead) return;
    const text = await storage.getItem(key);
    const { data, version, isLossless } = decodeDocument(text, schema);
    if (!isLossless) pendingBackup = { key: `${key}.backup-v${version}`, text };
    hasRead = true;
    publishValue(updatersBeforeRead.splice(0).reduce((result, updater) => updater(result), data));
  }

  async function writeDocument() {
    await readDocument();
    if (pendingBackup) await storage.setItem(pendingBackup.key, pendingBackup.text);
    pendingBackup = null;
    await storage.setItem(key, encodeDocument(value));
  }

  /** Runs `operation` after all earlier ones, and resolves to whether it succeeded. */
  function enqueueOperation(operation) {
    lastOperation = lastOperation.then(operation).then(
      () => true,
      () => false,
    );
    return lastOperation;
  }

  return {
    getValue: () => value,
    isLoaded: () => hasRead,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    loadValue: () => enqueueOperation(readDocument),
    /** Applies `updater` at once, and resolves to whether the result was saved. */
    updateValue(updater) {
      if (!hasRead) updatersBeforeRead.push(updater);
      publishValue(updater(value));
      return enqueueOperation(writeDocument);
    },
  };
}
