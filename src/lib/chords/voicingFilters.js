import { ROOTLESS_LABEL, STRETCH_LABEL } from './positionLabels.js';

const FILTERS = [
  { name: 'All', isMatch: () => true },
  { name: 'Standard', isMatch: (voicing) => !voicing.isStretch && !voicing.isRootless },
  { name: STRETCH_LABEL, isMatch: (voicing) => voicing.isStretch },
  { name: ROOTLESS_LABEL, isMatch: (voicing) => voicing.isRootless },
];

/** Lists `{ name, voicings }` for each filter that matches at least one of `voicings`. */
export function listVoicingFilters(voicings) {
  return FILTERS.map(({ name, isMatch }) => ({ name, voicings: voicings.filter(isMatch) })).filter(
    (filter) => filter.voicings.length > 0,
  );
}
