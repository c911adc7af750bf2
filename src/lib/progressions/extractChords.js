import uniqBy from 'lodash/uniqBy.js';

import {
  MAX_PROGRESSION_CHORD_COUNT,
  MAX_SONG_LENGTH,
  MAX_TITLE_LENGTH,
} from '../../constants/progressions.js';
import { getChordKey } from '../chords/references.js';
import { readSongSymbols } from './readSongSymbols.js';

function createErrorResult(error) {
  return { chords: [], unrecognizedSymbols: [], error };
}

/** Returns the message that refuses a progression of `chordCount` chords, or null if it fits. */
export function getChordCountError(chordCount) {
  return chordCount > MAX_PROGRESSION_CHORD_COUNT
    ? `That makes ${chordCount} chords. A progression holds up to ${MAX_PROGRESSION_CHORD_COUNT}.`
    : null;
}

/**
 * Extracts the distinct chords of a song in order of first use. Oversized input gives no chords
 * and an `error` message for the user.
 */
export function extractChords(text) {
  if (text.length > MAX_SONG_LENGTH) {
    const limit = MAX_SONG_LENGTH.toLocaleString('en-US');
    return createErrorResult(
      `This text is longer than ${limit} characters. Paste one song at a time.`,
    );
  }
  const { chords, unrecognizedSymbols } = readSongSymbols(text);
  const distinctChords = uniqBy(chords, getChordKey);
  const error = getChordCountError(distinctChords.length);
  return error ? createErrorResult(error) : { chords: distinctChords, unrecognizedSymbols };
}

/** Returns the text of a ChordPro title directive, or an empty string. */
export function extractTitle(text) {
  const [, title = ''] = /\{(?:title|t)[: ]([^{}\n]*)\}/i.exec(text) ?? [];
  return title.trim().slice(0, MAX_TITLE_LENGTH);
}
