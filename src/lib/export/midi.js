import { BEATS_PER_CHORD } from '../../constants/playback.js';

const FILE_FORMAT = 0;
const TRACK_COUNT = 1;
const TICKS_PER_BEAT = 480;
const TICKS_PER_CHORD = BEATS_PER_CHORD * TICKS_PER_BEAT;
const CHORD_TEMPO_BPM = 120;
const VELOCITY = 90;

// Channel 1 and program 25 (nylon guitar) are zero-based in the file.
const CHANNEL = 0;
const PROGRAM = 24;

const NOTE_OFF = 0x80 | CHANNEL;
const NOTE_ON = 0x90 | CHANNEL;
const PROGRAM_CHANGE = 0xc0 | CHANNEL;
const SET_TEMPO = [0xff, 0x51, 0x03];
const END_OF_TRACK = [0xff, 0x2f, 0x00];

function encodeBigEndian(value, byteCount) {
  return Array.from(
    { length: byteCount },
    (_, index) => (value >> (8 * (byteCount - 1 - index))) & 0xff,
  );
}

function encodeVariableLength(value) {
  const bytes = [value & 0x7f];
  for (let remainder = value >> 7; remainder > 0; remainder >>= 7) {
    bytes.unshift((remainder & 0x7f) | 0x80);
  }
  return bytes;
}

function encodeChunk(type, data) {
  return [...new TextEncoder().encode(type), ...encodeBigEndian(data.length, 4), ...data];
}

function createNoteEvents(chords, strumTicks) {
  const events = chords.flatMap((midiNotes, chordIndex) => {
    const chordTick = chordIndex * TICKS_PER_CHORD;
    const isLastChord = chordIndex === chords.length - 1;
    return midiNotes.flatMap((midiNote, noteIndex) => {
      const startTick = chordTick + Math.round(noteIndex * strumTicks);
      // A note-off inside the next chord would cut a shared pitch short.
      const endTick = (isLastChord ? startTick : chordTick) + TICKS_PER_CHORD;
      return [
        { tick: startTick, bytes: [NOTE_ON, midiNote, VELOCITY] },
        { tick: endTick, bytes: [NOTE_OFF, midiNote, 0] },
      ];
    });
  });
  return events.sort(
    (first, second) => first.tick - second.tick || first.bytes[0] - second.bytes[0],
  );
}

/** Encodes `chords`, each an array of MIDI notes in strum order, as a type 0 Standard MIDI File. */
export function encodeProgressionMidiFile(chords, { strumMs, tempoBpm }) {
  const beatMs = 60_000 / tempoBpm;
  const events = [
    { tick: 0, bytes: [...SET_TEMPO, ...encodeBigEndian(Math.round(beatMs * 1000), 3)] },
    { tick: 0, bytes: [PROGRAM_CHANGE, PROGRAM] },
    ...createNoteEvents(chords, (strumMs / beatMs) * TICKS_PER_BEAT),
  ];
  events.push({ tick: events.at(-1).tick, bytes: END_OF_TRACK });

  const track = events.flatMap((event, index) => [
    ...encodeVariableLength(index === 0 ? 0 : event.tick - events[index - 1].tick),
    ...event.bytes,
  ]);
  const header = [FILE_FORMAT, TRACK_COUNT, TICKS_PER_BEAT].flatMap((value) =>
    encodeBigEndian(value, 2),
  );
  return Uint8Array.from([...encodeChunk('MThd', header), ...encodeChunk('MTrk', track)]);
}

/** Encodes one strum of `midiNotes`, `strumMs` apart, as a type 0 Standard MIDI File. */
export function encodeMidiFile(midiNotes, strumMs) {
  return encodeProgressionMidiFile([midiNotes], { strumMs, tempoBpm: CHORD_TEMPO_BPM });
}
