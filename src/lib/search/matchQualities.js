import { convertAccidentalsToAscii } from '../chords/notes.js';
import { QUALITIES } from '../chords/qualities.js';
import { listTermCompletions, tokenizeQuality } from './qualityTerms.js';
import { resolveQuality } from './resolveQuality.js';

const SUFFIX_TERMS = QUALITIES.map((quality) =>
  tokenizeQuality(convertAccidentalsToAscii(quality.suffix)),
);

function filterBySuffixTerms(isMatch) {
  return QUALITIES.filter((quality) => isMatch(SUFFIX_TERMS[quality.rank]));
}

/** The quality that `terms` name exactly, and then those whose suffix starts with `terms`. */
function matchLeadingTerms(terms) {
  const prefixMatches = filterBySuffixTerms((suffixTerms) =>
    terms.every((term, index) => suffixTerms[index] === term),
  );
  return [resolveQuality(terms), ...prefixMatches].filter(Boolean);
}

function matchTermsInAnyOrder(terms) {
  return filterBySuffixTerms((suffixTerms) => terms.every((term) => suffixTerms.includes(term)));
}

/** The qualities whose suffix starts with `qualityText`, and then those with such an alias. */
function matchLeadingText(qualityText) {
  const prefix = qualityText.trim().replaceAll('#', '♯').replaceAll('b', '♭');
  return [
    ...QUALITIES.filter(({ suffix }) => suffix.startsWith(prefix)),
    ...QUALITIES.filter(({ aliases }) => aliases.some((alias) => alias.startsWith(prefix))),
  ];
}

function resolveLongestPrefix(terms) {
  return resolveQuality(terms) ?? resolveLongestPrefix(terms.slice(0, -1));
}

/** Ranks the qualities that the complete or partly typed `qualityText` may stand for. */
export function matchQualities(qualityText) {
  const terms = tokenizeQuality(qualityText);
  const matches = [
    ...(terms ? matchLeadingTerms(terms) : []),
    ...matchLeadingText(qualityText),
    ...(terms ? matchTermsInAnyOrder(terms) : []),
  ];
  if (matches.length === 0)
    matches.push(...listTermCompletions(qualityText).flatMap(matchLeadingTerms));
  return [...new Set(matches)];
}

/**
 * Returns the quality named by the longest leading part of `qualityText`, for a name that is
 * unfinished ("m7add") or outside the catalog ("m11b5"). Unknown words give undefined.
 */
export function findClosestQuality(qualityText) {
  const terms = tokenizeQuality(qualityText) ?? listTermCompletions(qualityText)[0];
  return terms && resolveLongestPrefix(terms);
}
