export const PITCH_CLASS_COUNT = 12;

/** Note names by accidentals setting, indexed by pitch class. */
export const NOTE_NAMES = {
  sharp: ['C', 'C♯', 'D', 'D♯', 'E', 'F', 'F♯', 'G', 'G♯', 'A', 'A♯', 'B'],
  flat: ['C', 'D♭', 'D', 'E♭', 'E', 'F', 'G♭', 'G', 'A♭', 'A', 'B♭', 'B'],
};

export const NOTE_LETTERS = ['C', 'D', 'E', 'F', 'G', 'A', 'B'];

/** Semitones above the tonic for each major-scale step, and so the pitch class of each letter. */
export const MAJOR_SCALE_SEMITONES = [0, 2, 4, 5, 7, 9, 11];
