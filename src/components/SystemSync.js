import { useIsLoaded } from '../contexts/StoresContext.js';
import { useSystemSync } from '../hooks/useSystemSync.js';

function SyncEffects() {
  useSystemSync();
  return null;
}

/** Starts useSystemSync after a successful read, so that defaults never overwrite a widget. */
export function SystemSync() {
  const areSettingsLoaded = useIsLoaded('settings');
  const areRecentsLoaded = useIsLoaded('recents');
  return areSettingsLoaded && areRecentsLoaded && <SyncEffects />;
}
