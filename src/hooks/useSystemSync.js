import { useEffect } from 'react';

import { useServices } from '../contexts/ServicesContext.js';
import { useSetting, useStoredValue } from '../contexts/StoresContext.js';
import { ignoreFailure } from '../lib/async.js';
import { buildShortcuts } from '../lib/systemSearch/entries.js';
import { buildSharedSnapshot } from '../lib/widgets/snapshot.js';

/** Defers indexing until after the first screen, and debounces changes of the setting. */
const INDEX_DELAY_MS = 1500;

/** Synchronizes system search, launcher shortcuts and widgets with settings and recents. */
export function useSystemSync() {
  const { indexer, systemSearch, widgets } = useServices();
  const recents = useStoredValue('recents');
  const accidentals = useSetting('accidentals');
  const leftHanded = useSetting('leftHanded');
  const tuning = useSetting('tuning');

  useEffect(() => {
    if (!systemSearch.replaceIndex) return undefined;
    const timeoutId = setTimeout(() => indexer.updateIndex(accidentals), INDEX_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [indexer, systemSearch, accidentals]);

  useEffect(() => {
    ignoreFailure(() => systemSearch.replaceShortcuts?.(buildShortcuts(recents, accidentals)));
  }, [systemSearch, recents, accidentals]);

  useEffect(() => {
    ignoreFailure(() =>
      widgets.writeSnapshot(buildSharedSnapshot(recents, { accidentals, leftHanded, tuning })),
    );
  }, [widgets, recents, accidentals, leftHanded, tuning]);
}
