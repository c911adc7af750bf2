import { NOTE_LETTERS, NOTE_NAMES, PITCH_CLASS_COUNT } from '../../constants/notes.js';
import { getChordById, getChordQuality } from './catalog.js';
import { getNotePitchClass, getPitchClass } from './notes.js';

/** Returns the typed `rootName` of a chord reference, or else the root spelled by `accidentals`. */
export function spellRoot({ chordId, rootName }, accidentals) {
  return rootName ?? NOTE_NAMES[accidentals][getChordById(chordId).root];
}

/**
 * Spells the note `scaleSteps` letters and `semitones` above `noteName`. A note that would need a
 * double accidental gets its plain equivalent.
 */
function spellInterval(noteName, { scaleSteps, semitones }) {
  const pitchClass = getPitchClass(getNotePitchClass(noteName) + semitones);
  const letterIndex = (NOTE_LETTERS.indexOf(noteName[0]) + scaleSteps) % NOTE_LETTERS.length;
  const letter = NOTE_LETTERS[letterIndex];
  const semitonesAboveLetter = getPitchClass(pitchClass - getNotePitchClass(letter));
  if (semitonesAboveLetter === 0) return letter;
  if (semitonesAboveLetter === 1) return `${letter}♯`;
  if (semitonesAboveLetter === PITCH_CLASS_COUNT - 1) return `${letter}♭`;
  const isRaised = semitonesAboveLetter < PITCH_CLASS_COUNT / 2;
  return NOTE_NAMES[isRaised ? 'sharp' : 'flat'][pitchClass];
}

/** Returns `{ noteName, degree, pitchClass }` for each chord tone, root first. */
export function spellChordTones(reference, accidentals) {
  const rootName = spellRoot(reference, accidentals);
  return getChordQuality(reference.chordId).degrees.map((degree) => {
    const noteName = spellInterval(rootName, degree);
    return { noteName, degree: degree.label, pitchClass: getNotePitchClass(noteName) };
  });
}
