import groupBy from 'lodash/groupBy.js';

import { TERM_SPELLINGS } from '../../constants/chordVocabulary.js';

// Longest first, so that "minor" is not read as "min" and a remainder.
const SPELLINGS = Object.entries(TERM_SPELLINGS)
  .flatMap(([term, spellings]) => spellings.map((spelling) => ({ term, spelling })))
  .sort((first, second) => second.spelling.length - first.spelling.length);

const MAX_SPELLING_LENGTH = SPELLINGS[0].spelling.length;

const SPELLINGS_BY_FIRST_CHARACTER = groupBy(SPELLINGS, ({ spelling }) => spelling[0]);

const ALTERABLE_DEGREES = ['4', '5', '9', '11', '13'];

/** Rewrites "7(5-)", "7dim5" and "7aug9" with the sign before the degree. */
function standardizeAlterations(text) {
  return text
    .replace(/(\d[ (/,]*)(5|9|11|13)([+-])(?!\d)/g, '$1$3$2')
    .replace(/(\d[ (]?)dim(?=[59])/i, '$1b')
    .replace(/(\d[ (]?)aug(?=[59]|11)/i, '$1#');
}

function findSpellingAt(lowerCaseText, offset) {
  // "madd9" is "m" and "add9", although "ma" is the longer match.
  if (lowerCaseText.startsWith('madd', offset)) return { term: 'minor', spelling: 'm' };
  return SPELLINGS_BY_FIRST_CHARACTER[lowerCaseText[offset]]?.find(({ spelling }) =>
    lowerCaseText.startsWith(spelling, offset),
  );
}

/** "+" and "-" alter the degree after them, except in front, where they name the triad. */
function resolveSign(term, index, terms) {
  if (term !== 'plus' && term !== 'minus') return term;
  const nextTerm = terms[index + 1];
  const isAccidental = index === 0 ? nextTerm === '5' : ALTERABLE_DEGREES.includes(nextTerm);
  if (term === 'plus') return isAccidental ? 'sharp' : 'augmented';
  return isAccidental || index > 0 ? 'flat' : 'minor';
}

/**
 * Splits normalized `text` into keys of TERM_SPELLINGS: "mi7(-5)" gives
 * ["minor", "7", "flat", "5"]. Returns null if any part is unknown or a term is doubled.
 */
export function tokenizeQuality(text) {
  const qualityText = standardizeAlterations(text);
  // After a space, a capital B starts another chord, as in "E7 B9".
  if (qualityText.includes(' B')) return null;
  const lowerCaseText = qualityText.toLowerCase();
  const terms = [];
  let offset = 0;
  while (offset < lowerCaseText.length) {
    const match = findSpellingAt(lowerCaseText, offset);
    if (!match) return null;
    const term = match.spelling === 'm' && qualityText[offset] === 'M' ? 'major' : match.term;
    if (term === terms.at(-1)) return null;
    if (term !== 'separator') terms.push(term);
    offset += match.spelling.length;
  }
  return terms.map(resolveSign);
}

/** Lists the terms of each way to finish the last word of `qualityText`: "7 sh" gives "7 sharp". */
export function listTermCompletions(qualityText) {
  const completions = [];
  const firstOffset = Math.max(0, qualityText.length - MAX_SPELLING_LENGTH);
  for (let offset = firstOffset; offset < qualityText.length; offset += 1) {
    const prefix = qualityText.slice(offset).toLowerCase();
    for (const { spelling } of SPELLINGS_BY_FIRST_CHARACTER[prefix[0]] ?? []) {
      if (spelling === prefix || !spelling.startsWith(prefix)) continue;
      completions.push(tokenizeQuality(qualityText.slice(0, offset) + spelling));
    }
  }
  return completions.filter(Boolean);
}
