import fc from 'fast-check';

import { listChords } from '../../../src/lib/chords/catalog.js';
import { formatChordName } from '../../../src/lib/chords/chordNames.js';
import { extractChords, extractTitle } from '../../../src/lib/progressions/extractChords.js';

const extractNames = (text) =>
  extractChords(text)
    .chords.map((chord) => formatChordName(chord))
    .join(' ');
const joinCatalogNames = (count) =>
  listChords()
    .slice(0, count)
    .map((chord) => chord.displayName)
    .join(' ');

test.each([
  ['ChordPro', '{title: A Day}\n[C]Waves [G/B]come [Am7]in [C]slow', 'C G/B Am7'],
  ['chord lines', 'C      G\nWaves come in\nAm\tF\nand go again', 'C G Am F'],
  ['chords in parentheses', '(F)Waves and (Bb)sand (Hey)', 'F B♭'],
  ['bar lines and repeat marks', '|: G . Bm . | Em / / / | % :| x2', 'G Bm Em'],
  ['section labels', '[Verse 1]\nC\nChorus:\nG\n[Bridge] Am F\nOutro: D7 (x4)', 'C G Am F D7'],
  ['metadata', 'Key: E\nTuning: G C E A\nCapo 2\nDm', 'Dm'],
  ['tablature', 'A|--0--3--|\nE|-----1--|\nG7', 'G7'],
  ['strum marks', 'D DU UDU\nC/// G* N.C. F↓ (let ring)', 'C G F'],
  ['spaced alterations', 'D7(b9, #5)  C maj7', 'D7♯5♭9 Cmaj7'],
  ['a lone A above lyrics', 'A\nA day goes by\nAm\nAm I there', 'A Am'],
  ['enharmonic repeats', 'F#m Gbm', 'F♯m'],
  ['web page characters', '\uFEFFＣ\u00A0\u00A0B♭\u200B  F∆7', 'C B♭ Fmaj7'],
  ['instructions in brackets', '[C]Waves [G7 hold] in [F - stop]', 'C G7 F'],
  ['labelled brackets', '[Intro: C G]\n[Part A]\n{c: Outro: [F] D7}', 'C G F D7'],
  ['remarks', 'F G (Cha Cha Cha)\nD7 (2 bars)\nG7 - single strum\nEnd on C', 'F G D7 G7 C'],
  ['annotated labels', 'Intro (x2): Am\nKey change: D Bm', 'Am D Bm'],
  ['beat counts and shapes', 'C(2) G(x2) D7(2020) F(stop)', 'C G D7 F'],
  ['tablature with techniques', 'A|-3-2-0-|\nE|--5s7--| (riff)\nDm', 'Dm'],
  ['headers', 'Standard Tuning: G C E A\nFirst note: E\nWords (C) 1965\nDm', 'Dm'],
  ['lyrics that start like a header', 'Key to my (C)door\nBy night: [G]go', 'C G'],
  ['concatenated chords', 'AmG F---C', 'Am G F C'],
  [
    'qualities in parentheses',
    'Cm(Maj7) G7(alt) D7(b5 b9) F(add 9)',
    'Cm(maj7) G7♯5♯9 D7♭5♭9 Fadd9',
  ],
  ['site markup', '[tab][ch]C[/ch] [ch]G[/ch][/tab]', 'C G'],
])('reads %s', (description, text, expectedNames) => {
  expect({ names: extractNames(text), symbols: extractChords(text).unrecognizedSymbols }).toEqual({
    names: expectedNames,
    symbols: [],
  });
});

test.each(['\n', '\r\n', '\r', '\u2028'])('splits lines at %j', (lineEnding) => {
  expect(extractNames(['C G', 'A day by the sea', 'F'].join(lineEnding))).toBe('C G F');
});

test.each(['A day', 'Am I', 'I Am', 'Am I A Fool', 'Go go go', 'Do', 'Vitamin C', 'Part A', 'Dad'])(
  '"%s" has no chords',
  (text) => {
    expect(extractChords(text)).toEqual({ chords: [], unrecognizedSymbols: [] });
  },
);

test.each([
  ['[C]one [Xq9]two', ['Xq9']],
  ['C  Hzz  G  Hzz', ['Hzz']],
  ['Cm11b5\nwords below', ['Cm11b5']],
])('lists what it does not understand in %j', (text, expectedSymbols) => {
  expect(extractChords(text).unrecognizedSymbols).toEqual(expectedSymbols);
});

test.each([
  ['in brackets', (name) => `[${name}]word`],
  ['on a chord line', (name) => `${name}   E7`],
])('reads every display name and alias %s', (description, formatSong) => {
  const misses = listChords().flatMap(({ id, displayName, aliases }) =>
    [displayName, ...aliases].filter(
      (name) => extractChords(formatSong(name)).chords[0]?.chordId !== id,
    ),
  );
  expect(misses).toEqual([]);
});

test('a long remark does not hide the chords before it', () => {
  expect(extractNames('C  G7  play softly and slow down')).toBe('C G7');
});

test('accepts 64 chords', () => {
  expect(extractChords(joinCatalogNames(64)).chords).toHaveLength(64);
});

test('refuses 65 chords', () => {
  expect(extractChords(joinCatalogNames(65)).error).toContain('up to 64');
});

test('accepts 100,000 characters', () => {
  expect(extractNames('C '.repeat(50_000))).toBe('C');
});

test('refuses 100,001 characters', () => {
  expect(extractChords('C'.repeat(100_001)).error).toContain('100,000 characters');
});

test('no text throws', () => {
  const texts = fc.stringOf(fc.constantFrom(...'ACGbm#7[]{}()|:/-, \n\tx'), { maxLength: 60 });
  fc.assert(
    fc.property(texts, (text) => Array.isArray(extractChords(text).chords)),
    { seed: 1, numRuns: 2000 },
  );
});

test('reads a ChordPro title', () => {
  expect(extractTitle('{t: Low Tide }\n[C]la')).toBe('Low Tide');
});
