import uniqBy from 'lodash/uniqBy.js';

import { mapInTimeSlices } from '../async.js';
import { getShapeDifficulty } from '../chords/difficulty.js';
import { getPitchClass } from '../chords/notes.js';
import { getChordKey, pickChordFields } from '../chords/references.js';
import { resolveProgression } from './resolveProgression.js';
import { transposeChords } from './transposeChords.js';

// Nearest first, because the first wins a tie.
const TRANSPOSITIONS = [0, -1, 1, -2, 2, -3, 3, -4, 4, -5, 5, -6];

/** Above this fret a capo leaves too little room on a ukulele neck. */
const MAX_CAPO_FRET = 5;

/** Resolves to the transposition, in semitones, that gives `chords` the easiest first positions. */
export async function findEasiestKey(chords, tuning) {
  const difficultyRows = await mapInTimeSlices(uniqBy(chords, getChordKey), (chord) =>
    TRANSPOSITIONS.map((semitones) => {
      const transposedChords = transposeChords([pickChordFields(chord)], semitones);
      const [{ position }] = resolveProgression(transposedChords, {
        hasSmoothChanges: false,
        tuning,
      });
      return getShapeDifficulty(position.frets);
    }),
  );
  const totals = TRANSPOSITIONS.map((_, index) =>
    difficultyRows.reduce((total, row) => total + row[index], 0),
  );
  return TRANSPOSITIONS[totals.indexOf(Math.min(...totals))];
}

/** Returns the capo fret that undoes a transposition by `semitones`, or null if none is practical. */
export function getCapoFret(semitones) {
  const fret = getPitchClass(-semitones);
  return fret > 0 && fret <= MAX_CAPO_FRET ? fret : null;
}
