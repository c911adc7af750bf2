import { getNotePitchClass } from './notes.js';

// A chord reference is `{ chordId, rootName?, bassName?, positionIndex?, frets? }`. `rootName` is the
// root as the user spelled it, `bassName` the bass of a slash chord, and the last two pick a voicing.

/** Reduces a reference to the fields that name the chord. */
export function pickChordFields({ chordId, rootName, bassName }) {
  return { chordId, rootName, bassName };
}

/** Returns a key that is equal for every spelling and voicing of one chord and bass. */
export function getChordKey({ chordId, bassName }) {
  return bassName ? `${chordId}/${getNotePitchClass(bassName)}` : chordId;
}
