import { MUTED_FRET } from '../../constants/fretboard.js';
import { STANDARD_SHAPES } from '../../constants/standardShapes.js';
import { TUNINGS } from '../../constants/tunings.js';
import { buildChordId } from './catalog.js';
import { areFretsEqual } from './frets.js';
import { getPitchClass } from './notes.js';

function findStandardShape(chord, tuning) {
  const tuningOffset = TUNINGS[tuning].openMidiNotes[0] - TUNINGS.highG.openMidiNotes[0];
  return STANDARD_SHAPES[buildChordId(getPitchClass(chord.root - tuningOffset), chord.qualityId)];
}

function countFingers(fingers) {
  // Only finger 1 holds more than one string.
  let fingerCount = fingers.includes(1) ? 1 : 0;
  for (let index = 0; index < fingers.length; index += 1) {
    if (fingers[index] > 1) fingerCount += 1;
  }
  return fingerCount;
}

function compareSortKeys(first, second) {
  return (
    first.position.baseFret - second.position.baseFret ||
    second.isStandard - first.isStandard ||
    first.isMuted - second.isMuted ||
    first.fingerCount - second.fingerCount ||
    first.highestFret - second.highestFret
  );
}

/** Sorts the `positions` of `chord` into display order and sets the 1-based `index` of each. */
export function orderPositions(positions, chord, tuning) {
  const standardShape = findStandardShape(chord, tuning);
  const orderedPositions = positions
    .map((position) => ({
      position,
      isStandard: standardShape !== undefined && areFretsEqual(position.frets, standardShape),
      isMuted: position.frets.includes(MUTED_FRET),
      fingerCount: countFingers(position.fingers),
      highestFret: Math.max(...position.frets),
    }))
    .sort(compareSortKeys)
    .map(({ position }) => position);
  orderedPositions.forEach((position, index) => {
    position.index = index + 1;
  });
  return orderedPositions;
}
