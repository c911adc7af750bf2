import { createContext, use, useEffect, useState, useSyncExternalStore } from 'react';

import { createPersistentStore } from '../lib/storage/persistentStore.js';
import { DOCUMENT_SCHEMAS } from '../lib/storage/schemas.js';
import { useServices } from './ServicesContext.js';

/** After this long the app opens with defaults, and stored data appears when it arrives. */
const LOAD_TIMEOUT_MS = 2000;

const RETRY_INTERVAL_MS = 3000;

const StoresContext = createContext(null);

function createStores(storage) {
  const documentNames = Object.keys(DOCUMENT_SCHEMAS);
  return Object.fromEntries(
    documentNames.map((name) => [name, createPersistentStore(storage, name)]),
  );
}

/** Renders `children` once stored data has loaded, so that the first frame has the right theme. */
export function StoresProvider({ children }) {
  const { storage } = useServices();
  const [stores] = useState(() => createStores(storage));
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    const markStoresReady = () => setIsReady(true);
    const timeoutId = setTimeout(markStoresReady, LOAD_TIMEOUT_MS);
    let retryTimeoutId;

    async function loadStores() {
      const results = await Promise.all(Object.values(stores).map((store) => store.loadValue()));
      markStoresReady();
      if (results.includes(false)) retryTimeoutId = setTimeout(loadStores, RETRY_INTERVAL_MS);
    }

    loadStores();
    return () => {
      clearTimeout(timeoutId);
      clearTimeout(retryTimeoutId);
    };
  }, [stores]);

  return <StoresContext value={stores}>{isReady && children}</StoresContext>;
}

export function useStore(documentName) {
  return use(StoresContext)[documentName];
}

/** Subscribes to a stored document. The component renders again only when `selectValue` differs. */
export function useStoredValue(documentName, selectValue = (value) => value) {
  const store = useStore(documentName);
  return useSyncExternalStore(store.subscribe, () => selectValue(store.getValue()));
}

/** Returns false while a document shows defaults because it has not been read. */
export function useIsLoaded(documentName) {
  const store = useStore(documentName);
  return useSyncExternalStore(store.subscribe, store.isLoaded);
}

export function useSetting(settingName) {
  return useStoredValue('settings', (settings) => settings[settingName]);
}
