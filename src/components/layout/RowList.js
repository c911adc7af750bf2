import { useEffect, useRef } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { COLUMN_STYLE, SPACE } from '../../constants/theme.js';

function listSectionItems({ key, heading, data, getKey, renderRow }) {
  const rowItems = data.map((entry) => ({
    key: `${key} ${getKey(entry)}`,
    renderContent: () => renderRow(entry),
  }));
  return heading && data.length > 0
    ? [{ key, renderContent: () => heading }, ...rowItems]
    : rowItems;
}

/**
 * A virtualized column of cards. Each section is `{ key, heading?, data, getKey, renderRow }`, and
 * one without data is left out. A change of `scrollResetKey` scrolls to the top.
 */
export function RowList({ sections, header, emptyMessage, scrollResetKey }) {
  const listRef = useRef(null);

  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  return (
    <FlatList
      ref={listRef}
      data={sections.flatMap(listSectionItems)}
      renderItem={({ item }) => <View style={styles.item}>{item.renderContent()}</View>}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.item}
      ListEmptyComponent={emptyMessage}
      initialNumToRender={7}
      maxToRenderPerBatch={2}
      windowSize={3}
      automaticallyAdjustKeyboardInsets
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { ...COLUMN_STYLE, paddingTop: SPACE.xs, paddingBottom: SPACE.xxl },
  item: { paddingBottom: SPACE.sm },
});
