import uniqBy from 'lodash/uniqBy.js';
import * as v from 'valibot';

import { MAX_FRET, MUTED_FRET, STRING_COUNT } from '../../constants/fretboard.js';
import { NOTE_NAMES, PITCH_CLASS_COUNT } from '../../constants/notes.js';
import { DEFAULT_TEMPO_BPM, STRUM_MS_RANGE, TEMPO_BPM_RANGE } from '../../constants/playback.js';
import { TUNING_IDS } from '../../constants/tunings.js';
import { getChordById } from '../chords/catalog.js';
import { getNotePitchClass, NOTE_NAME_PATTERN } from '../chords/notes.js';
import { getChordKey } from '../chords/references.js';
import { getFavouriteKey } from './favourites.js';
import { MAX_RECENT_COUNT } from './recents.js';

// Every document schema accepts any input: an invalid field takes its fallback and an invalid list
// entry is left out. Objects are loose, so that fields from a later release survive a write.

function createIntegerSchema({ min, max }) {
  return v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max));
}

function createOptionalSchema(schema) {
  return v.optional(v.fallback(schema, undefined));
}

function createListSchema(entrySchema) {
  return v.pipe(
    v.fallback(v.array(v.fallback(entrySchema, null)), []),
    v.filterItems((entry) => entry !== null),
  );
}

function createKeyedListSchema(entrySchema, getKey) {
  return v.pipe(
    createListSchema(entrySchema),
    v.transform((entries) => uniqBy(entries, getKey)),
  );
}

const noteNameSchema = v.pipe(v.string(), v.regex(NOTE_NAME_PATTERN));
const fretsSchema = v.pipe(
  v.array(createIntegerSchema({ min: MUTED_FRET, max: MAX_FRET })),
  v.length(STRING_COUNT),
);

function removeMismatchedRootName(reference) {
  const { chordId, rootName } = reference;
  const isMismatched = rootName && getNotePitchClass(rootName) !== getChordById(chordId).root;
  return isMismatched ? { ...reference, rootName: undefined } : reference;
}

function createReferenceSchema(extraFields) {
  return v.pipe(
    v.looseObject({
      chordId: v.pipe(
        v.string(),
        v.check((chordId) => getChordById(chordId) !== undefined),
      ),
      rootName: createOptionalSchema(noteNameSchema),
      bassName: createOptionalSchema(noteNameSchema),
      frets: createOptionalSchema(fretsSchema),
      ...extraFields,
    }),
    v.transform(removeMismatchedRootName),
  );
}

const settingsFieldsSchema = v.looseObject({
  tuning: v.fallback(v.picklist(TUNING_IDS), 'highG'),
  leftHanded: v.fallback(v.boolean(), false),
  appearance: v.fallback(v.picklist(['system', 'light', 'dark']), 'system'),
  accidentals: v.fallback(v.picklist(Object.keys(NOTE_NAMES)), 'flat'),
  strumMs: v.fallback(createIntegerSchema(STRUM_MS_RANGE), 45),
  lastRoot: v.fallback(createIntegerSchema({ min: 0, max: PITCH_CLASS_COUNT - 1 }), 0),
});

const recentSchema = createReferenceSchema({
  positionIndex: v.fallback(createIntegerSchema({ min: 1, max: Infinity }), 1),
  viewedAt: createOptionalSchema(v.pipe(v.string(), v.isoTimestamp())),
});

const favouriteSchema = createReferenceSchema({
  frets: fretsSchema,
  tuning: v.picklist(TUNING_IDS),
});

const progressionSchema = v.looseObject({
  id: v.string(),
  title: v.fallback(v.string(), ''),
  chords: createListSchema(createReferenceSchema()),
  tempoBpm: v.fallback(createIntegerSchema(TEMPO_BPM_RANGE), DEFAULT_TEMPO_BPM),
  transposition: v.fallback(
    createIntegerSchema({ min: -PITCH_CLASS_COUNT, max: PITCH_CLASS_COUNT }),
    0,
  ),
  hasSmoothChanges: v.fallback(v.boolean(), false),
});

/** The schema of each stored document, by document name. */
export const DOCUMENT_SCHEMAS = {
  settings: v.fallback(settingsFieldsSchema, v.getFallbacks(settingsFieldsSchema)),
  recents: v.pipe(
    createKeyedListSchema(recentSchema, getChordKey),
    v.transform((recents) => recents.slice(0, MAX_RECENT_COUNT)),
  ),
  favourites: createKeyedListSchema(favouriteSchema, getFavouriteKey),
  progressions: createKeyedListSchema(progressionSchema, (progression) => progression.id),
};

const snapshotRecentSchema = createReferenceSchema({
  displayName: v.string(),
  frets: fretsSchema,
  fingers: v.array(v.number()),
  baseFret: v.number(),
  url: v.string(),
});

export const SNAPSHOT_SCHEMA = v.fallback(
  v.object({
    tuning: v.picklist(TUNING_IDS),
    leftHanded: v.boolean(),
    recents: createListSchema(snapshotRecentSchema),
  }),
  { recents: [] },
);
