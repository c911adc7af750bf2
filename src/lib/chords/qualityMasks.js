import { getToneMasks, isSubset } from './pitchClassSets.js';
import { QUALITIES } from './qualities.js';

/** The tone masks of every quality on root C, in rank order. */
export const QUALITY_MASKS = QUALITIES.map((quality) => ({ quality, ...getToneMasks(quality, 0) }));

/** Finds the most common quality that consists of the intervals in `intervalMask`. */
export function findQualityByMask(intervalMask) {
  return QUALITY_MASKS.find(
    ({ chordMask, requiredMask }) =>
      isSubset(requiredMask, intervalMask) && isSubset(intervalMask, chordMask),
  )?.quality;
}
