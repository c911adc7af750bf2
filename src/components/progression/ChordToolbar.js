import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../constants/theme.js';
import { useColors } from '../../contexts/ColorsContext.js';
import { moveChord, removeChord } from '../../lib/progressions/progression.js';
import { AppText } from '../controls/AppText.js';
import { Icon } from '../controls/Icon.js';
import { Touchable } from '../controls/Touchable.js';

function ToolbarButton({ icon, text, ...touchableProps }) {
  return (
    <Touchable style={styles.button} {...touchableProps}>
      <Icon name={icon} />
      <AppText variant="badge" color="secondaryText" isSingleLine>
        {text}
      </AppText>
    </Touchable>
  );
}

/** Edits the chord at `chordIndex`. `onEdit` receives the new progression and the new selection. */
export function ChordToolbar({ progression, chordIndex, frets, onEdit }) {
  const navigation = useNavigation();
  const colors = useColors();
  const moveChordTo = (toIndex) => onEdit(moveChord(progression, chordIndex, toIndex), toIndex);

  return (
    <View
      role="toolbar"
      style={[styles.toolbar, { backgroundColor: colors.card, borderColor: colors.border }]}
    >
      <ToolbarButton
        icon="arrow-back"
        text="Earlier"
        label="Move earlier"
        disabled={chordIndex === 0}
        onPress={() => moveChordTo(chordIndex - 1)}
      />
      <ToolbarButton
        icon="arrow-forward"
        text="Later"
        label="Move later"
        disabled={chordIndex === progression.chords.length - 1}
        onPress={() => moveChordTo(chordIndex + 1)}
      />
      <ToolbarButton
        icon="grid-outline"
        text="Voicing"
        label="Choose voicing"
        onPress={() => navigation.navigate('ChooseVoicing', { progression, chordIndex, frets })}
      />
      <ToolbarButton
        icon="trash-outline"
        text="Remove"
        label="Remove chord"
        onPress={() => onEdit(removeChord(progression, chordIndex), null)}
      />
      <ToolbarButton
        icon="checkmark"
        text="Done"
        label="Done"
        onPress={() => onEdit(progression, null)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', justifyContent: 'center', padding: SPACE.xs, borderTopWidth: 1 },
  button: { flex: 1, maxWidth: 120 },
});
