import Slider from '@react-native-community/slider';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { STRUM_MS_RANGE } from '../../constants/playback.js';
import { MIN_TOUCH_SIZE, SPACE } from '../../constants/theme.js';
import { useColors } from '../../contexts/ColorsContext.js';
import { useSetting } from '../../contexts/StoresContext.js';
import { usePlayNotes } from '../../hooks/usePlayNotes.js';
import { getMidiNotes } from '../../lib/chords/createPosition.js';
import { AppText } from '../controls/AppText.js';
import { Card } from '../layout/Card.js';
import { ListRow } from '../layout/ListRow.js';

/** A major chord in every tuning. */
const PREVIEW_FRETS = [0, 0, 0, 3];

/** Plays a preview when the thumb is released. */
export function StrumSpeedSlider({ value, onChange }) {
  const colors = useColors();
  const tuning = useSetting('tuning');
  const playNotes = usePlayNotes();
  // The slider owns its thumb: passing each new value back would make it jump during a drag.
  const [initialValue] = useState(value);

  return (
    <Card>
      <ListRow label="Strum speed" description={`${value} ms between strings`} />
      <View style={styles.track}>
        <AppText variant="caption" color="secondaryText" isSingleLine>
          Fast
        </AppText>
        <Slider
          accessibilityLabel="Milliseconds between strings"
          minimumValue={STRUM_MS_RANGE.min}
          maximumValue={STRUM_MS_RANGE.max}
          step={5}
          value={initialValue}
          minimumTrackTintColor={colors.accent}
          maximumTrackTintColor={colors.fretboard}
          thumbTintColor={colors.accent}
          style={styles.slider}
          onValueChange={onChange}
          onSlidingComplete={(strumMs) => playNotes(getMidiNotes(PREVIEW_FRETS, tuning), strumMs)}
        />
        <AppText variant="caption" color="secondaryText" isSingleLine>
          Slow
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, paddingHorizontal: SPACE.md },
  slider: { flex: 1, height: MIN_TOUCH_SIZE },
});
