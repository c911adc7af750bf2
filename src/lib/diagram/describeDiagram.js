import { MUTED_FRET, OPEN_FRET } from '../../constants/fretboard.js';
import { TUNINGS } from '../../constants/tunings.js';
import { convertAccidentalsToWords } from '../chords/notes.js';

const FINGER_NAMES = { 1: 'index', 2: 'middle', 3: 'ring', 4: 'little' };

/** Describes a position for a screen reader: "G open, C open, E open, A fret 3, ring finger". */
export function describeDiagram({ frets, fingers }, tuning) {
  return frets
    .map((fret, stringIndex) => {
      const stringName = convertAccidentalsToWords(TUNINGS[tuning].stringNames[stringIndex]);
      if (fret === MUTED_FRET) return `${stringName} muted`;
      if (fret === OPEN_FRET) return `${stringName} open`;
      return `${stringName} fret ${fret}, ${FINGER_NAMES[fingers[stringIndex]]} finger`;
    })
    .join(', ');
}
