import { useIsLoaded } from '../../contexts/StoresContext.js';
import { AppText } from '../controls/AppText.js';

/** Explains why lists are incomplete while any of them cannot be read. */
export function LoadFailureNotice() {
  const loadStates = [
    useIsLoaded('recents'),
    useIsLoaded('favourites'),
    useIsLoaded('progressions'),
  ];
  if (loadStates.every(Boolean)) return null;
  return (
    <AppText variant="caption" color="danger">
      {"Couldn't load all your chords yet. Nothing has been deleted."}
    </AppText>
  );
}
