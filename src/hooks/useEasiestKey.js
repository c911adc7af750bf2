import { useEffect, useState } from 'react';

import { findEasiestKey } from '../lib/progressions/easiestKey.js';

/** Returns the semitones from `chords` to their easiest key, or null while that is being found. */
export function useEasiestKey(chords, tuning) {
  const [result, setResult] = useState(null);

  useEffect(() => {
    let isCurrent = true;
    findEasiestKey(chords, tuning).then((semitones) => {
      if (isCurrent) setResult({ chords, tuning, semitones });
    });
    return () => {
      isCurrent = false;
    };
  }, [chords, tuning]);

  return result?.chords === chords && result.tuning === tuning ? result.semitones : null;
}
