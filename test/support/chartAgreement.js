import { assignFingers } from '../../src/lib/chords/fingering.js';
import { getAllVoicings, getPositions } from '../../src/lib/chords/positions.js';
import { CHART_ENTRIES } from './referenceChart.js';
import { formatShape } from './shapes.js';

/** Counts the chart's distinct shapes, and those for which our fingers equal one of its fingerings. */
export function measureFingeringAgreement() {
  const matches = CHART_ENTRIES.filter(
    ({ frets, fingers }) => assignFingers(frets)?.fingers.join() === fingers.join(),
  );
  return {
    matchCount: new Set(matches.map(formatShape)).size,
    totalCount: new Set(CHART_ENTRIES.map(formatShape)).size,
  };
}

function findShape(voicings, entry) {
  return voicings.find((voicing) => formatShape(voicing) === formatShape(entry));
}

function meetsPositionRules(entry) {
  const voicing = findShape(getAllVoicings(entry.chordId, 'highG'), entry);
  const [position] = getPositions(entry.chordId, 'highG');
  return (
    voicing &&
    voicing.isStretch === position.isStretch &&
    voicing.isRootless === position.isRootless
  );
}

/** Counts the chart's diagrams that meet our position rules, and those among our positions. */
export function measurePositionCoverage() {
  const entries = CHART_ENTRIES.filter(meetsPositionRules);
  const matches = entries.filter((entry) => findShape(getPositions(entry.chordId, 'highG'), entry));
  return { matchCount: matches.length, totalCount: entries.length };
}
