export function findProgression(progressions, progressionId) {
  return progressions.find(({ id }) => id === progressionId);
}

export function removeProgression(progressions, progressionId) {
  return progressions.filter(({ id }) => id !== progressionId);
}

/** Puts `progression` first, in place of any earlier version of it. */
export function upsertProgression(progressions, progression) {
  return [progression, ...removeProgression(progressions, progression.id)];
}
