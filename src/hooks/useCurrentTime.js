import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

const REFRESH_INTERVAL_MS = 30_000;

/** Returns the time in epoch milliseconds, refreshed while the calling screen has focus. */
export function useCurrentTime() {
  const [currentTime, setCurrentTime] = useState(Date.now);
  useFocusEffect(
    useCallback(() => {
      const refreshTime = () => setCurrentTime(Date.now());
      refreshTime();
      const intervalId = setInterval(refreshTime, REFRESH_INTERVAL_MS);
      return () => clearInterval(intervalId);
    }, []),
  );
  return currentTime;
}
