import { decodeDocument } from '../../../src/lib/storage/documentFormat.js';
import { DOCUMENT_SCHEMAS } from '../../../src/lib/storage/schemas.js';

// Data as release 1.0.0 stores it. Every later release must read it whole: do not edit these values.
const VERSION_1_DOCUMENTS = {
  settings: {
    tuning: 'dTuning',
    leftHanded: true,
    appearance: 'dark',
    accidentals: 'sharp',
    strumMs: 120,
    lastRoot: 11,
  },
  recents: [
    {
      chordId: 'F#_m',
      rootName: 'F♯',
      bassName: 'A',
      positionIndex: 2,
      viewedAt: '2027-01-08T09:00:00.000Z',
    },
    { chordId: 'D_7', positionIndex: 1, frets: [2, 0, 2, 0], viewedAt: '2027-01-07T09:00:00.000Z' },
  ],
  favourites: [{ chordId: 'D_dim', frets: [1, 2, 1, -1], tuning: 'lowG' }],
  progressions: [
    {
      id: 'm5x1-abc',
      title: 'Low Tide',
      chords: [
        { chordId: 'C_maj', frets: [5, 4, 3, 3] },
        { chordId: 'A#_maj', rootName: 'B♭', bassName: 'D' },
      ],
      tempoBpm: 100,
      transposition: -2,
      hasSmoothChanges: true,
    },
  ],
};

test.each(Object.entries(VERSION_1_DOCUMENTS))('version 1 %s open whole', (name, data) => {
  expect(decodeDocument(JSON.stringify({ version: 1, data }), DOCUMENT_SCHEMAS[name])).toEqual({
    data,
    version: 1,
    isLossless: true,
  });
});
