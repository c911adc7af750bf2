import { useMemo } from 'react';

import { useSetting } from '../../contexts/StoresContext.js';
import { useEasiestKey } from '../../hooks/useEasiestKey.js';
import { transposeProgression } from '../../lib/progressions/progression.js';
import {
  formatCapoAdvice,
  formatChordPreview,
  formatSemitones,
} from '../../lib/progressions/progressionLabels.js';
import { TextButton } from '../controls/Button.js';
import { ListRow } from '../layout/ListRow.js';

function describeSuggestion(progression, semitones) {
  if (semitones === null) return 'Comparing all 12 keys…';
  if (semitones === 0) return 'This key has the easiest shapes';
  const { chords, transposition } = transposeProgression(progression, semitones);
  const lines = [
    `${formatChordPreview(chords)} (${formatSemitones(semitones)})`,
    formatCapoAdvice(transposition),
  ];
  return lines.filter(Boolean).join('\n');
}

export function EasiestKeyRow({ progression, onTranspose }) {
  const semitones = useEasiestKey(progression.chords, useSetting('tuning'));
  const description = useMemo(
    () => describeSuggestion(progression, semitones),
    [progression, semitones],
  );
  return (
    <ListRow label="Easiest key" description={description}>
      {Boolean(semitones) && (
        <TextButton label="Use the easiest key" text="Use" onPress={() => onTranspose(semitones)} />
      )}
    </ListRow>
  );
}
