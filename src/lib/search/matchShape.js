import { MAX_FRET, STRING_COUNT, WINDOW_FRET_COUNT } from '../../constants/fretboard.js';
import { buildChordId } from '../chords/catalog.js';
import { COVERAGE } from '../chords/coverage.js';
import { getMidiNotes } from '../chords/createPosition.js';
import { measureFrets, parseFret } from '../chords/frets.js';
import { getPitchClass } from '../chords/notes.js';
import { ROOTLESS_LABEL } from '../chords/positionLabels.js';
import { findCoveredChords } from './matchNotes.js';

const FRET_SEPARATOR_PATTERN = /[\s,.;|()[\]-]+/;
const FOUR_JOINED_FRETS_PATTERN = /^(1\d|[\dx])(1\d|[\dx])(1\d|[\dx])(1\d|[\dx])$/;

const COVERAGE_LABELS = {
  [COVERAGE.rootless]: ROOTLESS_LABEL,
  [COVERAGE.withoutFifth]: 'No fifth',
};

/** Parses "0232", "x-2-3-2" or "10 9 8 8" into any number of frets. Other text gives null. */
export function parseFretList(text) {
  const tokens = text.toLowerCase().split(FRET_SEPARATOR_PATTERN).filter(Boolean);
  if (tokens.length === 1 && /^[\dx]+$/.test(tokens[0])) {
    return (FOUR_JOINED_FRETS_PATTERN.exec(tokens[0])?.slice(1) ?? [...tokens[0]]).map(parseFret);
  }
  const isFretList = tokens.length > 1 && tokens.every((token) => /^(\d+|x)$/.test(token));
  return isFretList ? tokens.map(parseFret) : null;
}

/** Returns the message that tells a user why `frets` is not a playable shape, or null if it is. */
export function getShapeError(frets) {
  const { highestFret, fretSpan } = measureFrets(frets);
  if (frets.length !== STRING_COUNT)
    return 'A shape has four frets, one for each string, like 0232 or x 2 3 2.';
  if (highestFret > MAX_FRET) return `Shapes go up to fret ${MAX_FRET}.`;
  if (fretSpan > WINDOW_FRET_COUNT) {
    return `This shape covers ${fretSpan} frets. A hand reaches ${WINDOW_FRET_COUNT} at most.`;
  }
  return null;
}

/** Lists a reference for every name of the shape `frets`: complete, rooted and common first. */
export function matchShape(frets, tuning) {
  if (getShapeError(frets)) return [];
  const midiNotes = getMidiNotes(frets, tuning);
  if (new Set(midiNotes.map(getPitchClass)).size < 2) return [];
  return findCoveredChords(midiNotes, COVERAGE.withoutFifth).map(({ root, quality, coverage }) => ({
    chordId: buildChordId(root, quality.id),
    frets,
    label: COVERAGE_LABELS[coverage],
  }));
}
