import { MAJOR_SCALE_SEMITONES, NOTE_LETTERS, PITCH_CLASS_COUNT } from '../../constants/notes.js';

export const NOTE_NAME_PATTERN = /^[A-G][♭♯]?$/;

export const ACCIDENTAL_OFFSETS = { '♭♭': -2, '♭': -1, '': 0, '♯': 1 };

/** Reduces a MIDI note or a signed semitone count to 0–11. */
export function getPitchClass(semitones) {
  return ((semitones % PITCH_CLASS_COUNT) + PITCH_CLASS_COUNT) % PITCH_CLASS_COUNT;
}

/** Returns the pitch class of a `noteName` that matches NOTE_NAME_PATTERN. */
export function getNotePitchClass(noteName) {
  const letterPitchClass = MAJOR_SCALE_SEMITONES[NOTE_LETTERS.indexOf(noteName[0])];
  return getPitchClass(letterPitchClass + ACCIDENTAL_OFFSETS[noteName.slice(1)]);
}

/** Replaces "♯" and "♭" in `text` with "#" and "b". */
export function convertAccidentalsToAscii(text) {
  return text.replaceAll('♯', '#').replaceAll('♭', 'b');
}

/** Writes the accidentals in `text` as words: "B♭" gives "B flat" and "♯9" gives "sharp 9". */
export function convertAccidentalsToWords(text) {
  return text.replaceAll('♯', ' sharp ').replaceAll('♭', ' flat ').replaceAll('  ', ' ').trim();
}
