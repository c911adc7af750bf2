const HEADER_BYTE_COUNT = 44;
const BYTES_PER_SAMPLE = 2;
const PCM_FORMAT = 1;
const CHANNEL_COUNT = 1;

/** Wraps the Int16Array `samples` in a mono PCM WAV file. */
export function encodeWav(samples, sampleRate) {
  const bytes = new Uint8Array(HEADER_BYTE_COUNT + samples.byteLength);
  const header = new DataView(bytes.buffer);
  const writeAscii = (offset, text) => bytes.set(new TextEncoder().encode(text), offset);

  writeAscii(0, 'RIFF');
  header.setUint32(4, bytes.length - 8, true);
  writeAscii(8, 'WAVEfmt ');
  header.setUint32(16, 16, true);
  header.setUint16(20, PCM_FORMAT, true);
  header.setUint16(22, CHANNEL_COUNT, true);
  header.setUint32(24, sampleRate, true);
  header.setUint32(28, sampleRate * BYTES_PER_SAMPLE, true);
  header.setUint16(32, BYTES_PER_SAMPLE, true);
  header.setUint16(34, 8 * BYTES_PER_SAMPLE, true);
  writeAscii(36, 'data');
  header.setUint32(40, samples.byteLength, true);

  // WAV is little-endian, as is every processor that runs iOS or Android.
  new Int16Array(bytes.buffer, HEADER_BYTE_COUNT).set(samples);
  return bytes;
}
