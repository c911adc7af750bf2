import { useNavigation, useRoute } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';

import { useStore, useStoredValue } from '../contexts/StoresContext.js';
import { useShowToast } from '../contexts/ToastContext.js';
import {
  findProgression,
  removeProgression,
  upsertProgression,
} from '../lib/storage/savedProgressions.js';
import { useConfirmDiscard } from './useConfirmAction.js';
import { useUpdateDocument } from './useUpdateDocument.js';

/**
 * Manages the progression in the route parameters, where the picker screens can replace it. Once it
 * is saved, every edit is saved too. Until then, leaving after an edit needs confirmation.
 */
export function useProgression() {
  const navigation = useNavigation();
  const { progression } = useRoute().params;
  const [initialProgression] = useState(progression);
  const showToast = useShowToast();
  const store = useStore('progressions');
  const updateProgressions = useUpdateDocument('progressions');
  const isSaved = useStoredValue('progressions', (progressions) =>
    Boolean(findProgression(progressions, progression.id)),
  );

  useEffect(() => {
    const storedProgression = findProgression(store.getValue(), progression.id);
    if (storedProgression && storedProgression !== progression) {
      updateProgressions((progressions) => upsertProgression(progressions, progression));
    }
  }, [store, updateProgressions, progression]);

  useConfirmDiscard(!isSaved && progression !== initialProgression, 'Discard this progression?');

  const setProgression = useCallback(
    (nextProgression) => navigation.setParams({ progression: nextProgression }),
    [navigation],
  );

  return {
    progression,
    isSaved,
    setProgression,
    saveProgression() {
      showToast('Saved in the Recents tab.');
      updateProgressions((progressions) => upsertProgression(progressions, progression));
    },
    deleteProgression() {
      navigation.goBack();
      updateProgressions((progressions) => removeProgression(progressions, progression.id));
    },
  };
}
