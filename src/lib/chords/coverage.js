import { buildPitchClassMask, isSubset } from './pitchClassSets.js';

const PERFECT_FIFTH_MASK = buildPitchClassMask([7]);

/** How well a set of notes covers a chord, best first. */
export const COVERAGE = {
  complete: 0,
  essential: 1,
  rootless: 2,
  withoutFifth: 3,
  partial: 4,
  foreignNote: 5,
};

/** Rates the intervals in `intervalMask` against one entry of QUALITY_MASKS. */
export function getCoverage(intervalMask, { chordMask, requiredMask, rootMask }) {
  if (!isSubset(intervalMask, chordMask)) return COVERAGE.foreignNote;
  if (intervalMask === chordMask) return COVERAGE.complete;
  const hasRoot = isSubset(rootMask, intervalMask);
  if (isSubset(requiredMask, intervalMask)) return hasRoot ? COVERAGE.essential : COVERAGE.rootless;
  if (hasRoot && isSubset(requiredMask, intervalMask | PERFECT_FIFTH_MASK))
    return COVERAGE.withoutFifth;
  return COVERAGE.partial;
}
