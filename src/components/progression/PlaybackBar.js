import { StyleSheet } from 'react-native';

import { TEMPO_BPM_RANGE } from '../../constants/playback.js';
import { Button } from '../controls/Button.js';
import { Stepper } from '../controls/Stepper.js';
import { BottomBar } from '../layout/BottomBar.js';

const TEMPO_STEP_BPM = 5;

export function PlaybackBar({ tempoBpm, isPlaying, canPlay, onChangeTempo, onTogglePlayback }) {
  return (
    <BottomBar>
      <Stepper
        label="Tempo"
        text={`${tempoBpm} BPM`}
        canDecrease={tempoBpm - TEMPO_STEP_BPM >= TEMPO_BPM_RANGE.min}
        canIncrease={tempoBpm + TEMPO_STEP_BPM <= TEMPO_BPM_RANGE.max}
        onStep={(step) => onChangeTempo(tempoBpm + step * TEMPO_STEP_BPM)}
      />
      <Button
        icon={isPlaying ? 'stop' : 'play'}
        label={isPlaying ? 'Stop' : 'Play'}
        disabled={!canPlay}
        style={styles.button}
        onPress={onTogglePlayback}
      />
    </BottomBar>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });
