import { MUTED_FRET } from '../../constants/fretboard.js';
import { TUNINGS } from '../../constants/tunings.js';
import { formatFrets } from './frets.js';
import { getPitchClass } from './notes.js';

export const STRETCH_LABEL = 'Stretch';
export const ROOTLESS_LABEL = 'No root';

export function listVoicingLabels({ isStretch, isRootless }) {
  return [isStretch && STRETCH_LABEL, isRootless && ROOTLESS_LABEL].filter(Boolean);
}

/** Formats "Position 2 of 9", or "Voicing 2-0-2-0" for a voicing outside the pager. */
export function formatPositionLabel(position, positionCount) {
  return position.index === null
    ? `Voicing ${formatFrets(position.frets)}`
    : `Position ${position.index} of ${positionCount}`;
}

/** Formats "High G (G C E A)". */
export function formatTuningLabel(tuning) {
  const { name, stringNames } = TUNINGS[tuning];
  return `${name} (${stringNames.join(' ')})`;
}

/** Names the note on each string as `chordTones` spell it. A muted string gets an empty name. */
export function spellStringNotes(frets, chordTones, tuning) {
  return frets.map((fret, stringIndex) => {
    if (fret === MUTED_FRET) return '';
    const pitchClass = getPitchClass(TUNINGS[tuning].openMidiNotes[stringIndex] + fret);
    return chordTones.find((tone) => tone.pitchClass === pitchClass).noteName;
  });
}
