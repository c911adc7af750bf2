import { PITCH_CLASS_COUNT } from '../../constants/notes.js';
import { DEFAULT_TEMPO_BPM } from '../../constants/playback.js';
import { pickChordFields } from '../chords/references.js';
import { transposeChords } from './transposeChords.js';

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

/** Appends `references`. One that names exact `frets` counts as the player's choice of voicing. */
export function appendChords(progression, references) {
  const chords = references.map((reference) => ({
    ...pickChordFields(reference),
    frets: reference.frets,
  }));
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
