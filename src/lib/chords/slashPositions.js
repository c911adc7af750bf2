import memoize from 'lodash/memoize.js';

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

function hasBassNote(frets, bassPitchClass, tuning) {
  const { openMidiNotes } = TUNINGS[tuning];
  return BASS_STRING_INDEXES.some(
    (stringIndex) =>
      frets[stringIndex] !== MUTED_FRET &&
      getPitchClass(openMidiNotes[stringIndex] + frets[stringIndex]) === bassPitchClass,
  );
}

function generateSlashPositions(chordId, bassName, tuning) {
  const chord = getChordById(chordId);
  const bassPitchClass = getNotePitchClass(bassName);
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
 * `getSlashPositions(chordId, bassName, tuning)` returns the `positions` with the bass on string 4
 * or 3, if any. `defaultPosition` is the first in which it is the lowest pitch, or else the first.
 */
export const getSlashPositions = memoize(generateSlashPositions, (...parts) => parts.join(' '));

/** Lists all voicings of a chord reference: for a slash chord, those with its bass if any has it. */
export function listReferenceVoicings({ chordId, bassName }, tuning) {
  const voicings = getAllVoicings(chordId, tuning);
  if (!bassName) return voicings;
  const bassVoicings = voicings.filter(({ frets }) =>
    hasBassNote(frets, getNotePitchClass(bassName), tuning),
  );
  return bassVoicings.length > 0 ? bassVoicings : voicings;
}
