import uniqBy from 'lodash/uniqBy.js';

import { NOTE_NAMES } from '../../constants/notes.js';
import { getChordById, getChordQuality } from '../chords/catalog.js';
import {
  formatChordName,
  formatChordNotes,
  formatFullName,
  formatSpokenName,
} from '../chords/chordNames.js';
import { convertAccidentalsToAscii, convertAccidentalsToWords } from '../chords/notes.js';
import { getChordKey } from '../chords/references.js';
import { buildChordUrl } from '../links/chordLinks.js';

// Spotlight ranks an app's items by a hint from 0 to 100, highest first.
const MAX_RANKING_HINT = 100;

// prettier-ignore
const MOST_COMMON_CHORD_IDS = [
  'C_maj', 'G_maj', 'A_m', 'F_maj', 'D_maj', 'E_m', 'G_7', 'D_m', 'A_maj', 'C_7', 'D_7', 'A_7', 'E_7',
  'A#_maj', 'B_m',
];

function listKeywords(chordId) {
  const { displayName, aliases, root } = getChordById(chordId);
  const namesInWords = Object.keys(NOTE_NAMES).flatMap((accidentals) => [
    convertAccidentalsToWords(NOTE_NAMES[accidentals][root]),
    convertAccidentalsToWords(formatFullName({ chordId }, accidentals)),
    formatSpokenName({ chordId }, accidentals),
  ]);
  const symbols = [displayName, ...aliases].map(convertAccidentalsToAscii);
  return [...new Set([...symbols, ...namesInWords, 'ukulele', 'chord'])];
}

/** Builds the system search entry of one chord. */
export function buildIndexEntry(chordId, accidentals) {
  return {
    url: buildChordUrl({ chordId }),
    title: formatChordName({ chordId }, accidentals),
    notes: formatChordNotes({ chordId }, accidentals),
    keywords: listKeywords(chordId),
    rankingHint: MAX_RANKING_HINT - getChordQuality(chordId).rank,
  };
}

/** Builds launcher shortcuts for `recents` and then for the most common chords. */
export function buildShortcuts(recents, accidentals) {
  const references = [...recents, ...MOST_COMMON_CHORD_IDS.map((chordId) => ({ chordId }))];
  return uniqBy(references, getChordKey).map((reference) => ({
    id: getChordKey(reference),
    url: buildChordUrl(reference),
    title: formatChordName(reference, accidentals),
    notes: formatChordNotes(reference, accidentals),
  }));
}
