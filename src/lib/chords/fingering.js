import {
  HAND_FRET_COUNT,
  OPEN_FRET,
  STRING_COUNT,
  WINDOW_FRET_COUNT,
} from '../../constants/fretboard.js';
import { measureFrets } from './frets.js';

const NO_FINGER = 0;
const INDEX_FINGER = 1;
const LITTLE_FINGER = 4;

// Every ascending choice of fingers, indexed by the number of fingers in use. The first wins a tie.
// prettier-ignore
const FINGER_SEQUENCES = [
  [[]],
  [[1], [2], [3], [4]],
  [[1, 2], [1, 3], [2, 3], [1, 4], [2, 4], [3, 4]],
  [[1, 2, 3], [1, 2, 4], [1, 3, 4], [2, 3, 4]],
  [[1, 2, 3, 4]],
];

// Relative effort of each feature of a fingering.
const COSTS = {
  finger: 4,
  littleFinger: 12,
  // Per fret that two fingers spread beyond one fret each.
  stretch: 10,
  // Per finger skipped between two fingers that leave no fret for it.
  crowding: 3,
  // Per fret that the hand sits away from its one-finger-per-fret position.
  handShift: 4,
  barre: 2,
  // The barre lies across string 1 although another finger frets that string.
  barreUnderFirstString: 4,
  // The barre covers three strings and must keep clear of an open string 4.
  barreBesideOpenString: 14,
  // The strings alternate between two neighbouring frets, where four fingers interlock with ease.
  barreUnderAlternatingFrets: 14,
};

/** Lists the fretted strings by fret and then from string 4: the order in which fingers ascend. */
function listFrettedStrings(frets, { lowestFret, highestFret }) {
  const stringIndexes = [];
  for (let fret = Math.max(lowestFret, 1); fret <= highestFret; fret += 1) {
    for (let stringIndex = 0; stringIndex < STRING_COUNT; stringIndex += 1) {
      if (frets[stringIndex] === fret) stringIndexes.push(stringIndex);
    }
  }
  return stringIndexes;
}

/** Returns the barre that finger 1 can hold at `lowestFret`, or null. */
function findPossibleBarre(frets, lowestFret) {
  const firstIndex = frets.indexOf(lowestFret);
  const lastIndex = frets.lastIndexOf(lowestFret);
  if (firstIndex === lastIndex) return null;
  // The finger comes from the side of string 1, so it stops every string up to its tip.
  for (let stringIndex = firstIndex; stringIndex < STRING_COUNT; stringIndex += 1) {
    if (frets[stringIndex] <= OPEN_FRET) return null;
  }
  return {
    fret: lowestFret,
    fromString: STRING_COUNT - firstIndex,
    toString: STRING_COUNT - lastIndex,
  };
}

function getBarreCost(frets, barre) {
  const hasAlternatingFrets =
    frets[0] === frets[2] && frets[1] === frets[3] && Math.abs(frets[0] - frets[1]) === 1;
  let cost = COSTS.barre;
  if (barre.toString > 1) cost += COSTS.barreUnderFirstString;
  if (barre.fromString === 3 && frets[0] === OPEN_FRET) cost += COSTS.barreBesideOpenString;
  if (hasAlternatingFrets) cost += COSTS.barreUnderAlternatingFrets;
  return cost;
}

function getSequenceCost(frets, stringIndexes, sequence, handFret) {
  let cost = 0;
  for (let index = 0; index < sequence.length; index += 1) {
    const finger = sequence[index];
    const fret = frets[stringIndexes[index]];
    cost += finger === LITTLE_FINGER ? COSTS.littleFinger : COSTS.finger;
    if (index === 0) {
      cost += COSTS.handShift * Math.abs(fret - (handFret + finger - 1));
      continue;
    }
    const fingerGap = finger - sequence[index - 1];
    const fretGap = fret - frets[stringIndexes[index - 1]];
    if (fretGap > fingerGap) cost += COSTS.stretch * (fretGap - fingerGap);
    else cost += COSTS.crowding * (fingerGap - Math.max(fretGap, 1));
  }
  return cost;
}

/** Finds the cheapest fingers for `stringIndexes`. With a `barre`, the first entry stands for it. */
function findCheapestFingering(frets, stringIndexes, barre, handFret) {
  const sequences = FINGER_SEQUENCES[stringIndexes.length];
  let cheapestSequence;
  let lowestCost = Infinity;
  for (let index = 0; index < sequences.length; index += 1) {
    if (barre && sequences[index][0] !== INDEX_FINGER) continue;
    const cost = getSequenceCost(frets, stringIndexes, sequences[index], handFret);
    if (cost < lowestCost) {
      cheapestSequence = sequences[index];
      lowestCost = cost;
    }
  }
  const cost = barre ? lowestCost + getBarreCost(frets, barre) : lowestCost;
  return { stringIndexes, sequence: cheapestSequence, barre, cost };
}

/**
 * Chooses fingers for `frets` (string 4 first). Returns `{ fingers, barre }`, or null when the
 * shape is wider than a hand can reach. `barre` holds string numbers, so a full barre is 4 to 1.
 */
export function assignFingers(frets) {
  const measurements = measureFrets(frets);
  const { lowestFret, highestFret, fretSpan } = measurements;
  if (fretSpan > WINDOW_FRET_COUNT) return null;

  const isOpenPosition = highestFret <= HAND_FRET_COUNT && frets.includes(OPEN_FRET);
  const handFret = isOpenPosition ? 1 : lowestFret;
  const frettedStrings = listFrettedStrings(frets, measurements);
  let fingering = findCheapestFingering(frets, frettedStrings, null, handFret);

  const barre = findPossibleBarre(frets, lowestFret);
  if (barre) {
    const stringIndexes = frettedStrings.filter(
      (stringIndex, index) => index === 0 || frets[stringIndex] > lowestFret,
    );
    const barreFingering = findCheapestFingering(frets, stringIndexes, barre, handFret);
    if (barreFingering.cost < fingering.cost) fingering = barreFingering;
  }

  const fingers = frets.map((fret) => (fret > OPEN_FRET ? INDEX_FINGER : NO_FINGER));
  fingering.stringIndexes.forEach((stringIndex, index) => {
    fingers[stringIndex] = fingering.sequence[index];
  });
  return { fingers, barre: fingering.barre };
}
