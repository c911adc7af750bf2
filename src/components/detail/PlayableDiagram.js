import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { MUTED_FRET } from '../../constants/fretboard.js';
import { MIN_TOUCH_SIZE, RADIUS } from '../../constants/theme.js';
import { TUNINGS } from '../../constants/tunings.js';
import { useColors } from '../../contexts/ColorsContext.js';
import { useSetting } from '../../contexts/StoresContext.js';
import { usePlayNotes } from '../../hooks/usePlayNotes.js';
import { convertAccidentalsToWords } from '../../lib/chords/notes.js';
import { describeDiagram } from '../../lib/diagram/describeDiagram.js';
import {
  DIAGRAM_WIDTH,
  LABELLED_DIAGRAM_HEIGHT,
  STRING_SPACING,
} from '../../lib/diagram/geometry.js';
import { FretboardDiagram } from '../chords/FretboardDiagram.js';
import { Touchable } from '../controls/Touchable.js';

/** In points per diagram unit. At the minimum, each string is one touch target wide. */
const MIN_SCALE = MIN_TOUCH_SIZE / STRING_SPACING;

/** The large diagram, as big as its space allows. Tapping a string plays its note. */
export function PlayableDiagram({ position, tuning, stringLabels }) {
  const colors = useColors();
  const leftHanded = useSetting('leftHanded');
  const playNotes = usePlayNotes();
  const [scale, setScale] = useState(MIN_SCALE);
  const { openMidiNotes, stringNames } = TUNINGS[tuning];

  function fitDiagram({ width, height }) {
    setScale(
      Math.max(MIN_SCALE, Math.min(width / DIAGRAM_WIDTH, height / LABELLED_DIAGRAM_HEIGHT)),
    );
  }

  return (
    <View style={styles.container} onLayout={(event) => fitDiagram(event.nativeEvent.layout)}>
      <View style={styles.diagram}>
        <View accessible role="img" aria-label={describeDiagram(position, tuning)}>
          <FretboardDiagram
            position={position}
            tuning={tuning}
            width={DIAGRAM_WIDTH * scale}
            stringLabels={stringLabels}
          />
        </View>
        <View style={[StyleSheet.absoluteFill, styles.strings, leftHanded && styles.mirrored]}>
          {position.frets.map((fret, stringIndex) => (
            <Touchable
              key={stringIndex}
              label={`Play the ${convertAccidentalsToWords(stringNames[stringIndex])} string`}
              disabled={fret === MUTED_FRET}
              style={{ width: STRING_SPACING * scale }}
              onPress={() => playNotes([openMidiNotes[stringIndex] + fret])}
            >
              {({ pressed }) =>
                pressed && <View style={[styles.highlight, { backgroundColor: colors.accent }]} />
              }
            </Touchable>
          ))}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: LABELLED_DIAGRAM_HEIGHT * MIN_SCALE,
  },
  // Out of the flow, so that its size follows the container and never the reverse.
  diagram: { position: 'absolute' },
  strings: { flexDirection: 'row', justifyContent: 'center' },
  mirrored: { flexDirection: 'row-reverse' },
  highlight: { flex: 1, alignSelf: 'stretch', borderRadius: RADIUS.pill, opacity: 0.3 },
});
