import { useCallback, useState } from 'react';
import { Keyboard } from 'react-native';

import { Screen } from '../components/layout/Screen.js';
import { SearchField } from '../components/search/SearchField.js';
import { SearchResults } from '../components/search/SearchResults.js';
import { SearchStart } from '../components/search/SearchStart.js';
import { useShowToast } from '../contexts/ToastContext.js';
import { useChordSearch } from '../hooks/useChordSearch.js';
import { getChordCountError } from '../lib/progressions/extractChords.js';
import { appendChords } from '../lib/progressions/progression.js';

export function AddChordsScreen({ navigation, route }) {
  const [query, setQuery] = useState('');
  const search = useChordSearch(query);
  const showToast = useShowToast();

  const addChords = useCallback(
    (chords) => {
      Keyboard.dismiss();
      const progression = appendChords(route.params.progression, chords);
      const error = getChordCountError(progression.chords.length);
      if (error) showToast(error);
      else navigation.popTo('Progression', { progression });
    },
    [navigation, route.params.progression, showToast],
  );
  const addChord = useCallback((chord) => addChords([chord]), [addChords]);

  return (
    <Screen hasBackButton title="Add chords">
      <SearchField autoFocus value={query} onChangeText={setQuery} />
      {search.query === '' ? (
        <SearchStart icon="add" onSelect={addChord} onSelectExample={setQuery} />
      ) : (
        <SearchResults
          search={search}
          icon="add"
          sequenceLabel="Add all of these"
          onSelect={addChord}
          onSelectSequence={addChords}
        />
      )}
    </Screen>
  );
}
