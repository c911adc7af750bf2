export const SAMPLE_RATE = 24_000;
export const NOTE_DURATION_SECONDS = 1.5;

/** Low enough that four notes in phase, with their overshoot, stay inside the 16-bit range. */
const EXCITATION_PEAK = 7000;

const SAMPLE_COUNT = SAMPLE_RATE * NOTE_DURATION_SECONDS;
const ATTACK_SAMPLE_COUNT = SAMPLE_RATE * 0.003;
const RELEASE_SAMPLE_COUNT = SAMPLE_RATE * 0.15;

/** The amplitude ratio of the fundamental after one second. */
const DECAY_PER_SECOND = 0.05;
const MAX_LOOP_GAIN = 0.9995;

/** Where the finger meets the string, as a fraction of its length. */
const PLUCK_POSITION = 0.22;

/** A fingertip on nylon excites little above this frequency. */
const EXCITATION_CUTOFF_HZ = 2400;

const samplesByMidiNote = new Map();

/** Designs a Karplus-Strong loop whose total delay is exactly one period of `frequency`. */
function designLoop(frequency) {
  const angularFrequency = (2 * Math.PI * frequency) / SAMPLE_RATE;
  const cosine = Math.cos(angularFrequency);
  const gainPerPeriod = DECAY_PER_SECOND ** (1 / frequency);

  // The low-pass filter is (1 - damping) * x[n] + damping * x[n - 1]. The usual damping of 0.5
  // would silence high notes early, so it is limited to the loss that gainPerPeriod allows.
  const allowedLoss = 1 - (gainPerPeriod / MAX_LOOP_GAIN) ** 2;
  const damping = (1 - Math.sqrt(Math.max(0, 1 - (2 * allowedLoss) / (1 - cosine)))) / 2;
  const realPart = 1 - damping + damping * cosine;
  const imaginaryPart = damping * Math.sin(angularFrequency);
  const loopGain = gainPerPeriod / Math.hypot(realPart, imaginaryPart);
  const filterDelay = Math.atan2(imaginaryPart, realPart) / angularFrequency;

  // A first-order all-pass filter supplies the fraction of a sample that the delay line cannot.
  const remainingDelay = SAMPLE_RATE / frequency - filterDelay;
  const delayLength = Math.floor(remainingDelay - 0.5);
  const fractionalDelay = remainingDelay - delayLength;
  const allPassCoefficient =
    Math.sin(((1 - fractionalDelay) * angularFrequency) / 2) /
    Math.sin(((1 + fractionalDelay) * angularFrequency) / 2);

  return {
    delayLength,
    allPassCoefficient,
    currentWeight: loopGain * (1 - damping),
    previousWeight: loopGain * damping,
  };
}

/** Builds one period of the plucked string from its harmonics, scaled to EXCITATION_PEAK. */
function createExcitation(sampleCount, frequency) {
  const samples = new Float32Array(sampleCount);
  const harmonicCount = Math.min(20, Math.floor(sampleCount / 3));
  for (let harmonic = 1; harmonic <= harmonicCount; harmonic += 1) {
    const rolloff = 1 + ((harmonic * frequency) / EXCITATION_CUTOFF_HZ) ** 2;
    const amplitude = Math.sin(Math.PI * harmonic * PLUCK_POSITION) / (harmonic ** 1.3 * rolloff);
    for (let index = 0; index < sampleCount; index += 1) {
      samples[index] += amplitude * Math.sin((2 * Math.PI * harmonic * index) / sampleCount);
    }
  }
  const peak = Math.max(...samples);
  return samples.map((sample) => (sample * EXCITATION_PEAK) / peak);
}

function applyFades(samples) {
  for (let index = 0; index < ATTACK_SAMPLE_COUNT; index += 1) {
    samples[index] *= index / ATTACK_SAMPLE_COUNT;
  }
  for (let index = 0; index < RELEASE_SAMPLE_COUNT; index += 1) {
    samples[samples.length - 1 - index] *= index / RELEASE_SAMPLE_COUNT;
  }
}

function synthesizeNote(midiNote) {
  const frequency = 440 * 2 ** ((midiNote - 69) / 12);
  const { delayLength, allPassCoefficient, currentWeight, previousWeight } = designLoop(frequency);
  const samples = new Float32Array(SAMPLE_COUNT);
  samples.set(createExcitation(delayLength, frequency));

  let previousDelayed = 0;
  let previousFiltered = 0;
  let output = 0;
  for (let index = delayLength; index < SAMPLE_COUNT; index += 1) {
    const delayed = samples[index - delayLength];
    const filtered = currentWeight * delayed + previousWeight * previousDelayed;
    output = allPassCoefficient * (filtered - output) + previousFiltered;
    samples[index] = output;
    previousDelayed = delayed;
    previousFiltered = filtered;
  }

  applyFades(samples);
  return new Int16Array(samples);
}

export function isNoteCached(midiNote) {
  return samplesByMidiNote.has(midiNote);
}

/** Returns the cached 16-bit samples of `midiNote`. */
export function getNoteSamples(midiNote) {
  if (!samplesByMidiNote.has(midiNote)) samplesByMidiNote.set(midiNote, synthesizeNote(midiNote));
  return samplesByMidiNote.get(midiNote);
}
