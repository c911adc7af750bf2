import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { Keyboard } from 'react-native';

import { pickChordFields } from '../lib/chords/references.js';

/** Returns `openChord(reference)`. The `tuning` of a favourite overrides the setting. */
export function useOpenChord() {
  const navigation = useNavigation();
  return useCallback(
    (reference) => {
      const { positionIndex, frets, tuning } = reference;
      Keyboard.dismiss();
      navigation.navigate('ChordDetail', {
        ...pickChordFields(reference),
        positionIndex,
        frets,
        tuning,
      });
    },
    [navigation],
  );
}
