import { MUTED_FRET, OPEN_FRET } from '../../constants/fretboard.js';

/** Formats `frets` with "x" for a muted string: "x-2-3-2". */
export function formatFrets(frets) {
  return frets.map((fret) => (fret === MUTED_FRET ? 'x' : fret)).join('-');
}

/** Converts one fret number or "x" to its value in a `frets` array. */
export function parseFret(fretText) {
  return fretText === 'x' ? MUTED_FRET : Number(fretText);
}

export function areFretsEqual(firstFrets, secondFrets) {
  return firstFrets.every((fret, stringIndex) => fret === secondFrets[stringIndex]);
}

/** Measures the fretted strings of `frets`. Every field is 0 when no string is fretted. */
export function measureFrets(frets) {
  let frettedCount = 0;
  let lowestFret = 0;
  let highestFret = 0;
  for (let stringIndex = 0; stringIndex < frets.length; stringIndex += 1) {
    const fret = frets[stringIndex];
    if (fret <= OPEN_FRET) continue;
    if (frettedCount === 0 || fret < lowestFret) lowestFret = fret;
    if (fret > highestFret) highestFret = fret;
    frettedCount += 1;
  }
  const fretSpan = frettedCount === 0 ? 0 : highestFret - lowestFret + 1;
  return { frettedCount, lowestFret, highestFret, fretSpan };
}
