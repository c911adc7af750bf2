import { memo, useEffect, useRef } from 'react';
import { FlatList, StyleSheet, useWindowDimensions } from 'react-native';

import { SPACE } from '../../constants/theme.js';
import { useSetting } from '../../contexts/StoresContext.js';
import { useGridLayout } from '../../hooks/useGridLayout.js';
import { formatChordName, formatSpokenName } from '../../lib/chords/chordNames.js';
import { listVoicingLabels } from '../../lib/chords/positionLabels.js';
import { DiagramCard } from '../chords/DiagramCard.js';

const StepCard = memo(function StepCard({ step, index, width, isSelected, onSelect }) {
  const { reference, position, isChosen, isBassMissing } = step;
  const accidentals = useSetting('accidentals');
  return (
    <DiagramCard
      title={formatChordName(reference, accidentals)}
      spokenTitle={`Chord ${index + 1}, ${formatSpokenName(reference, accidentals)}`}
      position={position}
      tuning={useSetting('tuning')}
      badges={[
        isChosen && 'Your pick',
        isBassMissing && 'No bass',
        ...listVoicingLabels(position),
      ].filter(Boolean)}
      width={width}
      isSelected={isSelected}
      onPress={() => onSelect(index, position)}
    />
  );
});

/** The diagrams of resolved `steps` side by side, scrolled to show `highlightedIndex`. */
export function ProgressionGrid({ steps, highlightedIndex, onSelect, header, footer }) {
  const listRef = useRef(null);
  // Four chords fit across most phones, and a tablet shows them at full size.
  const minCellWidth = useWindowDimensions().width < 600 ? 76 : 140;
  const { columnCount, cellWidth } = useGridLayout({ minCellWidth, gap: SPACE.sm });
  const highlightedRowIndex = steps[highlightedIndex] && Math.floor(highlightedIndex / columnCount);

  useEffect(() => {
    if (highlightedRowIndex === undefined) return;
    listRef.current.scrollToIndex({ index: highlightedRowIndex, viewPosition: 0.5 });
  }, [highlightedRowIndex]);

  return (
    <FlatList
      ref={listRef}
      key={columnCount}
      data={steps}
      keyExtractor={(_, index) => String(index)}
      renderItem={({ item, index }) => (
        <StepCard
          step={item}
          index={index}
          width={cellWidth}
          isSelected={index === highlightedIndex}
          onSelect={onSelect}
        />
      )}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      numColumns={columnCount}
      initialNumToRender={3}
      maxToRenderPerBatch={2}
      updateCellsBatchingPeriod={16}
      windowSize={2}
      keyboardShouldPersistTaps="handled"
      columnWrapperStyle={styles.row}
      contentContainerStyle={styles.content}
      onScrollToIndexFailed={({ index, averageItemLength }) =>
        listRef.current.scrollToOffset({ offset: index * averageItemLength })
      }
    />
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACE.sm, paddingTop: SPACE.sm },
  content: { padding: SPACE.md },
});
