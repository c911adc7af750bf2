import { StyleSheet, View } from 'react-native';

import { COLUMN_STYLE } from '../../constants/theme.js';
import { findAdjacentPosition } from '../../lib/chords/resolveChord.js';
import { IconButton } from '../controls/Button.js';
import { SwipeArea } from '../controls/SwipeArea.js';

/** Moves through `positions` with buttons beside `children` or a swipe across them. */
export function PositionPager({ positions, position, onSelect, onSwipeActiveChange, children }) {
  const findPosition = (step) => findAdjacentPosition(positions, position, step);

  function stepPosition(step) {
    const nextPosition = findPosition(step);
    if (nextPosition) onSelect(nextPosition);
  }

  return (
    <View style={styles.pager}>
      <IconButton
        icon="chevron-back"
        size={30}
        label="Previous position"
        disabled={!findPosition(-1)}
        onPress={() => stepPosition(-1)}
      />
      <SwipeArea
        testID="position-swipe"
        style={styles.page}
        onSwipe={stepPosition}
        onActiveChange={onSwipeActiveChange}
      >
        {children}
      </SwipeArea>
      <IconButton
        icon="chevron-forward"
        size={30}
        label="Next position"
        disabled={!findPosition(1)}
        onPress={() => stepPosition(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pager: { ...COLUMN_STYLE, flexGrow: 1, flexDirection: 'row', padding: 0 },
  page: { flex: 1 },
});
