import { useEffect } from 'react';

import { useServices } from '../contexts/ServicesContext.js';

/** Longer than a screen transition, and than the gap between swipes through the positions. */
const PREPARE_DELAY_MS = 350;

/** Renders a strum ahead of the tap that plays it, except while `isPaused`. */
export function usePreparedStrum({ midiNotes, strumMs, isPaused }) {
  const { strumPlayer } = useServices();
  useEffect(() => {
    if (isPaused) return undefined;
    return strumPlayer.prepareStrum({ midiNotes, strumMs }, PREPARE_DELAY_MS);
  }, [strumPlayer, midiNotes, strumMs, isPaused]);
}
