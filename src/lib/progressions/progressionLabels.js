import { formatChordName } from '../chords/chordNames.js';
import { getCapoFret } from './easiestKey.js';

const PREVIEW_CHORD_COUNT = 6;

export function formatChordCount(chords) {
  return chords.length === 1 ? '1 chord' : `${chords.length} chords`;
}

export function formatChordList(chords, accidentals) {
  return chords.map((chord) => formatChordName(chord, accidentals)).join(' · ');
}

/** Formats the first few of `chords`, with an ellipsis if there are more. */
export function formatChordPreview(chords, accidentals) {
  const preview = formatChordList(chords.slice(0, PREVIEW_CHORD_COUNT), accidentals);
  return chords.length > PREVIEW_CHORD_COUNT ? `${preview} …` : preview;
}

/** Returns the title of a progression, or its first chords if it has none. */
export function formatProgressionTitle({ title, chords }, accidentals) {
  return title.trim() || formatChordPreview(chords, accidentals) || 'Untitled progression';
}

/** Formats the capo advice for a transposition by `semitones`, or returns null if there is none. */
export function formatCapoAdvice(semitones) {
  const capoFret = getCapoFret(semitones);
  return capoFret && `Capo ${capoFret} for the original pitch`;
}

/** Formats `semitones` with its sign: "+2", "0", "−3". */
export function formatSemitones(semitones) {
  return semitones > 0 ? `+${semitones}` : String(semitones).replace('-', '−');
}
