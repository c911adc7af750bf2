import { memo } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { MAX_FRET, MUTED_FRET, OPEN_FRET, STRING_COUNT } from '../../constants/fretboard.js';
import { NOTE_NAMES } from '../../constants/notes.js';
import { RADIUS, SPACE } from '../../constants/theme.js';
import { TUNINGS } from '../../constants/tunings.js';
import { useColors } from '../../contexts/ColorsContext.js';
import { useSetting } from '../../contexts/StoresContext.js';
import { convertAccidentalsToWords, getPitchClass } from '../../lib/chords/notes.js';
import { AppText } from '../controls/AppText.js';
import { Icon } from '../controls/Icon.js';
import { Touchable } from '../controls/Touchable.js';

const FRETS = Array.from({ length: MAX_FRET }, (_, index) => index + 1);
const CELL_WIDTH = 60;
const CELL_HEIGHT = 48;
const DOT_SIZE = 36;
const BOARD_WIDTH = (STRING_COUNT - 1) * CELL_WIDTH + 2;

const FretCell = memo(function FretCell({ stringIndex, fret, isHeld, onChangeFret }) {
  const colors = useColors();
  const { openMidiNotes, stringNames } = TUNINGS[useSetting('tuning')];
  const noteName =
    NOTE_NAMES[useSetting('accidentals')][getPitchClass(openMidiNotes[stringIndex] + fret)];
  return (
    <Touchable
      role="checkbox"
      label={`${convertAccidentalsToWords(stringNames[stringIndex])} string, fret ${fret}`}
      aria-checked={isHeld}
      style={styles.cell}
      onPress={() => onChangeFret(stringIndex, isHeld ? OPEN_FRET : fret)}
    >
      <View style={[styles.string, { backgroundColor: colors.fretboard }]} />
      {isHeld && (
        <View style={[styles.dot, { backgroundColor: colors.accent }]}>
          <AppText variant="label" color="onAccent" isSingleLine>
            {noteName}
          </AppText>
        </View>
      )}
    </Touchable>
  );
});

function MuteToggle({ stringIndex, fret, onChangeFret }) {
  const stringName = TUNINGS[useSetting('tuning')].stringNames[stringIndex];
  const isMuted = fret === MUTED_FRET;
  return (
    <Touchable
      role="checkbox"
      label={`Mute the ${convertAccidentalsToWords(stringName)} string`}
      aria-checked={isMuted}
      style={[styles.cell, styles.muteToggle]}
      onPress={() => onChangeFret(stringIndex, isMuted ? OPEN_FRET : MUTED_FRET)}
    >
      <AppText variant="label" isSingleLine>
        {stringName}
      </AppText>
      {fret <= OPEN_FRET && (
        <Icon name={isMuted ? 'close' : 'ellipse-outline'} size={20} color="secondaryText" />
      )}
    </Touchable>
  );
}

/** A tappable neck. `onChangeFret(stringIndex, fret)` reports a held, open or muted string. */
export function FretboardInput({ frets, onChangeFret }) {
  const colors = useColors();
  const rowStyle = { flexDirection: useSetting('leftHanded') ? 'row-reverse' : 'row' };
  return (
    <ScrollView contentContainerStyle={styles.neck}>
      <View style={rowStyle}>
        {frets.map((fret, stringIndex) => (
          <MuteToggle
            key={stringIndex}
            stringIndex={stringIndex}
            fret={fret}
            onChangeFret={onChangeFret}
          />
        ))}
      </View>
      <View style={[styles.nut, { backgroundColor: colors.text }]} />
      {FRETS.map((fret) => (
        <View key={fret} style={[styles.fretRow, rowStyle]}>
          <AppText
            aria-hidden
            variant="caption"
            color="secondaryText"
            isSingleLine
            style={styles.fretNumber}
          >
            {fret}
          </AppText>
          <View style={[styles.fretWire, { backgroundColor: colors.fretboard }]} />
          {frets.map((heldFret, stringIndex) => (
            <FretCell
              key={stringIndex}
              stringIndex={stringIndex}
              fret={fret}
              isHeld={heldFret === fret}
              onChangeFret={onChangeFret}
            />
          ))}
        </View>
      ))}
      <SafeAreaView edges={['bottom']} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  neck: { alignItems: 'center', paddingVertical: SPACE.md },
  nut: { width: BOARD_WIDTH, height: 6 },
  fretRow: { alignItems: 'center', justifyContent: 'center' },
  fretNumber: { position: 'absolute', left: -SPACE.md },
  fretWire: { position: 'absolute', bottom: 0, width: BOARD_WIDTH, height: 2 },
  cell: { width: CELL_WIDTH, height: CELL_HEIGHT },
  muteToggle: { justifyContent: 'flex-start', gap: 2 },
  string: { position: 'absolute', width: 2, height: CELL_HEIGHT },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
