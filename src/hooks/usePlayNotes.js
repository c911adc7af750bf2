import { useCallback } from 'react';

import { useServices } from '../contexts/ServicesContext.js';
import { useStore } from '../contexts/StoresContext.js';
import { useShowToast } from '../contexts/ToastContext.js';

/** Returns `playNotes(midiNotes, strumMs?)`, which resolves to false after it reports a failure. */
export function usePlayNotes() {
  const { strumPlayer } = useServices();
  const settingsStore = useStore('settings');
  const showToast = useShowToast();

  return useCallback(
    async (midiNotes, strumMs = settingsStore.getValue().strumMs) => {
      try {
        if ((await strumPlayer.playStrum({ midiNotes, strumMs })) !== 'blocked') return true;
        showToast('Turn off silent mode to hear chords.');
      } catch {
        showToast("Couldn't play the chord.");
      }
      return false;
    },
    [strumPlayer, settingsStore, showToast],
  );
}
