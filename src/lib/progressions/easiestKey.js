import { getShapeDifficulty } from '../chords/difficulty.js';
import { getPitchClass } from '../chords/notes.js';
import { getPositions } from '../chords/positions.js';
import { transposeChordId } from './transposeChords.js';

// Nearest first, because the first wins a tie.
const TRANSPOSITIONS = [0, -1, 1, -2, 2, -3, 3, -4, 4, -5, 5, -6];

/** Above this fret a capo leaves too little room on a ukulele neck. */
const MAX_CAPO_FRET = 5;

/** Lists the ids of `chords` in all 12 keys: the chords whose positions findEasiestKey reads. */
export function listChordIdsInAllKeys(chords) {
  const chordIds = chords.flatMap(({ chordId }) =>
    TRANSPOSITIONS.map((semitones) => transposeChordId(chordId, semitones)),
  );
  return [...new Set(chordIds)];
}

/** Returns the transposition, in semitones, that gives `chords` the easiest first positions. */
export function findEasiestKey(chords, tuning) {
  const chordIds = [...new Set(chords.map(({ chordId }) => chordId))];
  const difficulties = TRANSPOSITIONS.map((semitones) =>
    chordIds.reduce((total, chordId) => {
      const [firstPosition] = getPositions(transposeChordId(chordId, semitones), tuning);
      return total + getShapeDifficulty(firstPosition.frets);
    }, 0),
  );
  return TRANSPOSITIONS[difficulties.indexOf(Math.min(...difficulties))];
}

/** Returns the capo fret that undoes a transposition by `semitones`, or null if none is practical. */
export function getCapoFret(semitones) {
  const fret = getPitchClass(-semitones);
  return fret > 0 && fret <= MAX_CAPO_FRET ? fret : null;
}
