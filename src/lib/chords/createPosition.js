import { HAND_FRET_COUNT, MUTED_FRET } from '../../constants/fretboard.js';
import { PITCH_CLASS_COUNT } from '../../constants/notes.js';
import { TUNINGS } from '../../constants/tunings.js';
import { assignFingers } from './fingering.js';
import { measureFrets } from './frets.js';

/** Lists the MIDI notes that `frets` sounds, string 4 first, without the muted strings. */
export function getMidiNotes(frets, tuning) {
  const { openMidiNotes } = TUNINGS[tuning];
  const midiNotes = [];
  for (let stringIndex = 0; stringIndex < frets.length; stringIndex += 1) {
    if (frets[stringIndex] !== MUTED_FRET)
      midiNotes.push(openMidiNotes[stringIndex] + frets[stringIndex]);
  }
  return midiNotes;
}

/** Creates the Position of playable `frets`. Its `index` is null until a list numbers it. */
export function createPosition(chord, frets, tuning) {
  const { lowestFret, highestFret, fretSpan } = measureFrets(frets);
  const { fingers, barre } = assignFingers(frets);
  const midiNotes = getMidiNotes(frets, tuning);
  return {
    chordId: chord.id,
    index: null,
    frets,
    fingers,
    barre,
    baseFret: highestFret <= HAND_FRET_COUNT ? 1 : lowestFret,
    midiNotes,
    isStretch: fretSpan > HAND_FRET_COUNT,
    isRootless: !midiNotes.some((midiNote) => midiNote % PITCH_CLASS_COUNT === chord.root),
  };
}
