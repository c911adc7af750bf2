import { StyleSheet, View } from 'react-native';

import { COLUMN_STYLE, MIN_TOUCH_SIZE, SPACE } from '../../constants/theme.js';
import { MAX_QUERY_LENGTH } from '../../lib/search/searchChords.js';
import { AppText } from '../controls/AppText.js';
import { IconButton } from '../controls/Button.js';
import { Icon } from '../controls/Icon.js';
import { TextField, VERBATIM_INPUT_PROPS } from '../controls/TextField.js';

export function SearchField({ value, onChangeText, autoFocus }) {
  return (
    <View style={styles.container}>
      <View style={styles.field}>
        <TextField
          {...VERBATIM_INPUT_PROPS}
          label="Search chords"
          placeholder="Chord, notes or frets"
          returnKeyType="search"
          maxLength={MAX_QUERY_LENGTH}
          autoFocus={autoFocus}
          value={value}
          onChangeText={onChangeText}
          style={styles.input}
        />
        <View style={styles.icon}>
          <Icon name="search" size={20} color="secondaryText" />
        </View>
        {value !== '' && (
          <IconButton
            icon="close-circle"
            size={20}
            label="Clear search"
            style={styles.clearButton}
            onPress={() => onChangeText('')}
          />
        )}
      </View>
      {value.length >= MAX_QUERY_LENGTH && (
        <AppText variant="caption" color="danger">
          {`Search reads ${MAX_QUERY_LENGTH} characters. For a whole song, use New progression under Recents, Saved.`}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { ...COLUMN_STYLE, gap: SPACE.xs, paddingBottom: SPACE.sm },
  field: { justifyContent: 'center' },
  input: { paddingHorizontal: MIN_TOUCH_SIZE },
  icon: { position: 'absolute', left: 14, pointerEvents: 'none' },
  clearButton: { position: 'absolute', right: 0 },
});
