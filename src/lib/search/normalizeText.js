import { LOOKALIKE_CHARACTERS } from '../../constants/chordVocabulary.js';

const REPLACEMENTS = new Map(
  Object.entries(LOOKALIKE_CHARACTERS).flatMap(([replacement, lookalikes]) =>
    [...lookalikes].map((lookalike) => [lookalike, replacement]),
  ),
);

const LOOKALIKE_PATTERN = new RegExp(`[${[...REPLACEMENTS.keys()].join('')}]`, 'g');

/** Replaces look-alike, full-width and superscript characters and special spaces in `text`. */
export function normalizeText(text) {
  // Look-alikes go first because NFKC splits "˚" into a space and a combining ring.
  return text
    .replace(LOOKALIKE_PATTERN, (lookalike) => REPLACEMENTS.get(lookalike))
    .normalize('NFKC');
}
