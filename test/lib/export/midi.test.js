import { encodeMidiFile, encodeProgressionMidiFile } from '../../../src/lib/export/midi.js';
import { readMidiFile } from '../../support/readMidiFile.js';

describe('the file of one chord', () => {
  const { header, events, listEvents } = readMidiFile(encodeMidiFile([67, 60, 64, 72], 50));

  test('is type 0 with 480 ticks per beat', () => {
    expect(header).toEqual({ format: 0, numTracks: 1, ticksPerBeat: 480 });
  });

  test('runs at 120 BPM', () => {
    expect(listEvents('setTempo')).toMatchObject([{ microsecondsPerBeat: 500_000 }]);
  });

  test('selects the nylon guitar on the first channel', () => {
    expect(listEvents('programChange')).toMatchObject([{ channel: 0, programNumber: 24 }]);
  });

  test('strums in string order at velocity 90', () => {
    const expectedEvents = [67, 60, 64, 72].map((noteNumber, index) => ({
      noteNumber,
      tick: 48 * index,
      velocity: 90,
    }));
    expect(listEvents('noteOn')).toMatchObject(expectedEvents);
  });

  test('ends each note two beats after its own start', () => {
    expect(listEvents('noteOff').map(({ tick }) => tick)).toEqual([960, 1008, 1056, 1104]);
  });

  test('closes its track', () => {
    expect(events.at(-1).type).toBe('endOfTrack');
  });
});

describe('the file of a progression', () => {
  const chords = [
    [60, 69],
    [69, 65],
  ];
  const { events, listEvents } = readMidiFile(
    encodeProgressionMidiFile(chords, { strumMs: 50, tempoBpm: 60 }),
  );

  test('runs at the chosen tempo', () => {
    expect(listEvents('setTempo')).toMatchObject([{ microsecondsPerBeat: 1_000_000 }]);
  });

  test('starts a chord every two beats', () => {
    expect(listEvents('noteOn').map(({ tick }) => tick)).toEqual([0, 24, 960, 984]);
  });

  test('releases a shared pitch before striking it again', () => {
    const eventTypes = events.filter(({ noteNumber }) => noteNumber === 69).map(({ type }) => type);
    expect(eventTypes).toEqual(['noteOn', 'noteOff', 'noteOn', 'noteOff']);
  });
});
