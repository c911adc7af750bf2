import { getNoteSamples, NOTE_DURATION_SECONDS, SAMPLE_RATE } from './pluckedString.js';
import { encodeWav } from './wav.js';

function addSamples(target, source) {
  const sampleCount = source.length;
  for (let index = 0; index < sampleCount; index += 1) target[index] += source[index];
}

/** Mixes up to four `midiNotes`, each starting `strumMs` after the one before, into a WAV file. */
export function renderStrumWav(midiNotes, strumMs) {
  const startIndexes = midiNotes.map((_, index) =>
    Math.round((index * strumMs * SAMPLE_RATE) / 1000),
  );
  const mix = new Int16Array(Math.max(0, ...startIndexes) + NOTE_DURATION_SECONDS * SAMPLE_RATE);
  midiNotes.forEach((midiNote, index) => {
    addSamples(mix.subarray(startIndexes[index]), getNoteSamples(midiNote));
  });
  return encodeWav(mix, SAMPLE_RATE);
}
