import { MUTED_FRET } from '../../constants/fretboard.js';
import { TUNINGS } from '../../constants/tunings.js';
import { getChordById } from './catalog.js';
import { getMidiNotes } from './createPosition.js';
import { getNotePitchClass, getPitchClass } from './notes.js';
import {
  createPositions,
  findCandidateShapes,
  getAllVoicings,
  MAX_POSITION_COUNT,
} from './positions.js';

// Strings 4 and 3.
const BASS_STRING_INDEXES = [0, 1];

const cache = new Map();

function hasBassNote(frets, bassPitchClass, tuning) {
  const { openMidiNotes } = TUNINGS[tuning];
  return BASS_STRING_INDEXES.some(
    (stringIndex) =>
      frets[stringIndex] !== MUTED_FRET &&
      getPitchClass(openMidiNotes[stringIndex] + frets[stringIndex]) === bassPitchClass,
  );
}

function generateSlashPositions(chord, bassPitchClass, tuning) {
  const hasBass = (frets) => hasBassNote(frets, bassPitchClass, tuning);
  const isBassLowest = (frets) =>
    getPitchClass(Math.min(...getMidiNotes(frets, tuning))) === bassPitchClass;

  // The sort is stable, so the cap drops the hardest shapes in which the bass is not lowest.
  const shapes = findCandidateShapes(chord, tuning, hasBass)
    .sort((first, second) => isBassLowest(second) - isBassLowest(first))
    .slice(0, MAX_POSITION_COUNT);
  const positions = createPositions(chord, shapes, tuning);
  const defaultPosition = positions.find(({ frets }) => isBassLowest(frets)) ?? positions[0];
  return { positions, defaultPosition };
}

/**
 * Returns the `positions` of a chord with `bassName` on string 4 or 3, which may be none.
 * `defaultPosition` is the first in which the bass is the lowest pitch, or else the first.
 */
export function getSlashPositions(chordId, bassName, tuning) {
  const cacheKey = `${chordId} ${bassName} ${tuning}`;
  if (!cache.has(cacheKey)) {
    cache.set(
      cacheKey,
      generateSlashPositions(getChordById(chordId), getNotePitchClass(bassName), tuning),
    );
  }
  return cache.get(cacheKey);
}

/** Lists all voicings of a chord reference: for a slash chord, those with its bass if any has it. */
export function listReferenceVoicings({ chordId, bassName }, tuning) {
  const voicings = getAllVoicings(chordId, tuning);
  if (!bassName) return voicings;
  const bassVoicings = voicings.filter(({ frets }) =>
    hasBassNote(frets, getNotePitchClass(bassName), tuning),
  );
  return bassVoicings.length > 0 ? bassVoicings : voicings;
}
