import uniqBy from 'lodash/uniqBy.js';

import { STRING_COUNT } from '../../constants/fretboard.js';
import { formatChordName } from '../chords/chordNames.js';
import { getChordKey } from '../chords/references.js';
import { readSongSymbols } from '../progressions/readSongSymbols.js';
import { matchClosestName, matchName, matchQualityOnAllRoots } from './matchName.js';
import { matchNotes } from './matchNotes.js';
import { getShapeError, matchShape, parseFretList } from './matchShape.js';
import { normalizeText } from './normalizeText.js';
import { parseChordName, parseNoteName, parseQuality } from './parseChordName.js';

export const MAX_QUERY_LENGTH = 200;
const MAX_RESULT_COUNT = 50;

// A space before an accidental belongs to the note: "F sharp A C".
const NOTE_SEPARATOR_PATTERN = /[ ,;+-]+(?!sh|fl|#)/i;

function normalizeQuery(query) {
  return normalizeText(query.slice(0, MAX_QUERY_LENGTH))
    .replace(/["'‘’“”?!*]/g, '')
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/^[([](?=[A-H][^ ]*$)/, '');
}

function matchNoteTexts(noteTexts) {
  const noteNames = noteTexts.map(parseNoteName);
  return noteNames.length > 1 && noteNames.every(Boolean) ? matchNotes(noteNames) : [];
}

function matchSeparatedNotes(text) {
  return matchNoteTexts(text.split(NOTE_SEPARATOR_PATTERN).filter(Boolean));
}

function matchJoinedNotes(text) {
  return /^[a-g#]+$/i.test(text) ? matchNoteTexts(text.match(/.[#b]?/g)) : [];
}

/** "GBD" is three notes, whereas "gbd" is more likely the start of "gbdim". */
function matchCapitalizedNotes(text) {
  return /^([A-G][#b]?){3,}$/.test(text) ? matchJoinedNotes(text) : [];
}

function matchChordSequence(text) {
  const { chords } = readSongSymbols(text);
  return chords.length > 1 ? chords : [];
}

/** Matches the first chord of "Dm7 |" or "C Gs", where a second one is still being typed. */
function matchUnfinishedSequence(text, tuning) {
  const [firstText, ...otherTexts] = text.split(/[ ,|]+/);
  const reference = parseChordName(firstText);
  const isNamePrefix = (otherText) => otherText === '' || matchName(otherText, tuning).length > 0;
  return reference && otherTexts.every(isNamePrefix) ? [reference] : [];
}

// For text that is not exactly one chord, quality or shape, the first matcher with a result wins.
const INEXACT_MATCHERS = [
  matchSeparatedNotes,
  matchCapitalizedNotes,
  matchChordSequence,
  matchName,
  matchQualityOnAllRoots,
  matchClosestName,
  matchJoinedNotes,
  matchUnfinishedSequence,
];

function findMatches(text, tuning) {
  if (parseChordName(text)) return matchName(text, tuning);
  const frets = parseFretList(text);
  if (frets?.length >= STRING_COUNT) return matchShape(frets, tuning);
  if (parseQuality(text)) return matchQualityOnAllRoots(text);
  for (const matchText of INEXACT_MATCHERS) {
    const matches = matchText(text, tuning);
    if (matches.length > 0) return matches;
  }
  return [];
}

/**
 * Finds chords by name, notes, quality or frets, best first. Each result is a chord reference with
 * a `displayName` and, where the match needs explaining, a `label`.
 */
export function searchChords(query, { accidentals = 'flat', tuning = 'highG' } = {}) {
  return uniqBy(findMatches(normalizeQuery(query), tuning), getChordKey)
    .slice(0, MAX_RESULT_COUNT)
    .map((match) => ({ displayName: formatChordName(match, accidentals), ...match }));
}

/** Returns `{ chords, unrecognizedSymbols }` if `query` lists several chords, or else null. */
export function parseProgressionQuery(query) {
  const text = normalizeQuery(query);
  if (parseChordName(text)) return null;
  const symbols = readSongSymbols(text);
  return symbols.chords.length > 1 ? symbols : null;
}

/** Returns the message for a `query` that has no results. */
export function getNoMatchMessage(query) {
  const frets = parseFretList(normalizeQuery(query));
  return (
    (frets && getShapeError(frets)) ??
    `No chord matches '${query.trim()}'. Try a form like Am7 or F#sus4.`
  );
}
