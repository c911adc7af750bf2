import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useId } from 'react';

import { useServices } from '../contexts/ServicesContext.js';
import { ignoreFailure } from '../lib/async.js';

/** Keeps the display on while the calling screen has focus. */
export function useWakeLock() {
  const { display } = useServices();
  const tag = useId();
  useFocusEffect(
    useCallback(() => {
      ignoreFailure(() => display.acquireWakeLock(tag));
      return () => ignoreFailure(() => display.releaseWakeLock(tag));
    }, [display, tag]),
  );
}
