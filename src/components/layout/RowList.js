import { useEffect, useRef } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';

import { COLUMN_STYLE, SPACE } from '../../constants/theme.js';

function renderSpaced(element) {
  return element ? <View style={styles.spaced}>{element}</View> : null;
}

/**
 * A virtualized column of cards. Each section is `{ key, heading?, data, getKey, renderRow }`, and
 * one without data is left out. A change of `scrollResetKey` scrolls to the top.
 */
export function RowList({ sections, header, emptyMessage, scrollResetKey }) {
  const listRef = useRef(null);

  useEffect(() => {
    listRef.current.getScrollResponder().scrollTo({ y: 0, animated: false });
  }, [scrollResetKey]);

  return (
    <SectionList
      ref={listRef}
      sections={sections
        .filter(({ data }) => data.length > 0)
        .map((section) => ({ ...section, keyExtractor: section.getKey }))}
      renderSectionHeader={({ section }) => renderSpaced(section.heading)}
      renderItem={({ item, section }) => renderSpaced(section.renderRow(item))}
      ListHeaderComponent={renderSpaced(header)}
      ListEmptyComponent={emptyMessage}
      initialNumToRender={8}
      maxToRenderPerBatch={4}
      windowSize={3}
      stickySectionHeadersEnabled={false}
      automaticallyAdjustKeyboardInsets
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { ...COLUMN_STYLE, paddingTop: SPACE.xs, paddingBottom: SPACE.xxl },
  spaced: { paddingBottom: SPACE.sm },
});
