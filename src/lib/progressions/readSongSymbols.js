import memoize from 'lodash/memoize.js';

import { normalizeText } from '../search/normalizeText.js';
import { parseChordName } from '../search/parseChordName.js';
import { readToken, SECTION_WORD_PATTERN } from './songTokens.js';

// Repetition in these patterns is bounded or stops at the next opening bracket, so that matching
// takes linear time.
const LINE_BREAK_PATTERN = /[\n\r\v\f\u0085\u2028\u2029]+/;
const MARKUP_PATTERN = /\{[^{}\n\r]*\}|\[\/?(ch|tab)\]/g;
const METADATA_LINE_PATTERN =
  /^(#|(title|artist|album|author|by|key|tuning|tempo|time|strum|strumming|pattern)( \w{1,12})? ?[:=]|(key|tuning|capo)\b[^[]*$)/i;
const TABLATURE_LINE_PATTERN = /^[a-g][#b]? {0,3}[|:]{0,2}[-\d|hpx/\\~() ]{6,}$/i;
const STRUM_PATTERN_LINE_PATTERN = /^(?=.*u)[dux\s,|/-]+$/i;
const LEADING_LABEL_PATTERN = /^[a-z][a-z -]{2,20}( ?\d{1,2})?:(?!\|)/i;
const BRACKETED_PATTERN = /\[[^[\]]*\]/g;
const PARENTHESIZED_CHORD_PATTERN = /\([A-H][^()\s]*\)/g;
const REMARK_PATTERN = /(^|\s)\([a-z]{3}[a-z ,]*\)/g;
// One space between a root and its quality, as in "C maj7" or "Am7 (b5)".
const SPACED_QUALITY_PATTERN =
  /\b([A-H][#b]?m?\d{0,2}) (?=(major|minor|flat|sharp|(maj|min|dim|aug|sus|add|m)\d*|7)\b|\([#b+-]\d)/g;
// Commas separate tokens, except before an alteration, as in "C7(b9, #5)".
const ALTERATION_COMMA_PATTERN = /, ?(?=[#b+-]?\d{1,2}[,)])/g;
const TOKEN_SEPARATOR_PATTERN = /[\s,;|‖│[\]]+/;

function splitTokens(text) {
  return text
    .replace(SPACED_QUALITY_PATTERN, '$1')
    .replace(ALTERATION_COMMA_PATTERN, ')(')
    .split(TOKEN_SEPARATOR_PATTERN);
}

function isIgnoredLine(line) {
  return (
    METADATA_LINE_PATTERN.test(line) ||
    (line.includes('--') && TABLATURE_LINE_PATTERN.test(line)) ||
    STRUM_PATTERN_LINE_PATTERN.test(line)
  );
}

/** Returns the token readings of the chord symbols in `line`, which are none for lyrics. */
function readLine(line, readTokens) {
  const bracketedTexts = line.match(BRACKETED_PATTERN) ?? [];
  const bracketedReadings = readTokens(
    bracketedTexts.filter((text) => !SECTION_WORD_PATTERN.test(text)).join(''),
  );
  if (bracketedReadings.some(({ chords }) => chords.length > 0)) return bracketedReadings;

  const plainText = line
    .replace(BRACKETED_PATTERN, ' ')
    .replace(LEADING_LABEL_PATTERN, (label) =>
      parseChordName(label.split(/[ :]/)[0]) ? label : '',
    )
    .replace(REMARK_PATTERN, ' ');
  const readings = readTokens(plainText);
  const isChordLine = readings.reduce((total, { score }) => total + score, 0) > 0;
  if (isChordLine) return [...bracketedReadings, ...readings];

  const parenthesizedReadings = (plainText.match(PARENTHESIZED_CHORD_PATTERN) ?? []).flatMap(
    readTokens,
  );
  return [...bracketedReadings, ...parenthesizedReadings.filter(({ score }) => score > 0)];
}

/**
 * Reads ChordPro or chord lines above lyrics. Returns every chord reference in order, repeats
 * included, and the distinct symbols that stand where a chord should but name none.
 */
export function readSongSymbols(text) {
  // Songs repeat their words and lines.
  const readCachedToken = memoize(readToken);
  const readTokens = (tokensText) => splitTokens(tokensText).map((token) => readCachedToken(token));
  const readCachedLine = memoize((line) => (isIgnoredLine(line) ? [] : readLine(line, readTokens)));

  const readings = normalizeText(text)
    .replace(MARKUP_PATTERN, ' ')
    .split(LINE_BREAK_PATTERN)
    .flatMap((line) => readCachedLine(line.trim()));

  return {
    chords: readings.flatMap((reading) => reading.chords),
    unrecognizedSymbols: [...new Set(readings.map((reading) => reading.unrecognizedSymbol))].filter(
      Boolean,
    ),
  };
}
