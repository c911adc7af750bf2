import { Chord, Note } from 'tonal';

import { getChordById, getChordQuality, listChords } from '../../../src/lib/chords/catalog.js';
import { convertAccidentalsToAscii } from '../../../src/lib/chords/notes.js';

test('the catalog has 840 distinct chords', () => {
  expect(new Set(listChords().map((chord) => chord.id)).size).toBe(840);
});

test('a chord has the fields of the data model', () => {
  expect(getChordById('C#_m7')).toEqual({
    id: 'C#_m7',
    root: 1,
    qualityId: 'm7',
    displayName: 'C♯m7',
    aliases: expect.arrayContaining(['D♭m7', 'C♯min7']),
    intervals: [0, 3, 7, 10],
  });
});

test.each(['constructor', 'C_constructor', '__proto__', 'C', 'Db_m7', '', undefined])(
  '%p is not a chord id',
  (chordId) => {
    expect(getChordById(chordId)).toBeUndefined();
  },
);

describe('chord tones compared with tonal', () => {
  // tonal omits the third from a dominant eleventh.
  const DIFFERING_QUALITY_IDS = ['11'];

  const comparisons = listChords()
    .filter((chord) => !DIFFERING_QUALITY_IDS.includes(chord.qualityId))
    .map((chord) => {
      const spellings = [chord.displayName, ...chord.aliases].map(convertAccidentalsToAscii);
      const tonalChord = spellings.map((name) => Chord.get(name)).find(({ empty }) => !empty);
      return { chord, tonalPitchClasses: tonalChord?.notes.map(Note.chroma) };
    })
    .filter(({ tonalPitchClasses }) => tonalPitchClasses);

  test('tonal parses most of the catalog', () => {
    expect(comparisons.length).toBeGreaterThan(500);
  });

  test('the essential tones are equal', () => {
    const mismatches = comparisons.filter(({ chord, tonalPitchClasses }) => {
      const transposeInterval = (interval) => (chord.root + interval) % 12;
      const optionalTones = getChordQuality(chord.id).optionalIntervals.map(transposeInterval);
      const formatEssentialTones = (tones) =>
        tones
          .filter((tone) => !optionalTones.includes(tone))
          .sort()
          .join();
      return (
        formatEssentialTones(chord.intervals.map(transposeInterval)) !==
        formatEssentialTones(tonalPitchClasses)
      );
    });
    expect(mismatches.map(({ chord }) => chord.id)).toEqual([]);
  });
});
