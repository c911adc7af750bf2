import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { PLUCK_INTERVAL_MS } from '../../constants/playback.js';
import { useSetting } from '../../contexts/StoresContext.js';
import { usePlayNotes } from '../../hooks/usePlayNotes.js';
import { usePreparedStrum } from '../../hooks/usePreparedStrum.js';
import { Button } from '../controls/Button.js';
import { SegmentedControl } from '../controls/SegmentedControl.js';
import { BottomBar } from '../layout/BottomBar.js';

const PLAY_MODE_LABELS = { strum: 'Strum', pluck: 'Pluck' };

/** Longer than a screen transition, and than the gap between swipes through the positions. */
const PREPARE_DELAY_MS = 350;

export function PlayBar({ midiNotes, isSwiping }) {
  const [playMode, setPlayMode] = useState('strum');
  const strumMs = useSetting('strumMs');
  const intervalMs = playMode === 'pluck' ? PLUCK_INTERVAL_MS : strumMs;
  const playNotes = usePlayNotes();
  usePreparedStrum({
    midiNotes: isSwiping ? null : midiNotes,
    strumMs: intervalMs,
    delayMs: PREPARE_DELAY_MS,
  });

  return (
    <BottomBar>
      <SegmentedControl
        label="Playing style"
        labelsByValue={PLAY_MODE_LABELS}
        value={playMode}
        onChange={setPlayMode}
        isSecondary
        style={styles.control}
      />
      <Button
        icon="play"
        label="Play"
        style={styles.control}
        onPress={() => playNotes(midiNotes, intervalMs)}
      />
    </BottomBar>
  );
}

const styles = StyleSheet.create({ control: { flex: 1 } });
