import { useEffect } from 'react';

import { useServices } from '../contexts/ServicesContext.js';

/** Renders the strum of `midiNotes`, if there are any, `delayMs` after they change. */
export function usePreparedStrum({ midiNotes, strumMs, delayMs }) {
  const { strumPlayer } = useServices();
  useEffect(() => {
    if (!midiNotes) return undefined;
    return strumPlayer.prepareStrum({ midiNotes, strumMs }, delayMs);
  }, [strumPlayer, midiNotes, strumMs, delayMs]);
}
