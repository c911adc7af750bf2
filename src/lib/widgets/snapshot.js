import { formatChordName, formatSpokenName } from '../chords/chordNames.js';
import { resolveChord } from '../chords/resolveChord.js';
import { describeDiagram } from '../diagram/describeDiagram.js';
import { buildChordUrl } from '../links/chordLinks.js';

const MAX_SNAPSHOT_RECENT_COUNT = 4;

function buildSnapshotRecent(recent, { tuning, accidentals }) {
  const { position } = resolveChord(recent, tuning);
  const positionIndex = position.index ?? 1;
  return {
    chordId: recent.chordId,
    displayName: formatChordName(recent, accidentals),
    frets: position.frets,
    fingers: position.fingers,
    baseFret: position.baseFret,
    barre: position.barre,
    positionIndex,
    url: buildChordUrl({ ...recent, positionIndex }),
    accessibilityLabel: `${formatSpokenName(recent, accidentals)}: ${describeDiagram(position, tuning)}`,
  };
}

/** Builds the SharedSnapshot that the home-screen widgets draw. */
export function buildSharedSnapshot(recents, settings) {
  return {
    tuning: settings.tuning,
    leftHanded: settings.leftHanded,
    recents: recents
      .slice(0, MAX_SNAPSHOT_RECENT_COUNT)
      .map((recent) => buildSnapshotRecent(recent, settings)),
  };
}
