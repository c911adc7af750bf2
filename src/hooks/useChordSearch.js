import { useDeferredValue, useMemo } from 'react';

import { useSetting } from '../contexts/StoresContext.js';
import { parseProgressionQuery, searchChords } from '../lib/search/searchChords.js';

/** Searches for `typedQuery` at low priority, so that rendering results never delays a keystroke. */
export function useChordSearch(typedQuery) {
  const query = useDeferredValue(typedQuery.trim());
  const accidentals = useSetting('accidentals');
  const tuning = useSetting('tuning');
  return useMemo(
    () => ({
      query,
      results: searchChords(query, { accidentals, tuning }),
      sequence: parseProgressionQuery(query),
    }),
    [query, accidentals, tuning],
  );
}
