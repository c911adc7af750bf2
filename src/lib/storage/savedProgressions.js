export function removeProgression(progressions, progressionId) {
  return progressions.filter(({ id }) => id !== progressionId);
}

/** Puts `progression` first, in place of any earlier version of it. */
export function saveProgression(progressions, progression) {
  return [progression, ...removeProgression(progressions, progression.id)];
}
