import { PITCH_CLASS_COUNT } from '../../constants/notes.js';

// A pitch-class set is a 12-bit mask in which bit n stands for pitch class n.

const MIN_ROOTLESS_TONE_COUNT = 4;

/** Builds the mask of `notes`, given as MIDI notes or intervals, raised by `semitones`. */
export function buildPitchClassMask(notes, semitones = 0) {
  return notes.reduce((mask, note) => mask | (1 << ((note + semitones) % PITCH_CLASS_COUNT)), 0);
}

export function isSubset(mask, supersetMask) {
  return (mask & supersetMask) === mask;
}

/**
 * Returns the tones that a voicing of `quality` on `root` may sound (`chordMask`) and must sound
 * (`requiredMask`). A chord of four or more tones may omit its root (`rootMask`).
 */
export function getToneMasks(quality, root) {
  const chordMask = buildPitchClassMask(quality.intervals, root);
  const rootMask = 1 << root;
  const omittableMask =
    buildPitchClassMask(quality.optionalIntervals, root) |
    (quality.intervals.length >= MIN_ROOTLESS_TONE_COUNT ? rootMask : 0);
  return { chordMask, rootMask, requiredMask: chordMask & ~omittableMask };
}
