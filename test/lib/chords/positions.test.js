import { STANDARD_SHAPES } from '../../../src/constants/standardShapes.js';
import { getChordById, getChordQuality, listChordIds } from '../../../src/lib/chords/catalog.js';
import { getAllVoicings, getPositions } from '../../../src/lib/chords/positions.js';
import { measurePositionCoverage } from '../../support/chartAgreement.js';
import { formatShape } from '../../support/shapes.js';

const OPEN_MIDI_NOTES = {
  highG: [67, 60, 64, 69],
  lowG: [55, 60, 64, 69],
  baritone: [50, 55, 59, 64],
  dTuning: [69, 62, 66, 71],
};

const listPositionShapes = (chordId, tuning = 'highG') =>
  getPositions(chordId, tuning).map(formatShape);
const findVoicing = (chordId, shape) =>
  getAllVoicings(chordId, 'highG').find((voicing) => formatShape(voicing) === shape);

function listIntervals(chordId, midiNotes) {
  return midiNotes.map((midiNote) => (midiNote - getChordById(chordId).root) % 12);
}

function hasOnlyChordTones({ chordId, midiNotes }) {
  const chordIntervals = getChordById(chordId).intervals.map((interval) => interval % 12);
  return listIntervals(chordId, midiNotes).every((interval) => chordIntervals.includes(interval));
}

function hasEssentialTones({ chordId, midiNotes }) {
  const { intervals, optionalIntervals } = getChordQuality(chordId);
  return intervals
    .slice(intervals.length >= 4 ? 1 : 0)
    .filter((interval) => !optionalIntervals.includes(interval))
    .every((interval) => listIntervals(chordId, midiNotes).includes(interval % 12));
}

describe.each(Object.keys(OPEN_MIDI_NOTES))('the whole catalog in %s', (tuning) => {
  const positionLists = listChordIds().map((chordId) => getPositions(chordId, tuning));
  const voicingLists = listChordIds().map((chordId) => getAllVoicings(chordId, tuning));
  const findViolation = (isValid) => voicingLists.flat().find((voicing) => !isValid(voicing));

  test('every chord has 1 to 12 positions', () => {
    expect(positionLists.filter(({ length }) => length < 1 || length > 12)).toEqual([]);
  });

  test('positions are numbered from 1', () => {
    expect(
      positionLists.filter((list) => list.some((position, index) => position.index !== index + 1)),
    ).toEqual([]);
  });

  test('the base fret never decreases', () => {
    const hasDecrease = (list) =>
      list.some((position, index) => position.baseFret < list[index - 1]?.baseFret);
    expect([...positionLists, ...voicingLists].filter(hasDecrease)).toEqual([]);
  });

  test('every position is among the voicings', () => {
    const isComplete = (positions, index) => {
      const voicingShapes = voicingLists[index].map(formatShape);
      return positions.every((position) => voicingShapes.includes(formatShape(position)));
    };
    expect(positionLists.every(isComplete)).toBe(true);
  });

  test('no chord lists a shape twice', () => {
    expect(
      voicingLists.filter((list) => new Set(list.map(formatShape)).size < list.length),
    ).toEqual([]);
  });

  test('MIDI notes are the open strings plus the frets', () => {
    const isValid = ({ frets, midiNotes }) =>
      midiNotes.join() ===
      frets
        .flatMap((fret, index) => (fret < 0 ? [] : OPEN_MIDI_NOTES[tuning][index] + fret))
        .join();
    expect(findViolation(isValid)).toBeUndefined();
  });

  test('voicings sound only chord tones', () => {
    expect(findViolation(hasOnlyChordTones)).toBeUndefined();
  });

  test('voicings sound every essential tone', () => {
    expect(findViolation(hasEssentialTones)).toBeUndefined();
  });

  test('voicings fit the five-fret window', () => {
    const isValid = ({ frets, baseFret }) =>
      frets.every((fret) => fret <= 0 || (fret >= baseFret && fret < baseFret + 5 && fret <= 15));
    expect(findViolation(isValid)).toBeUndefined();
  });

  test('voicings mute at most one outer string', () => {
    expect(
      findViolation((voicing) => /^(x?[^x]+|[^x]+x)$/.test(formatShape(voicing))),
    ).toBeUndefined();
  });

  test('4 chords need a stretch', () => {
    expect(
      positionLists.filter((list) => list.some((position) => position.isStretch)),
    ).toHaveLength(4);
  });

  test('168 chords need rootless positions', () => {
    expect(
      positionLists.filter((list) => list.some((position) => position.isRootless)),
    ).toHaveLength(168);
  });
});

test.each(['C_maj', 'G_9', 'F#_m7b5'])(
  'the unmuted voicings of %s equal a brute-force search',
  (chordId) => {
    const expectedShapes = [];
    for (let code = 0; code < 16 ** 4; code += 1) {
      const frets = [code >> 12, (code >> 8) & 15, (code >> 4) & 15, code & 15];
      const fretted = frets.filter((fret) => fret > 0);
      if (Math.max(...fretted) - Math.min(...fretted) > 4) continue;
      const candidate = {
        chordId,
        frets,
        midiNotes: frets.map((fret, index) => OPEN_MIDI_NOTES.highG[index] + fret),
      };
      if (hasOnlyChordTones(candidate) && hasEssentialTones(candidate))
        expectedShapes.push(formatShape(candidate));
    }
    const actualShapes = getAllVoicings(chordId, 'highG')
      .map(formatShape)
      .filter((shape) => !shape.includes('x'));
    expect(actualShapes.sort()).toEqual(expectedShapes);
  },
);

test('at least 98% of the reference chart shapes that meet our rules are positions', () => {
  const { matchCount, totalCount } = measurePositionCoverage();
  expect(matchCount / totalCount).toBeGreaterThanOrEqual(0.98);
});

test('closed shapes up the neck are among the 12 positions', () => {
  expect(listPositionShapes('C_maj')).toEqual(expect.arrayContaining(['5433', '9787']));
});

test('a muted copy of another voicing is dropped', () => {
  expect(findVoicing('C_maj', '000x')).toBeUndefined();
});

test('a muted copy of a stretch is kept', () => {
  expect(listPositionShapes('D_dim')).toContain('121x');
});

test.each([
  ['D_7', '2020'],
  ['G_9', '2212'],
])('%s has the rootless voicing %s', (chordId, shape) => {
  expect(findVoicing(chordId, shape).isRootless).toBe(true);
});

test.each(Object.entries(STANDARD_SHAPES))(
  'the standard shape of %s comes first',
  (chordId, frets) => {
    expect(getPositions(chordId, 'highG')[0].frets).toEqual(frets);
  },
);

test.each([
  ['baritone', 'G_maj', '0003'],
  ['dTuning', 'D_maj', '0003'],
  ['baritone', 'B_m', '0432'],
  ['dTuning', 'F#_m', '0432'],
  ['lowG', 'E_m', '0432'],
])('in %s, %s starts with %s', (tuning, chordId, expectedShape) => {
  expect(listPositionShapes(chordId, tuning)[0]).toBe(expectedShape);
});

test('positions are cached per chord', () => {
  expect(getPositions('A_m', 'highG')).toBe(getPositions('A_m', 'highG'));
});
