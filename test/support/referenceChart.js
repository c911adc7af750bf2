import chart from '@tombatossals/chords-db/lib/ukulele.json';

import { parseChordName } from '../../src/lib/search/parseChordName.js';

// The chart's names for three qualities differ from common use.
const SUFFIX_CORRECTIONS = { alt: '(b5)', b13b9: '7b9b13', 'b13#9': '7#9b13' };

/** Every diagram of the chart, with absolute frets. `chordId` is undefined outside our catalog. */
export const CHART_ENTRIES = Object.values(chart.chords)
  .flat()
  .flatMap(({ key, suffix, positions }) =>
    positions.map(({ frets, fingers, baseFret }) => ({
      chordId: parseChordName(key + (SUFFIX_CORRECTIONS[suffix] ?? suffix))?.chordId,
      frets: frets.map((fret) => (fret > 0 ? fret + baseFret - 1 : fret)),
      fingers,
    })),
  );
