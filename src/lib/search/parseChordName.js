import { buildChordId } from '../chords/catalog.js';
import { getNotePitchClass } from '../chords/notes.js';
import { tokenizeQuality } from './qualityTerms.js';
import { resolveQuality } from './resolveQuality.js';

// Every function here expects text that normalizeText has processed.

// "sh", "fl" and so on count only at the end, where the word is still being typed.
const SHARP_PATTERN = /^[ -]?(#|sharp|sh(ar?)?$)/i;
const FLAT_WORD_PATTERN = /^[ -]?(flat|fla?$)/i;
// After a space, a capital B is another note.
const FLAT_LETTER_PATTERN = /^( ?b|B)/;
const BASS_PATTERN = /^(.*)(?:\/|\\| over )(.+)$/i;
// The hyphen of "C-major" or "minor-seventh" joins words and is no minus sign.
const WORD_HYPHEN_PATTERN = /-(?=[a-z]{3})(?!maj\d|add)/gi;

/** Splits `text` into the `noteName` that it starts with and the `remainder`, or returns null. */
function splitLeadingNote(text) {
  if (!/^[a-h]/i.test(text)) return null;
  // H is the German name of B.
  const letter = text[0].toUpperCase().replace('H', 'B');
  const afterLetter = text.slice(1);
  const sharpMatch = SHARP_PATTERN.exec(afterLetter);
  const match =
    sharpMatch ?? FLAT_WORD_PATTERN.exec(afterLetter) ?? FLAT_LETTER_PATTERN.exec(afterLetter);
  if (!match) return { noteName: letter, remainder: afterLetter };
  return {
    noteName: letter + (sharpMatch ? '♯' : '♭'),
    remainder: afterLetter.slice(match[0].length),
  };
}

/** Returns the note name that the whole of `text` spells ("f sharp" gives "F♯"), or undefined. */
export function parseNoteName(text) {
  const note = splitLeadingNote(text.trim());
  return note?.remainder === '' ? note.noteName : undefined;
}

/** Splits `text` into `{ rootName, qualityText, bassName? }`, or returns null if it has no root. */
export function splitChordName(text) {
  const root = splitLeadingNote(text);
  if (!root) return null;
  const [, textBeforeBass, bassText = ''] = BASS_PATTERN.exec(root.remainder) ?? [];
  const bassName = parseNoteName(bassText);
  const qualityText = (bassName ? textBeforeBass : root.remainder).replace(
    WORD_HYPHEN_PATTERN,
    ' ',
  );
  return { rootName: root.noteName, qualityText, bassName };
}

export function parseQuality(qualityText) {
  const terms = tokenizeQuality(qualityText);
  return terms ? resolveQuality(terms) : undefined;
}

export function createReference(rootName, quality, bassName) {
  return { chordId: buildChordId(getNotePitchClass(rootName), quality.id), rootName, bassName };
}

/** Parses a complete chord name into a chord reference, or returns null. */
export function parseChordName(text) {
  const parts = splitChordName(text);
  const quality = parts && parseQuality(parts.qualityText);
  return quality ? createReference(parts.rootName, quality, parts.bassName) : null;
}
