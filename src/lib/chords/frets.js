import { MUTED_FRET } from '../../constants/fretboard.js';

/** Formats `frets` with "x" for a muted string: "x 2 3 2". */
export function formatFrets(frets, separator = ' ') {
  return frets.map((fret) => (fret === MUTED_FRET ? 'x' : fret)).join(separator);
}

/** Converts one fret number or "x" to its value in a `frets` array. */
export function parseFret(fretText) {
  return fretText === 'x' ? MUTED_FRET : Number(fretText);
}

export function areFretsEqual(firstFrets, secondFrets) {
  return firstFrets.every((fret, stringIndex) => fret === secondFrets[stringIndex]);
}
