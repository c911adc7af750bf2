import { parseChordName } from '../search/parseChordName.js';

const MAX_SYMBOL_LENGTH = 200;

// What each kind of token adds to the score of its line. A line that scores above 0 holds chords.
export const SCORES = {
  numberedChord: 3,
  chord: 2,
  ambiguousChord: 1,
  unknownChord: 1,
  neutral: 0,
  unknownText: -1,
  word: -2,
};

export const INSTRUCTION_WORD_PATTERN =
  /\b(intro|outro|verse|chorus|prechorus|refrain|bridge|solo|instrumental|interlude|break|breakdown|coda|ending|end|tag|hook|riff|vamp|turnaround|section|part|middle|repeat|twice|times|fade|stop|tacet|hold|pause|capo|single|strum|strums|bars|beats)(\b|\d)/i;

// Repeat counts, "no chord", da capo and dal segno, volta numbers, fret shapes and punctuation.
const NOTATION_MARK_PATTERN = /^(x\d*|\d+x|n[./]?c|d\.[cs]|[12]|[\dx]{4}|[-/\\%=~_<>&+·•→]*)$/i;

// One space between a root and its quality, as in "C maj7" or "Am7 (b5)".
const SPACED_QUALITY_PATTERN =
  /\b([A-H][#b]?m?\d{0,2}) (?=(major|minor|flat|sharp|(maj|min|dim|aug|sus|add|m)\d*|7)\b|\([#b+-]\d)/g;
// A comma or space between alterations, as in "C7(b9, #5)", does not end the token.
const ALTERATION_SEPARATOR_PATTERN = /(, ?| )(?=[#b+-]?\d{1,2}[,)])/g;
const TOKEN_SEPARATOR_PATTERN = /[\s,;|‖│[\]]+/;

// Boundaries between concatenated chords: "C-G-Amx2", "C/G/Am/F" and "AmG".
const CHORD_BOUNDARY_PATTERNS = [/[-→>._~]+|\/{2,}|x\d$/, /\//, /(?<=[m\d])(?=[A-G])/];

// Rules out most words before the chord parser runs.
const CHORD_START_PATTERN = /^[a-h]b?($|[^a-z]|[jmo]|a[dlu]|d[iou]|fl|half|no|s[hu])/i;

const LEADING_PUNCTUATION = '(:."“‘\'*/-';
const TRAILING_PUNCTUATION = ':.,;!?"”’\'*/\\~↓↑';

export function splitTokens(text) {
  return text
    .replace(SPACED_QUALITY_PATTERN, '$1')
    .replace(ALTERATION_SEPARATOR_PATTERN, ')(')
    .split(TOKEN_SEPARATOR_PATTERN)
    .filter(Boolean);
}

function trimPunctuation(token) {
  let start = 0;
  let end = token.length;
  while (start < end && LEADING_PUNCTUATION.includes(token[start])) start += 1;
  // A closing parenthesis stays when it closes one inside the symbol, as in "C7(b9)".
  const trailingPunctuation = token.includes('(', start)
    ? TRAILING_PUNCTUATION
    : `${TRAILING_PUNCTUATION})`;
  while (end > start && trailingPunctuation.includes(token[end - 1])) end -= 1;
  return token.slice(start, end);
}

/** Scores a parsed chord by how likely its `symbol` is to be a word, such as "Go", "am" or "A". */
function scoreChord(symbol) {
  if (/^([a-h](o|ma|mi|min|chord)|hm?)$/i.test(symbol)) return SCORES.unknownText;
  if (/^[A-H].*[\d#]/.test(symbol)) return SCORES.numberedChord;
  return /^(A[mM]?$|[a-h])/.test(symbol) ? SCORES.ambiguousChord : SCORES.chord;
}

function scoreUnknownSymbol(symbol) {
  if (/^[A-H](#|b?(m|maj|min|dim|aug|sus|add)?[\d(+°Δø/])/.test(symbol)) return SCORES.unknownChord;
  if (/\d/.test(symbol)) return SCORES.neutral;
  return /[aeiou]/i.test(symbol) ? SCORES.word : SCORES.unknownText;
}

function readChords(symbols) {
  const chords = symbols.map(parseChordName);
  if (!chords.every(Boolean)) return null;
  return { chords, score: symbols.reduce((total, symbol) => total + scoreChord(symbol), 0) };
}

/** Reads `symbol` as one chord, or else as several concatenated chords. */
function readJoinedChords(symbol) {
  if (symbol.length > MAX_SYMBOL_LENGTH || !CHORD_START_PATTERN.test(symbol)) return null;
  const splits = CHORD_BOUNDARY_PATTERNS.filter((pattern) => pattern.test(symbol)).map((pattern) =>
    symbol.split(pattern).filter(Boolean),
  );
  return [[symbol], ...splits].map(readChords).find(Boolean);
}

/** Reads one whitespace-free `token` of a song as `{ chords, score, unrecognizedSymbol? }`. */
export function readToken(token) {
  const symbol = trimPunctuation(token);
  if (NOTATION_MARK_PATTERN.test(symbol)) return { chords: [], score: SCORES.neutral };
  const reading = readJoinedChords(symbol);
  if (reading) return reading;
  if (INSTRUCTION_WORD_PATTERN.test(symbol)) return { chords: [], score: SCORES.unknownText };
  return { chords: [], score: scoreUnknownSymbol(symbol), unrecognizedSymbol: symbol };
}
