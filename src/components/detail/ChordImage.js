import { PixelRatio, StyleSheet, Text, View } from 'react-native';

import { IMAGE_SIZE } from '../../constants/export.js';
import { FONT_FAMILIES } from '../../constants/theme.js';
import { useSetting } from '../../contexts/StoresContext.js';
import { formatChordName, formatChordNotes } from '../../lib/chords/chordNames.js';
import {
  formatPositionLabel,
  formatTuningLabel,
  listVoicingLabels,
} from '../../lib/chords/positionLabels.js';
import { fitFontSize } from '../../lib/fitFontSize.js';
import { FretboardDiagram } from '../chords/FretboardDiagram.js';

const convertPixelsToPoints = (pixels) => pixels / PixelRatio.get();

function ImageText({ fontFamily, pixelSize, color, children }) {
  const fontSize = convertPixelsToPoints(pixelSize);
  return (
    <Text
      allowFontScaling={false}
      style={{ color, fontFamily, fontSize, lineHeight: 1.35 * fontSize }}
    >
      {children}
    </Text>
  );
}

/** The view that is captured as a PNG. It is laid out so that it covers IMAGE_SIZE device pixels. */
export function ChordImage({ ref, resolvedChord, tuning, stringLabels, colors, onLayout }) {
  const { shownReference, position, positions } = resolvedChord;
  const accidentals = useSetting('accidentals');
  const leftHanded = useSetting('leftHanded');
  const name = formatChordName(shownReference, accidentals);
  const size = {
    width: convertPixelsToPoints(IMAGE_SIZE.width),
    height: convertPixelsToPoints(IMAGE_SIZE.height),
  };
  const primaryText = { fontFamily: FONT_FAMILIES.heavy, color: colors.text };
  const secondaryText = { fontFamily: FONT_FAMILIES.regular, color: colors.secondaryText };

  return (
    <View
      ref={ref}
      testID="chord-image"
      aria-hidden
      collapsable={false}
      style={[styles.image, size, { backgroundColor: colors.background }]}
      onLayout={onLayout}
    >
      <View style={styles.textGroup}>
        <ImageText {...primaryText} pixelSize={fitFontSize(name, 960, 140)}>
          {name}
        </ImageText>
        <ImageText {...secondaryText} pixelSize={48}>
          {formatChordNotes(shownReference, accidentals)}
        </ImageText>
      </View>
      <FretboardDiagram
        position={position}
        tuning={tuning}
        stringLabels={stringLabels}
        colors={colors}
        width={convertPixelsToPoints(660)}
      />
      <View style={styles.textGroup}>
        <ImageText {...primaryText} pixelSize={44}>
          {[formatPositionLabel(position, positions.length), ...listVoicingLabels(position)].join(
            ' · ',
          )}
        </ImageText>
        <ImageText {...secondaryText} pixelSize={36}>
          {formatTuningLabel(tuning) + (leftHanded ? ' · Left-handed' : '')}
        </ImageText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  image: {
    position: 'absolute',
    top: 0,
    left: 0,
    alignItems: 'center',
    justifyContent: 'space-evenly',
  },
  textGroup: { alignItems: 'center' },
});
