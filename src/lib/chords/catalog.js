import { NOTE_NAMES } from '../../constants/notes.js';
import { convertAccidentalsToAscii } from './notes.js';
import { getQualityById, QUALITIES } from './qualities.js';

const ROOT_IDS = NOTE_NAMES.sharp.map(convertAccidentalsToAscii);

// Filled on demand, so that importing the catalog adds no launch time.
const chordsById = new Map();

/** Builds the id of the chord on pitch class `root`: (1, "m7") gives "C#_m7". */
export function buildChordId(root, qualityId) {
  return `${ROOT_IDS[root]}_${qualityId}`;
}

function createChord(root, quality) {
  const rootNames = new Set([NOTE_NAMES.sharp[root], NOTE_NAMES.flat[root]]);
  const suffixes = [quality.suffix, ...quality.aliases];
  const [displayName, ...aliases] = [...rootNames].flatMap((rootName) =>
    suffixes.map((suffix) => rootName + suffix),
  );
  return {
    id: buildChordId(root, quality.id),
    root,
    qualityId: quality.id,
    displayName,
    aliases,
    intervals: quality.intervals,
  };
}

/**
 * Returns the chord with `chordId`, or undefined. Its `displayName` has the sharp spelling of the
 * id; formatChordName applies the user's spelling.
 */
export function getChordById(chordId) {
  if (!chordsById.has(chordId)) {
    const [, rootId, qualityId] = /^([^_]+)_(.+)$/.exec(chordId) ?? [];
    const root = ROOT_IDS.indexOf(rootId);
    const quality = getQualityById(qualityId);
    if (root >= 0 && quality) chordsById.set(chordId, createChord(root, quality));
  }
  return chordsById.get(chordId);
}

/** Lists every chord id, by root from C and then by quality rank. */
export function listChordIds() {
  return ROOT_IDS.flatMap((_, root) => QUALITIES.map((quality) => buildChordId(root, quality.id)));
}

export function listChords() {
  return listChordIds().map(getChordById);
}

export function getChordQuality(chordId) {
  return getQualityById(getChordById(chordId).qualityId);
}
