import { PITCH_CLASS_COUNT } from '../../constants/notes.js';
import { buildChordId } from '../chords/catalog.js';
import { COVERAGE, getCoverage } from '../chords/coverage.js';
import { getNotePitchClass } from '../chords/notes.js';
import { buildPitchClassMask } from '../chords/pitchClassSets.js';
import { QUALITY_MASKS } from '../chords/qualityMasks.js';

/**
 * Lists `{ root, quality, coverage }` for each chord that `notes` (MIDI notes or pitch classes)
 * cover no worse than `worstCoverage`: by coverage, then chords on `preferredRoot`, then rank.
 */
export function findCoveredChords(notes, worstCoverage, preferredRoot) {
  const matches = [];
  for (let root = 0; root < PITCH_CLASS_COUNT; root += 1) {
    const intervalMask = buildPitchClassMask(notes, PITCH_CLASS_COUNT - root);
    for (const masks of QUALITY_MASKS) {
      const coverage = getCoverage(intervalMask, masks);
      if (coverage <= worstCoverage) matches.push({ root, quality: masks.quality, coverage });
    }
  }
  return matches.sort(
    (first, second) =>
      first.coverage - second.coverage ||
      (second.root === preferredRoot) - (first.root === preferredRoot) ||
      first.quality.rank - second.quality.rank,
  );
}

/** Lists references to the chords that contain all `noteNames`, spelled as those names are. */
export function matchNotes(noteNames, worstCoverage = COVERAGE.partial) {
  const pitchClasses = noteNames.map(getNotePitchClass);
  return findCoveredChords(pitchClasses, worstCoverage, pitchClasses[0]).map(
    ({ root, quality }) => ({
      chordId: buildChordId(root, quality.id),
      rootName: noteNames[pitchClasses.indexOf(root)],
    }),
  );
}
