import { useCallback } from 'react';

import { useStore } from '../contexts/StoresContext.js';
import { useShowToast } from '../contexts/ToastContext.js';

/** Returns `updateDocument(updater)`, which tells the user when the result was not saved. */
export function useUpdateDocument(documentName) {
  const store = useStore(documentName);
  const showToast = useShowToast();
  return useCallback(
    async (updater) => {
      const isSaved = await store.updateValue(updater);
      if (!isSaved)
        showToast("Couldn't save to this phone. Koa Chords will try again with your next change.");
    },
    [store, showToast],
  );
}

/** Returns `updateSettings(changes)`. */
export function useUpdateSettings() {
  const updateDocument = useUpdateDocument('settings');
  return (changes) => updateDocument((settings) => ({ ...settings, ...changes }));
}
