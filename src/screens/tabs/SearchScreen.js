import { useCallback } from 'react';
import { Keyboard } from 'react-native';

import { LinkCard } from '../../components/layout/LinkCard.js';
import { Screen } from '../../components/layout/Screen.js';
import { ChordSearch } from '../../components/search/ChordSearch.js';
import { useShowToast } from '../../contexts/ToastContext.js';
import { useOpenChord } from '../../hooks/useOpenChord.js';
import { getChordCountError } from '../../lib/progressions/extractChords.js';
import { createProgression } from '../../lib/progressions/progression.js';

export function SearchScreen({ navigation }) {
  const openChord = useOpenChord();
  const showToast = useShowToast();

  const openProgression = useCallback(
    (chords) => {
      Keyboard.dismiss();
      const error = getChordCountError(chords.length);
      if (error) showToast(error);
      else navigation.navigate('Progression', { progression: createProgression(chords) });
    },
    [navigation, showToast],
  );

  const shapeLink = (
    <LinkCard
      icon="hand-left-outline"
      label="Name a shape"
      description="Tap the frets you are holding"
      onPress={() => navigation.navigate('NameShape')}
    />
  );

  return (
    <Screen title="Search">
      <ChordSearch
        emptyQueryHeader={shapeLink}
        sequenceLabel="Open as a progression"
        onSelect={openChord}
        onSelectSequence={openProgression}
      />
    </Screen>
  );
}
