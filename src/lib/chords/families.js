import { buildChordId } from './catalog.js';
import { QUALITIES } from './qualities.js';

export const FAMILY_NAMES = {
  all: 'All',
  common: 'Common',
  major: 'Major',
  minor: 'Minor',
  dominant: 'Dominant',
  suspended: 'Suspended',
  diminished: 'Diminished',
  augmented: 'Augmented',
  altered: 'Altered',
};

function isInFamily(quality, family) {
  return family === 'all' || family === quality.family || (family === 'common' && quality.isCommon);
}

/** Lists the ids of the chords on `root` in a `family` from FAMILY_NAMES, in rank order. */
export function listFamilyChordIds(root, family) {
  return QUALITIES.filter((quality) => isInFamily(quality, family)).map((quality) =>
    buildChordId(root, quality.id),
  );
}
