import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useSetting, useStore } from '../contexts/StoresContext.js';
import { addRecent, createRecent } from '../lib/storage/recents.js';

const MIN_VIEW_DURATION_MS = 1000;

/** Records the chord once it has been open for a second, and each position viewed after that. */
export function useRecordRecent(reference, position, tuning) {
  // Recents follow the tuning setting, where a favourite from another tuning is a different shape.
  const isCurrentTuning = useSetting('tuning') === tuning;
  const recentsStore = useStore('recents');
  const isFocused = useIsFocused();
  const [hasBeenViewed, setHasBeenViewed] = useState(false);

  useEffect(() => {
    const timeoutId = setTimeout(() => setHasBeenViewed(true), MIN_VIEW_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  useEffect(() => {
    if (!hasBeenViewed || !isFocused || !isCurrentTuning) return;
    const recent = createRecent(reference, position, new Date());
    recentsStore.updateValue((recents) => addRecent(recents, recent));
  }, [recentsStore, hasBeenViewed, isFocused, isCurrentTuning, reference, position]);
}
