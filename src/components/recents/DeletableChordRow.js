import { StyleSheet, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { SPACE } from '../../constants/theme.js';
import { ChordRow } from '../chords/ChordRow.js';
import { AppText } from '../controls/AppText.js';
import { Icon } from '../controls/Icon.js';

const DELETE_DISTANCE = 96;
const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: 'Delete' }];

function renderDeleteIndicator() {
  return (
    <View aria-hidden style={styles.indicator}>
      <Icon name="trash-outline" color="danger" />
      <AppText variant="label" color="danger" isSingleLine>
        Delete
      </AppText>
    </View>
  );
}

/** A ChordRow that a swipe to the left or an accessibility action deletes. */
export function DeletableChordRow({ onDelete, ...rowProps }) {
  return (
    <Swipeable
      rightThreshold={DELETE_DISTANCE}
      renderRightActions={renderDeleteIndicator}
      onSwipeableOpen={onDelete}
    >
      <ChordRow
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={onDelete}
        {...rowProps}
      />
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  indicator: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACE.xs,
    paddingRight: SPACE.md,
  },
});
