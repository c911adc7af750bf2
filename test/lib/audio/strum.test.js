import { renderStrumWav } from '../../../src/lib/audio/strum.js';

const MIDI_NOTES = Array.from({ length: 37 }, (_, index) => 50 + index);

function decodeWav(bytes) {
  const buffer = Buffer.from(bytes);
  return {
    tags: [
      buffer.toString('ascii', 0, 4),
      buffer.toString('ascii', 8, 16),
      buffer.toString('ascii', 36, 40),
    ],
    format: buffer.readUInt16LE(20),
    channelCount: buffer.readUInt16LE(22),
    sampleRate: buffer.readUInt32LE(24),
    bitsPerSample: buffer.readUInt16LE(34),
    samples: new Int16Array(bytes.buffer, 44, buffer.readUInt32LE(40) / 2),
  };
}

const renderSamples = (midiNotes, strumMs) => decodeWav(renderStrumWav(midiNotes, strumMs)).samples;
const getPeak = (samples) => Math.max(...samples.map(Math.abs));

/** Measures the phase at `cyclesPerSample` in a Hann window that begins at `startIndex`. */
function measurePhase(samples, cyclesPerSample, startIndex) {
  const { cos, sin, PI } = Math;
  const windowLength = 4096;
  let real = 0;
  let imaginary = 0;
  for (let offset = 0; offset < windowLength; offset += 1) {
    const value = samples[startIndex + offset] * (1 - cos((2 * PI * offset) / windowLength));
    const angle = 2 * PI * cyclesPerSample * (startIndex + offset);
    real += value * cos(angle);
    imaginary -= value * sin(angle);
  }
  return Math.atan2(imaginary, real);
}

/** A detuned fundamental drifts in phase against the expected frequency. */
function measureDetuningCents(midiNote) {
  const { samples, sampleRate } = decodeWav(renderStrumWav([midiNote], 0));
  const cyclesPerSample = (440 * 2 ** ((midiNote - 69) / 12)) / sampleRate;
  const hopLength = 200;
  const driftCycles =
    (measurePhase(samples, cyclesPerSample, 2000 + hopLength) -
      measurePhase(samples, cyclesPerSample, 2000)) /
    (2 * Math.PI);
  return (
    1200 * Math.log2(1 + (driftCycles - Math.round(driftCycles)) / hopLength / cyclesPerSample)
  );
}

test('the file is mono 16-bit PCM', () => {
  expect(decodeWav(renderStrumWav([60], 40))).toMatchObject({
    tags: ['RIFF', 'WAVEfmt ', 'data'],
    format: 1,
    channelCount: 1,
    bitsPerSample: 16,
  });
});

test('a strum lasts 1.5 seconds after its last string', () => {
  const { samples, sampleRate } = decodeWav(renderStrumWav([67, 60, 64, 72], 100));
  expect(samples.length / sampleRate).toBeCloseTo(1.8, 4);
});

test('the first note given sounds alone until the second starts', () => {
  const { samples, sampleRate } = decodeWav(renderStrumWav([67, 60], 100));
  expect(samples.slice(0, sampleRate / 10)).toEqual(
    renderSamples([67], 0).slice(0, sampleRate / 10),
  );
});

test('MIDI notes 50 to 86 are within 1 cent', () => {
  expect(MIDI_NOTES.filter((midiNote) => !(Math.abs(measureDetuningCents(midiNote)) < 1))).toEqual(
    [],
  );
});

test('no four notes can add up to clipping', () => {
  const peaks = MIDI_NOTES.map((midiNote) => getPeak(renderSamples([midiNote], 0)));
  expect(4 * Math.max(...peaks)).toBeLessThan(32767);
});

test('a strum starts and ends without a click', () => {
  const samples = renderSamples([50, 60, 72, 86], 20);
  expect(getPeak([...samples.slice(0, 2), ...samples.slice(-20)])).toBeLessThan(50);
});

test('a note decays', () => {
  const samples = renderSamples([60], 0);
  expect(getPeak(samples.slice(samples.length / 2))).toBeLessThan(getPeak(samples) / 4);
});
