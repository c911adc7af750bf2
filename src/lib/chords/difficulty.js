import { HAND_FRET_COUNT, MUTED_FRET, OPEN_FRET } from '../../constants/fretboard.js';
import { measureFrets } from './frets.js';

const COSTS = {
  frettedString: 1,
  // Indexed by the number of frets that the shape covers.
  fretSpan: [0, 0, 0.5, 1.5, 3, 6],
  // Per fret of the highest note.
  neckHeight: 0.15,
  mutedString: 4,
  // Open strings under a hand that has left the open position: once, and then per fret.
  openStringUpTheNeck: 7,
  openStringDistance: 0.5,
};

/** Scores how hard `frets` is to play. All strings open scores 0. */
export function getShapeDifficulty(frets) {
  const { frettedCount, fretSpan, highestFret } = measureFrets(frets);
  let difficulty =
    frettedCount * COSTS.frettedString + COSTS.fretSpan[fretSpan] + highestFret * COSTS.neckHeight;
  if (frets.includes(MUTED_FRET)) difficulty += COSTS.mutedString;
  if (highestFret > HAND_FRET_COUNT && frets.includes(OPEN_FRET)) {
    difficulty +=
      COSTS.openStringUpTheNeck + (highestFret - HAND_FRET_COUNT) * COSTS.openStringDistance;
  }
  return difficulty;
}
