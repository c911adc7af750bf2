import memoize from 'lodash/memoize.js';

import { HAND_FRET_COUNT, WINDOW_FRET_COUNT } from '../../constants/fretboard.js';
import { getChordById, getChordQuality } from './catalog.js';
import { createPosition } from './createPosition.js';
import { getShapeDifficulty } from './difficulty.js';
import { getToneMasks } from './pitchClassSets.js';
import { orderPositions } from './positionOrder.js';
import { findShapes } from './shapes.js';

export const MAX_POSITION_COUNT = 12;

const ALL_VOICINGS_RULE = { isRootRequired: false, maxFretSpan: WINDOW_FRET_COUNT };

// Positions come from the first of these rules that any shape meets.
const POSITION_RULES = [
  { isRootRequired: true, maxFretSpan: HAND_FRET_COUNT },
  { isRootRequired: true, maxFretSpan: WINDOW_FRET_COUNT },
  { isRootRequired: false, maxFretSpan: HAND_FRET_COUNT },
  ALL_VOICINGS_RULE,
];

function findChordShapes(chord, tuning, { isRootRequired, maxFretSpan }) {
  const { chordMask, requiredMask, rootMask } = getToneMasks(getChordQuality(chord.id), chord.root);
  return findShapes(
    {
      chordMask,
      requiredMask: isRootRequired ? requiredMask | rootMask : requiredMask,
      maxFretSpan,
    },
    tuning,
  );
}

/** Lists the shapes that may become positions of `chord` and pass `isAccepted`, easiest first. */
export function findCandidateShapes(chord, tuning, isAccepted = () => true) {
  for (const rule of POSITION_RULES) {
    const shapes = findChordShapes(chord, tuning, rule).filter(isAccepted);
    if (shapes.length === 0) continue;
    return shapes
      .map((frets) => ({ frets, difficulty: getShapeDifficulty(frets) }))
      .sort((first, second) => first.difficulty - second.difficulty)
      .map(({ frets }) => frets);
  }
  return [];
}

/** Converts `shapes` to numbered positions of `chord` in display order. */
export function createPositions(chord, shapes, tuning) {
  const positions = shapes.map((frets) => createPosition(chord, frets, tuning));
  return orderPositions(positions, chord, tuning);
}

function createCachedGetter(selectShapes) {
  function generatePositions(chordId, tuning = 'highG') {
    const chord = getChordById(chordId);
    return chord ? createPositions(chord, selectShapes(chord, tuning), tuning) : [];
  }
  return memoize(generatePositions, (chordId, tuning) => `${chordId} ${tuning}`);
}

/** `getPositions(chordId, tuning)` returns the easiest voicings, at most MAX_POSITION_COUNT. */
export const getPositions = createCachedGetter((chord, tuning) =>
  findCandidateShapes(chord, tuning).slice(0, MAX_POSITION_COUNT),
);

/** `getAllVoicings(chordId, tuning)` returns every voicing, stretch and rootless ones included. */
export const getAllVoicings = createCachedGetter((chord, tuning) =>
  findChordShapes(chord, tuning, ALL_VOICINGS_RULE),
);
