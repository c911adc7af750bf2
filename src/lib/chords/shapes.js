import {
  HAND_FRET_COUNT,
  MAX_FRET,
  MUTED_FRET,
  OPEN_FRET,
  STRING_COUNT,
} from '../../constants/fretboard.js';
import { PITCH_CLASS_COUNT } from '../../constants/notes.js';
import { TUNINGS } from '../../constants/tunings.js';
import { measureFrets } from './frets.js';

const LAST_STRING_INDEX = STRING_COUNT - 1;
const MUTED_OPTION = { fret: MUTED_FRET, toneMask: 0 };

/** Lists, for each string, the frets that sound a tone of `chordMask`. Outer strings may be muted. */
function listStringOptions(chordMask, tuning) {
  return TUNINGS[tuning].openMidiNotes.map((openMidiNote, stringIndex) => {
    const options = [];
    for (let fret = OPEN_FRET; fret <= MAX_FRET; fret += 1) {
      const toneMask = 1 << ((openMidiNote + fret) % PITCH_CLASS_COUNT);
      if (toneMask & chordMask) options.push({ fret, toneMask });
    }
    if (stringIndex === 0 || stringIndex === LAST_STRING_INDEX) options.push(MUTED_OPTION);
    return options;
  });
}

/** A mute is valid on one string only, and only if that string cannot sound without a stretch. */
function hasValidMute(frets, stringOptions) {
  const mutedIndex = frets.indexOf(MUTED_FRET);
  if (mutedIndex !== frets.lastIndexOf(MUTED_FRET)) return false;
  const unmutedFrets = frets.slice();
  return stringOptions[mutedIndex].every(({ fret }) => {
    unmutedFrets[mutedIndex] = fret;
    return fret === MUTED_FRET || measureFrets(unmutedFrets).fretSpan > HAND_FRET_COUNT;
  });
}

/**
 * Finds every `frets` array that sounds only tones of `chordMask`, has all of `requiredMask` and
 * covers at most `maxFretSpan` frets.
 */
export function findShapes({ chordMask, requiredMask, maxFretSpan }, tuning) {
  const stringOptions = listStringOptions(chordMask, tuning);
  const shapes = [];
  const frets = Array(STRING_COUNT).fill(OPEN_FRET);

  // Index loops keep this hot path free of iterator allocations, which are slow without a JIT.
  function extendShape(stringIndex, soundedMask, minAllowedFret, maxAllowedFret) {
    const options = stringOptions[stringIndex];
    for (let index = 0; index < options.length; index += 1) {
      const { fret, toneMask } = options[index];
      const isFretted = fret > OPEN_FRET;
      if (isFretted && (fret < minAllowedFret || fret > maxAllowedFret)) continue;
      frets[stringIndex] = fret;
      const mask = soundedMask | toneMask;
      if (stringIndex < LAST_STRING_INDEX) {
        extendShape(
          stringIndex + 1,
          mask,
          isFretted ? Math.max(minAllowedFret, fret - maxFretSpan + 1) : minAllowedFret,
          isFretted ? Math.min(maxAllowedFret, fret + maxFretSpan - 1) : maxAllowedFret,
        );
      } else if ((mask & requiredMask) === requiredMask) {
        shapes.push(frets.slice());
      }
    }
  }

  extendShape(0, 0, 1, MAX_FRET);
  return shapes.filter(
    (shape) => !shape.includes(MUTED_FRET) || hasValidMute(shape, stringOptions),
  );
}
