import { getChordKey, pickChordFields } from '../chords/references.js';

export const MAX_RECENT_COUNT = 30;

/** Creates the RecentView of `position`. Only a voicing outside the pager stores its frets. */
export function createRecent(reference, position, viewedAt) {
  return {
    ...pickChordFields(reference),
    positionIndex: position.index ?? 1,
    frets: position.index === null ? position.frets : undefined,
    viewedAt: viewedAt.toISOString(),
  };
}

export function removeRecent(recents, recent) {
  return recents.filter((entry) => getChordKey(entry) !== getChordKey(recent));
}

export function addRecent(recents, recent) {
  return [recent, ...removeRecent(recents, recent)].slice(0, MAX_RECENT_COUNT);
}
