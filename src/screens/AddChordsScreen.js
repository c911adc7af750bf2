import { useCallback } from 'react';
import { Keyboard } from 'react-native';

import { Screen } from '../components/layout/Screen.js';
import { ChordSearch } from '../components/search/ChordSearch.js';
import { useShowToast } from '../contexts/ToastContext.js';
import { getChordCountError } from '../lib/progressions/extractChords.js';
import { appendChords } from '../lib/progressions/progression.js';

export function AddChordsScreen({ navigation, route }) {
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
      <ChordSearch
        autoFocus
        icon="add"
        sequenceLabel="Add all of these"
        onSelect={addChord}
        onSelectSequence={addChords}
      />
    </Screen>
  );
}
