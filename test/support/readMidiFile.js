import { parseMidi } from 'midi-file';

/** Parses `bytes` with an independent parser. `listEvents(type)` adds the absolute `tick`. */
export function readMidiFile(bytes) {
  const { header, tracks } = parseMidi(bytes);
  let tick = 0;
  const events = tracks[0].map((event) => {
    tick += event.deltaTime;
    return { ...event, tick };
  });
  return { header, events, listEvents: (type) => events.filter((event) => event.type === type) };
}
