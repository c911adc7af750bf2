import { useState } from 'react';

import { useChordSearch } from '../../hooks/useChordSearch.js';
import { SearchField } from './SearchField.js';
import { SearchResults } from './SearchResults.js';
import { SearchStart } from './SearchStart.js';

/** The search field above its results. `emptyQueryHeader` shows while the field is empty. */
export function ChordSearch({
  autoFocus,
  emptyQueryHeader,
  icon,
  sequenceLabel,
  onSelect,
  onSelectSequence,
}) {
  const [query, setQuery] = useState('');
  const search = useChordSearch(query);
  return (
    <>
      <SearchField autoFocus={autoFocus} value={query} onChangeText={setQuery} />
      {search.query === '' ? (
        <SearchStart
          header={emptyQueryHeader}
          icon={icon}
          onSelect={onSelect}
          onSelectExample={setQuery}
        />
      ) : (
        <SearchResults
          search={search}
          icon={icon}
          sequenceLabel={sequenceLabel}
          onSelect={onSelect}
          onSelectSequence={onSelectSequence}
        />
      )}
    </>
  );
}
