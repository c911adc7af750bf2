import minBy from 'lodash/minBy.js';

import { STRING_COUNT } from '../../constants/fretboard.js';

/** Moving the whole hand one fret counts as much as moving this many fingers one fret. */
const HAND_SHIFT_WEIGHT = 2;

/** Measures the movement between two positions: the shift of the hand plus that on each string. */
export function getHandMovement(fromPosition, toPosition) {
  let movement = HAND_SHIFT_WEIGHT * Math.abs(toPosition.baseFret - fromPosition.baseFret);
  for (let stringIndex = 0; stringIndex < STRING_COUNT; stringIndex += 1) {
    movement += Math.abs(toPosition.frets[stringIndex] - fromPosition.frets[stringIndex]);
  }
  return movement;
}

/** The hand starts at the nut, so a song moves up the neck only where that saves movement. */
export function getInitialMovement(position) {
  return HAND_SHIFT_WEIGHT * (position.baseFret - 1);
}

function extendCheapestPath(paths, position) {
  let cheapestPath = { movement: Infinity };
  for (let index = 0; index < paths.length; index += 1) {
    const previousPath = paths[index];
    const movement = previousPath.movement + getHandMovement(previousPath.position, position);
    if (movement < cheapestPath.movement) cheapestPath = { position, movement, previousPath };
  }
  return cheapestPath;
}

/**
 * Picks one position from each list in `candidateLists` so that the total hand movement is least
 * (the Viterbi algorithm). A tie goes to the position lower on the neck.
 */
export function findSmoothestPositions(candidateLists) {
  if (candidateLists.length === 0) return [];
  let paths = candidateLists[0].map((position) => ({
    position,
    movement: getInitialMovement(position),
  }));
  for (const candidates of candidateLists.slice(1)) {
    const previousPaths = paths;
    paths = candidates.map((position) => extendCheapestPath(previousPaths, position));
  }

  const cheapestPath = minBy(paths, 'movement');
  const positions = [];
  for (let path = cheapestPath; path; path = path.previousPath) positions.unshift(path.position);
  return positions;
}
