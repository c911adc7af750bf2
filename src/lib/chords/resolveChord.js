import { MAX_FRET, WINDOW_FRET_COUNT } from '../../constants/fretboard.js';
import { getChordById, getChordQuality } from './catalog.js';
import { COVERAGE, getCoverage } from './coverage.js';
import { createPosition, getMidiNotes } from './createPosition.js';
import { areFretsEqual, measureFrets } from './frets.js';
import { buildPitchClassMask } from './pitchClassSets.js';
import { getPositions } from './positions.js';
import { QUALITY_MASKS } from './qualityMasks.js';
import { getSlashPositions } from './slashPositions.js';

export const NO_BASS_VOICING_LABEL = 'No exact bass voicing';

function listReferencePositions({ chordId, bassName }, tuning) {
  if (bassName) {
    const slashPositions = getSlashPositions(chordId, bassName, tuning);
    if (slashPositions.defaultPosition) return { ...slashPositions, isBassMissing: false };
  }
  const positions = getPositions(chordId, tuning);
  return { positions, defaultPosition: positions[0], isBassMissing: Boolean(bassName) };
}

function isShapeOfChord(frets, chord, tuning) {
  const { highestFret, fretSpan } = measureFrets(frets);
  if (highestFret > MAX_FRET || fretSpan > WINDOW_FRET_COUNT) return false;
  const intervalMask = buildPitchClassMask(getMidiNotes(frets, tuning), -chord.root);
  return (
    getCoverage(intervalMask, QUALITY_MASKS[getChordQuality(chord.id).rank]) <=
    COVERAGE.withoutFifth
  );
}

function findPositionByFrets({ chordId, frets }, positions, tuning) {
  if (!frets) return undefined;
  const listedPosition = positions.find((position) => areFretsEqual(position.frets, frets));
  if (listedPosition) return listedPosition;
  const chord = getChordById(chordId);
  return isShapeOfChord(frets, chord, tuning) ? createPosition(chord, frets, tuning) : undefined;
}

/**
 * Resolves a chord reference to the `positions` of its pager and the `position` that it names.
 * `frets` wins if it plays the chord in `tuning`, then `positionIndex` if it exists, then the
 * default position. A voicing outside the pager has a null `index`. When no voicing has the bass,
 * `isBassMissing` is true and `shownReference` is the plain chord.
 */
export function resolveChord(reference, tuning) {
  const { positions, defaultPosition, isBassMissing } = listReferencePositions(reference, tuning);
  const position =
    findPositionByFrets(reference, positions, tuning) ??
    positions[reference.positionIndex - 1] ??
    defaultPosition;
  const shownReference = isBassMissing ? { ...reference, bassName: undefined } : reference;
  return { positions, position, isBassMissing, shownReference };
}

/**
 * Returns the neighbour of `position` in the direction `step` (-1 or 1), or undefined at an end.
 * The neighbours of a voicing outside the pager are the nearest positions by base fret.
 */
export function findAdjacentPosition(positions, position, step) {
  if (position.index !== null) return positions[position.index - 1 + step];
  const lowerPositionCount = positions.filter(
    ({ baseFret }) => baseFret < position.baseFret,
  ).length;
  return positions[step > 0 ? lowerPositionCount : lowerPositionCount - 1];
}
