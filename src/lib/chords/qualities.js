import { MAJOR_SCALE_SEMITONES, PITCH_CLASS_COUNT } from '../../constants/notes.js';
import { COMMON_QUALITY_COUNT, QUALITY_ROWS } from '../../constants/qualities.js';
import { ACCIDENTAL_OFFSETS } from './notes.js';

/** Parses a degree such as "♭7" or "(9)". `scaleSteps` counts letters above the root. */
function parseDegree(degreeText) {
  const [label, accidental, degreeNumber] = /([♭♯]*)(\d+)/.exec(degreeText);
  const scaleSteps = Number(degreeNumber) - 1;
  const octaveCount = Math.floor(scaleSteps / MAJOR_SCALE_SEMITONES.length);
  const semitones =
    octaveCount * PITCH_CLASS_COUNT +
    MAJOR_SCALE_SEMITONES[scaleSteps % MAJOR_SCALE_SEMITONES.length] +
    ACCIDENTAL_OFFSETS[accidental];
  return { label, scaleSteps, semitones, isOptional: degreeText.startsWith('(') };
}

function createQuality([id, suffix, degreesText, family, fullName, aliases], rank) {
  const degrees = degreesText.split(' ').map(parseDegree);
  return {
    id,
    suffix,
    family,
    fullName,
    aliases,
    rank,
    isCommon: rank < COMMON_QUALITY_COUNT,
    degrees,
    intervals: degrees.map((degree) => degree.semitones),
    optionalIntervals: degrees
      .filter((degree) => degree.isOptional)
      .map((degree) => degree.semitones),
  };
}

/** All qualities in rank order. `intervals` are semitones above the root, so a ninth is 14. */
export const QUALITIES = QUALITY_ROWS.map(createQuality);

const qualitiesById = new Map(QUALITIES.map((quality) => [quality.id, quality]));

export function getQualityById(qualityId) {
  return qualitiesById.get(qualityId);
}
