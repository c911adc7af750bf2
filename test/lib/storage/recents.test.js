import { listChordIds } from '../../../src/lib/chords/catalog.js';
import { addRecent } from '../../../src/lib/storage/recents.js';

test('the list keeps the newest 30 entries', () => {
  const entries = listChordIds()
    .slice(0, 35)
    .map((chordId) => ({ chordId }));
  expect(entries.reduce(addRecent, [])).toEqual(entries.slice(5).reverse());
});

test('another spelling of a chord replaces its entry', () => {
  const recent = { chordId: 'F#_m', rootName: 'F♯' };
  expect(addRecent([{ chordId: 'F#_m' }], recent)).toEqual([recent]);
});
