import { NOTE_NAMES } from '../../constants/notes.js';
import { buildChordId } from '../chords/catalog.js';
import { formatChordName } from '../chords/chordNames.js';
import { COVERAGE } from '../chords/coverage.js';
import { NO_BASS_VOICING_LABEL, resolveChord } from '../chords/resolveChord.js';
import { spellChordTones } from '../chords/spelling.js';
import { matchNotes } from './matchNotes.js';
import { findClosestQuality, matchQualities } from './matchQualities.js';
import { createReference, parseChordName, splitChordName } from './parseChordName.js';

function listNoteNames(reference) {
  return spellChordTones(reference).map((tone) => tone.noteName);
}

function matchSlashChord(reference, tuning) {
  const plainReference = { ...reference, bassName: undefined };
  if (!resolveChord(reference, tuning).isBassMissing) return [reference, plainReference];
  return [
    { ...reference, displayName: formatChordName(plainReference), label: NO_BASS_VOICING_LABEL },
    ...matchNotes([...listNoteNames(reference), reference.bassName]),
  ];
}

/** Lists references for `text` read as a root and a complete or partly typed quality. */
export function matchName(text, tuning) {
  const exactReference = parseChordName(text);
  if (exactReference?.bassName) return matchSlashChord(exactReference, tuning);

  const parts = splitChordName(text);
  if (!parts) return [];
  const nameMatches = matchQualities(parts.qualityText).map((quality) =>
    createReference(parts.rootName, quality),
  );
  if (!exactReference) return nameMatches;

  const synonyms = matchNotes(listNoteNames(exactReference), COVERAGE.complete);
  return [...nameMatches, ...synonyms.map((reference) => ({ ...reference, label: 'Same notes' }))];
}

/** Lists the one chord nearest to a name that is well formed but matches no quality. */
export function matchClosestName(text) {
  const parts = splitChordName(text);
  const quality = parts && findClosestQuality(parts.qualityText);
  return quality ? [{ ...createReference(parts.rootName, quality), label: 'Closest match' }] : [];
}

/** Lists references for `text` read as a quality without a root: each match on all 12 roots. */
export function matchQualityOnAllRoots(text) {
  // Punctuation alone tokenizes to no terms, which would name the major triad.
  if (/^[ ,./_()[\]]*$/.test(text)) return [];
  return matchQualities(text).flatMap((quality) =>
    NOTE_NAMES.sharp.map((_, root) => ({ chordId: buildChordId(root, quality.id) })),
  );
}
