import { PITCH_CLASS_COUNT } from '../../constants/notes.js';
import { DEFAULT_TEMPO_BPM } from '../../constants/playback.js';
import { formatChordName } from '../chords/chordNames.js';
import { pickChordFields } from '../chords/references.js';
import { transposeChords } from './transposeChords.js';

const DEFAULT_TITLE_CHORD_COUNT = 4;

export function createProgression(chords, title = '') {
  return {
    id: `${Date.now().toString(36)}-${Math.random().toString(36).slice(2)}`,
    title,
    chords: chords.map(pickChordFields),
    tempoBpm: DEFAULT_TEMPO_BPM,
    transposition: 0,
    hasSmoothChanges: false,
  };
}

export function formatChordList(chords, accidentals) {
  return chords.map((chord) => formatChordName(chord, accidentals)).join(' ');
}

/** Returns the title of `progression`, or its first chords if it has none. */
export function formatProgressionTitle({ title, chords }, accidentals) {
  return (
    title.trim() ||
    formatChordList(chords.slice(0, DEFAULT_TITLE_CHORD_COUNT), accidentals) ||
    'Progression'
  );
}

export function appendChords(progression, chords) {
  return { ...progression, chords: [...progression.chords, ...chords] };
}

export function removeChord(progression, chordIndex) {
  return { ...progression, chords: progression.chords.filter((_, index) => index !== chordIndex) };
}

export function moveChord(progression, fromIndex, toIndex) {
  const { chords } = removeChord(progression, fromIndex);
  chords.splice(toIndex, 0, progression.chords[fromIndex]);
  return { ...progression, chords };
}

/** Sets the player's choice of voicing for one chord. Undefined `frets` clears it. */
export function setChordFrets(progression, chordIndex, frets) {
  const chords = progression.chords.map((chord, index) =>
    index === chordIndex ? { ...chord, frets } : chord,
  );
  return { ...progression, chords };
}

export function transposeProgression(progression, semitones) {
  return {
    ...progression,
    chords: transposeChords(progression.chords, semitones),
    transposition: (progression.transposition + semitones) % PITCH_CLASS_COUNT,
  };
}
