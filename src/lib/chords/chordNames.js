import { getChordQuality } from './catalog.js';
import { convertAccidentalsToWords } from './notes.js';
import { spellChordTones, spellRoot } from './spelling.js';

// Players say "G seven" for the chord that is written "G dominant seventh".
const SPOKEN_WORDS = new Map([
  ['dominant', ''],
  ['added', 'add'],
  ['second', 'two'],
  ['fourth', 'four'],
  ['fifth', 'five'],
  ['sixth', 'six'],
  ['seventh', 'seven'],
  ['ninth', 'nine'],
  ['eleventh', 'eleven'],
  ['thirteenth', 'thirteen'],
]);

/** Formats the symbol of a chord reference: "B♭m7", "C/G". */
export function formatChordName(reference, accidentals) {
  const name = spellRoot(reference, accidentals) + getChordQuality(reference.chordId).suffix;
  return reference.bassName ? `${name}/${reference.bassName}` : name;
}

/** Formats the written name of a chord reference: "B♭ minor seventh", "C major over G". */
export function formatFullName(reference, accidentals) {
  const name = `${spellRoot(reference, accidentals)} ${getChordQuality(reference.chordId).fullName}`;
  return reference.bassName ? `${name} over ${reference.bassName}` : name;
}

/** Formats the screen reader name of a chord reference: "B flat minor seven". */
export function formatSpokenName(reference, accidentals) {
  return formatFullName(reference, accidentals)
    .split(' ')
    .map((word) => SPOKEN_WORDS.get(word) ?? convertAccidentalsToWords(word))
    .filter(Boolean)
    .join(' ');
}

/** Formats the chord tones of a chord reference: "A C E G". */
export function formatChordNotes(reference, accidentals) {
  return spellChordTones(reference, accidentals)
    .map((tone) => tone.noteName)
    .join(' ');
}
