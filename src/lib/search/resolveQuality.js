import { buildPitchClassMask } from '../chords/pitchClassSets.js';
import { findQualityByMask } from '../chords/qualityMasks.js';

// A bare 7 in a chord name is the minor seventh.
const DEGREE_SEMITONES = { 2: 2, 3: 4, 4: 5, 5: 7, 6: 9, 7: 10, 9: 14, 11: 17, 13: 21 };
const MINOR_THIRD = 3;
const DIMINISHED_FIFTH = 6;
const AUGMENTED_FIFTH = 8;
const DIMINISHED_SEVENTH = 9;
const MAJOR_SEVENTH = 11;
const SHARP_NINTH = 15;

const ACCIDENTAL_SEMITONES = { flat: -1, sharp: 1 };
const MODIFIER_TERMS = ['flat', 'sharp', 'add', 'omit', 'suspended'];
const EXTENSION_DEGREES = ['9', '11', '13'];
const SEVENTH_TERMS = ['7', 'dominant', 'majorSeventh', 'halfDiminished', 'half', 'altered'];

/**
 * Separates `terms` into modified degrees, such as "flat 5", and the plain terms that remain.
 * Returns null if a modifier lacks its degree.
 */
function groupTerms(terms) {
  const plainTerms = new Set();
  const modifiedDegrees = [];
  for (let index = 0; index < terms.length; index += 1) {
    const [term, nextTerm] = [terms[index], terms[index + 1]];
    if (!MODIFIER_TERMS.includes(term)) {
      plainTerms.add(term);
    } else if (term === 'suspended' && nextTerm !== '2' && nextTerm !== '4') {
      modifiedDegrees.push({ modifier: term, degree: '4' });
    } else if (nextTerm in DEGREE_SEMITONES) {
      modifiedDegrees.push({ modifier: term, degree: nextTerm });
      index += 1;
    } else if (term !== 'add' || !(nextTerm in ACCIDENTAL_SEMITONES)) {
      return null;
    }
  }
  return { plainTerms, modifiedDegrees };
}

function hasModifier({ modifiedDegrees }, modifier, degree) {
  return modifiedDegrees.some((entry) => entry.modifier === modifier && entry.degree === degree);
}

function getThird(groups) {
  const { plainTerms, modifiedDegrees } = groups;
  const isPowerChord = plainTerms.has('5') && plainTerms.size === 1;
  const isSuspended =
    plainTerms.has('4') || modifiedDegrees.some(({ modifier }) => modifier === 'suspended');
  if (isPowerChord || isSuspended || hasModifier(groups, 'omit', '3')) return null;
  const isMinor = ['minor', 'diminished', 'halfDiminished'].some((term) => plainTerms.has(term));
  return isMinor ? MINOR_THIRD : DEGREE_SEMITONES[3];
}

function getFifth(groups) {
  const { plainTerms } = groups;
  if (['flat', 'sharp', 'omit'].some((modifier) => hasModifier(groups, modifier, '5'))) return null;
  if (plainTerms.has('diminished') || plainTerms.has('halfDiminished')) return DIMINISHED_FIFTH;
  if (plainTerms.has('augmented') || plainTerms.has('altered')) return AUGMENTED_FIFTH;
  return DEGREE_SEMITONES[5];
}

function getSeventh({ plainTerms }) {
  const isImplied =
    !plainTerms.has('6') && EXTENSION_DEGREES.some((degree) => plainTerms.has(degree));
  if (!isImplied && !SEVENTH_TERMS.some((term) => plainTerms.has(term))) return null;
  if (plainTerms.has('major') || plainTerms.has('majorSeventh')) return MAJOR_SEVENTH;
  if (plainTerms.has('diminished') && !plainTerms.has('half')) return DIMINISHED_SEVENTH;
  return DEGREE_SEMITONES[7];
}

function listAddedIntervals({ plainTerms, modifiedDegrees }) {
  return [
    ...['2', '4', '6', ...EXTENSION_DEGREES]
      .filter((degree) => plainTerms.has(degree))
      .map((degree) => DEGREE_SEMITONES[degree]),
    ...modifiedDegrees
      .filter(({ modifier }) => modifier !== 'omit')
      .map(
        ({ modifier, degree }) => DEGREE_SEMITONES[degree] + (ACCIDENTAL_SEMITONES[modifier] ?? 0),
      ),
    ...(plainTerms.has('altered') ? [SHARP_NINTH] : []),
  ];
}

function isMalformed(groups) {
  const { plainTerms } = groups;
  return (
    plainTerms.has('3') ||
    hasModifier(groups, 'flat', '7') ||
    (plainTerms.has('half') && !plainTerms.has('diminished')) ||
    (plainTerms.has('minor') && plainTerms.has('diminished')) ||
    (plainTerms.has('minor') && plainTerms.has('major') && getSeventh(groups) === null)
  );
}

/** Returns the quality that `terms` describe, in whatever order they come, or undefined. */
export function resolveQuality(terms) {
  const groups = groupTerms(terms);
  if (!groups || isMalformed(groups)) return undefined;
  const intervals = [
    0,
    getThird(groups),
    getFifth(groups),
    getSeventh(groups),
    ...listAddedIntervals(groups),
  ];
  return findQualityByMask(buildPitchClassMask(intervals.filter((interval) => interval !== null)));
}
