import minBy from 'lodash/minBy.js';
import sumBy from 'lodash/sumBy.js';

import { NOTE_NAMES } from '../../constants/notes.js';
import { buildChordId, getChordById, getChordQuality } from '../chords/catalog.js';
import { ACCIDENTAL_OFFSETS, getNotePitchClass, getPitchClass } from '../chords/notes.js';
import { spellChordTones } from '../chords/spelling.js';

// Spelling works on the line of fifths, where C is 0, G is 1 and F is -1. The value of a note is
// the number of sharps in its major key.
const LETTERS_BY_FIFTHS = 'FCGDAEB';
const KEY_SIGNATURES = [0, 1, -1, 2, -2, 3, -3, 4, -4, 5, -5, 6, -6];

// The fifths from the tonic of a major key to the typical root of each family, and to its middle note.
const FAMILY_OFFSETS = { minor: 3, diminished: 5 };
const BASS_OFFSET = 2;

function countFifths(noteName) {
  return LETTERS_BY_FIFTHS.indexOf(noteName[0]) - 1 + 7 * ACCIDENTAL_OFFSETS[noteName.slice(1)];
}

/** Returns the spelling of `pitchClass` nearest to `targetFifths`, and its `distance`. */
function findNearestSpelling(pitchClass, targetFifths) {
  const [flat, sharp] = [NOTE_NAMES.flat[pitchClass], NOTE_NAMES.sharp[pitchClass]].map(
    (noteName) => ({
      noteName,
      distance: Math.abs(countFifths(noteName) - targetFifths),
    }),
  );
  return sharp.distance < flat.distance ? sharp : flat;
}

function spellRootInKey(chordId, keySignature) {
  const familyOffset = FAMILY_OFFSETS[getChordQuality(chordId).family] ?? 0;
  return findNearestSpelling(getChordById(chordId).root, keySignature + familyOffset);
}

function findKeySignature(chordIds) {
  return minBy(KEY_SIGNATURES, (keySignature) =>
    sumBy(chordIds, (chordId) => spellRootInKey(chordId, keySignature).distance),
  );
}

function spellBass(pitchClass, reference, keySignature) {
  const chordTone = spellChordTones(reference).find((tone) => tone.pitchClass === pitchClass);
  return (chordTone ?? findNearestSpelling(pitchClass, keySignature + BASS_OFFSET)).noteName;
}

function transposeChordId(chordId, semitones) {
  const { root, qualityId } = getChordById(chordId);
  return buildChordId(getPitchClass(root + semitones), qualityId);
}

/**
 * Transposes chord references and spells them for the resulting key. Chosen `frets` stay on
 * each reference: resolveChord ignores them until the chord is transposed back.
 */
export function transposeChords(chords, semitones) {
  const chordIds = chords.map(({ chordId }) => transposeChordId(chordId, semitones));
  const keySignature = findKeySignature([...new Set(chordIds)]);
  return chords.map((chord, index) => {
    const chordId = chordIds[index];
    const reference = {
      ...chord,
      chordId,
      rootName: spellRootInKey(chordId, keySignature).noteName,
    };
    if (!chord.bassName) return reference;
    const bassPitchClass = getPitchClass(getNotePitchClass(chord.bassName) + semitones);
    return { ...reference, bassName: spellBass(bassPitchClass, reference, keySignature) };
  });
}
