import flatMap from 'lodash/flatMap.js';
import memoize from 'lodash/memoize.js';

import { normalizeText } from '../search/normalizeText.js';
import { isAnnotationLine, splitSongLines } from './songLines.js';
import { INSTRUCTION_WORD_PATTERN, readToken, SCORES, splitTokens } from './songTokens.js';

// "Intro", "Verse 2", "End on", or any words before a colon that do not start with a chord.
const LEADING_LABEL_PATTERN =
  /^((intro|outro|verse|chorus|bridge|solo|ending|end|key change)\b( \d{1,2}\b| on\b)?|(?![a-h]b?m?\b)[a-z][a-z -]{2,40}( ?\d{1,2})?:(?!\|))/i;

// Text in square brackets, or in parentheses that do not hold an alteration such as "(b9)".
const ENCLOSED_TEXT_PATTERN =
  /(\[[^[\]]*\]|\((?![#b+-]\d|(?:[5679]|11|13)[),/+-]|(?:[Mm]aj?|[Aa]dd|[Ss]us|alt|aug|dim|no|omit|[MΔ+]) ?[#b]?[\d)])[^()]*\))/;

// The default cache of memoize is slow with thousands of string keys.
const memoizeInMap = (callback) => Object.assign(memoize(callback), { cache: new Map() });

const sumScores = (readings) => readings.reduce((total, { score }) => total + score, 0);
const selectChordSymbols = (readings) => readings.filter(({ score }) => score > 0);

/** Two unambiguous chords at the start make a chord line, whatever follows them. */
function isChordSequence(readings) {
  const startsWithTwoChords = [0, 1].every((index) => readings[index]?.score >= SCORES.chord);
  return startsWithTwoChords || sumScores(readings) > 0;
}

/** Brackets hold chords unless they hold a label. Parentheses more often hold a remark. */
function readEnclosedText(text, readTokens) {
  const readings = readTokens(text.slice(1, -1));
  if (INSTRUCTION_WORD_PATTERN.test(text)) return selectChordSymbols(readings);
  return text.startsWith('[') || sumScores(readings) > 0 ? readings : [];
}

/** Returns the token readings of the chord symbols in `line`, which are none for lyrics. */
function readLine(line, readTokens) {
  // Splitting on a capturing group puts plain text at even indexes and enclosed text at odd ones.
  const segments = line
    .replace(LEADING_LABEL_PATTERN, '')
    .split(ENCLOSED_TEXT_PATTERN)
    .map((text, index) =>
      index % 2 === 0 ? readTokens(text) : readEnclosedText(text, readTokens),
    );
  const plainReadings = flatMap(segments, (readings, index) => (index % 2 === 0 ? readings : []));
  const enclosedReadings = flatMap(segments, (readings, index) =>
    index % 2 === 0 ? [] : readings,
  );

  // Between enclosed chords, "A" and "Am" are lyrics unless an unambiguous chord is with them.
  const isLyricLine =
    enclosedReadings.some(({ chords }) => chords.length > 0) &&
    plainReadings.every(({ score }) => score < SCORES.chord);
  const isChordLine = !isLyricLine && isChordSequence(plainReadings) && !isAnnotationLine(line);
  return isChordLine ? flatMap(segments) : enclosedReadings;
}

/**
 * Reads ChordPro or chord lines above lyrics. Returns every chord reference in order, repeats
 * included, and the distinct symbols that stand where a chord should but name none.
 */
export function readSongSymbols(text) {
  // Songs repeat their words and lines.
  const readCachedToken = memoizeInMap(readToken);
  const readTokens = memoizeInMap((tokensText) => splitTokens(tokensText).map(readCachedToken));
  const readCachedLine = memoizeInMap((line) => readLine(line, readTokens));

  const readings = flatMap(splitSongLines(normalizeText(text)), readCachedLine);
  return {
    chords: flatMap(readings, (reading) => reading.chords),
    unrecognizedSymbols: [...new Set(readings.map((reading) => reading.unrecognizedSymbol))].filter(
      Boolean,
    ),
  };
}
