import { buildChordId, getChordById } from '../chords/catalog.js';
import { formatFrets, parseFret } from '../chords/frets.js';
import {
  convertAccidentalsToAscii,
  getNotePitchClass,
  NOTE_NAME_PATTERN,
} from '../chords/notes.js';

export const LINK_PREFIX = 'chords://';

const CHORD_PATH_PATTERN = /^\/?chord\/([^/_]+)_([^/]+)\/?$/;
const FRETS_PATTERN = /^(x|\d{1,2})(-(x|\d{1,2})){3}$/;

/** Builds the deep link of a chord reference: "chords://chord/C%23_m7?pos=2". */
export function buildChordUrl({ chordId, positionIndex, rootName, bassName, frets }) {
  const parameters = {
    pos: positionIndex,
    root: rootName && convertAccidentalsToAscii(rootName),
    bass: bassName && convertAccidentalsToAscii(bassName),
    frets: frets && formatFrets(frets),
  };
  const query = Object.entries(parameters)
    .filter(([, value]) => value)
    .map(([name, value]) => `${name}=${encodeURIComponent(value)}`)
    .join('&');
  const url = `${LINK_PREFIX}chord/${encodeURIComponent(chordId)}`;
  return query ? `${url}?${query}` : url;
}

function parseNoteName(text) {
  const noteName = text?.replace(/#|%23/, '♯').replace('b', '♭');
  return NOTE_NAME_PATTERN.test(noteName) ? noteName : undefined;
}

function parsePositionIndex(text) {
  if (text === null) return undefined;
  return /^[1-9]\d*$/.test(text) ? Number(text) : 1;
}

/**
 * Parses the part of a deep link after LINK_PREFIX into a chord reference. Returns null when `path`
 * names no chord. An invalid query parameter is ignored.
 */
export function parseChordPath(path) {
  // The URL class would read the "#" of an unencoded "C#_m7" as the start of a fragment.
  const [pathname, query] = path.split('?');
  const [, rootText, qualityId] = CHORD_PATH_PATTERN.exec(pathname) ?? [];
  const idRootName = parseNoteName(rootText);
  const chord = idRootName && getChordById(buildChordId(getNotePitchClass(idRootName), qualityId));
  if (!chord) return null;

  const parameters = new URLSearchParams(query);
  const rootName = parseNoteName(parameters.get('root'));
  const fretsText = parameters.get('frets');
  return {
    chordId: chord.id,
    positionIndex: parsePositionIndex(parameters.get('pos')),
    rootName: rootName && getNotePitchClass(rootName) === chord.root ? rootName : undefined,
    bassName: parseNoteName(parameters.get('bass')),
    frets: FRETS_PATTERN.test(fretsText) ? fretsText.split('-').map(parseFret) : undefined,
  };
}
