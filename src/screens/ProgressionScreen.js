import { useCallback, useDeferredValue, useMemo, useState } from 'react';

import { IconButton, TextButton } from '../components/controls/Button.js';
import { TextField } from '../components/controls/TextField.js';
import { Screen } from '../components/layout/Screen.js';
import { ChordToolbar } from '../components/progression/ChordToolbar.js';
import { PlaybackBar } from '../components/progression/PlaybackBar.js';
import { ProgressionExportButton } from '../components/progression/ProgressionExportButton.js';
import { ProgressionGrid } from '../components/progression/ProgressionGrid.js';
import { ProgressionTools } from '../components/progression/ProgressionTools.js';
import { MAX_TITLE_LENGTH } from '../constants/progressions.js';
import { useSetting } from '../contexts/StoresContext.js';
import { useConfirmAction } from '../hooks/useConfirmAction.js';
import { usePlayNotes } from '../hooks/usePlayNotes.js';
import { useProgression } from '../hooks/useProgression.js';
import { useProgressionPlayback } from '../hooks/useProgressionPlayback.js';
import { useWakeLock } from '../hooks/useWakeLock.js';
import { resolveProgression } from '../lib/progressions/resolveProgression.js';

const DELETE_PROMPT = {
  title: 'Delete this progression?',
  message: "This can't be undone.",
  confirmLabel: 'Delete',
};

export function ProgressionScreen() {
  const { progression, isSaved, setProgression, saveProgression, deleteProgression } =
    useProgression();
  const { tempoBpm } = progression;
  // The controls update synchronously, and the diagrams in an interruptible render.
  const { chords, hasSmoothChanges } = useDeferredValue(progression);
  const tuning = useSetting('tuning');
  const steps = useMemo(
    () => resolveProgression(chords, { hasSmoothChanges, tuning }),
    [chords, hasSmoothChanges, tuning],
  );

  const [selectedIndex, setSelectedIndex] = useState(null);
  const { playingIndex, togglePlayback } = useProgressionPlayback(steps, tempoBpm);
  const isPlaying = playingIndex !== null;
  const playNotes = usePlayNotes();
  const confirmAction = useConfirmAction();
  useWakeLock();

  const selectChord = useCallback(
    (index, position) => {
      setSelectedIndex(index);
      playNotes(position.midiNotes);
    },
    [playNotes],
  );

  function applyEdit(nextProgression, nextSelectedIndex) {
    setSelectedIndex(nextSelectedIndex);
    setProgression(nextProgression);
  }

  const actions = (
    <>
      {isSaved ? (
        <IconButton
          icon="trash-outline"
          label="Delete progression"
          onPress={() => confirmAction(DELETE_PROMPT, deleteProgression)}
        />
      ) : (
        <TextButton label="Save" onPress={saveProgression} />
      )}
      <ProgressionExportButton progression={progression} steps={steps} />
    </>
  );

  const titleField = (
    <TextField
      label="Name"
      placeholder="Name this progression"
      returnKeyType="done"
      maxLength={MAX_TITLE_LENGTH}
      value={progression.title}
      onChangeText={(title) => setProgression({ ...progression, title })}
    />
  );

  return (
    <Screen hasBackButton title="Progression" actions={actions}>
      <ProgressionGrid
        steps={steps}
        highlightedIndex={playingIndex ?? selectedIndex}
        header={titleField}
        footer={<ProgressionTools progression={progression} onChange={setProgression} />}
        onSelect={selectChord}
      />
      {steps[selectedIndex] && progression.chords[selectedIndex] && !isPlaying && (
        <ChordToolbar
          progression={progression}
          chordIndex={selectedIndex}
          frets={steps[selectedIndex].position.frets}
          onEdit={applyEdit}
        />
      )}
      <PlaybackBar
        tempoBpm={tempoBpm}
        isPlaying={isPlaying}
        canPlay={steps.length > 0}
        onChangeTempo={(nextTempoBpm) => setProgression({ ...progression, tempoBpm: nextTempoBpm })}
        onTogglePlayback={togglePlayback}
      />
    </Screen>
  );
}
