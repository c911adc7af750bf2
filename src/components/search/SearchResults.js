import { memo } from 'react';

import { getChordKey } from '../../lib/chords/references.js';
import { formatChordList } from '../../lib/progressions/progressionLabels.js';
import { getNoMatchMessage } from '../../lib/search/searchChords.js';
import { ChordRow } from '../chords/ChordRow.js';
import { EmptyMessage } from '../layout/EmptyMessage.js';
import { LinkCard } from '../layout/LinkCard.js';
import { RowList } from '../layout/RowList.js';
import { UnrecognizedSymbols } from '../progression/UnrecognizedSymbols.js';

/** Lists a `search` from useChordSearch. A sequence of chords is offered above the results. */
export const SearchResults = memo(function SearchResults({
  search,
  icon,
  sequenceLabel,
  onSelect,
  onSelectSequence,
}) {
  const { query, results, sequence } = search;
  const renderRow = (result) => <ChordRow reference={result} icon={icon} onSelect={onSelect} />;
  return (
    <RowList
      scrollResetKey={query}
      sections={[{ key: 'results', data: results, getKey: getChordKey, renderRow }]}
      emptyMessage={<EmptyMessage icon="search-outline" message={getNoMatchMessage(query)} />}
      header={
        sequence && (
          <LinkCard
            icon="albums-outline"
            label={sequenceLabel}
            description={formatChordList(sequence.chords)}
            onPress={() => onSelectSequence(sequence.chords)}
          >
            <UnrecognizedSymbols symbols={sequence.unrecognizedSymbols} />
          </LinkCard>
        )
      }
    />
  );
});
