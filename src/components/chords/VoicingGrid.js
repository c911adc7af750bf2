import chunk from 'lodash/chunk.js';
import groupBy from 'lodash/groupBy.js';
import { useState } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { SPACE } from '../../constants/theme.js';
import { useGridLayout } from '../../hooks/useGridLayout.js';
import { areFretsEqual, formatFrets } from '../../lib/chords/frets.js';
import { listVoicingLabels } from '../../lib/chords/positionLabels.js';
import { listVoicingFilters } from '../../lib/chords/voicingFilters.js';
import { Chip, ChipBar } from '../controls/Chip.js';
import { SectionHeading } from '../layout/SectionHeading.js';
import { DiagramCard } from './DiagramCard.js';

/** `voicings` grouped by base fret under filter chips, with `selectedFrets` highlighted. */
export function VoicingGrid({ voicings, tuning, selectedFrets, onSelect }) {
  const [filterIndex, setFilterIndex] = useState(0);
  const { columnCount, cellWidth } = useGridLayout({ minCellWidth: 90, gap: SPACE.sm });
  const filters = listVoicingFilters(voicings);
  const voicingsByBaseFret = groupBy(filters[filterIndex].voicings, 'baseFret');
  const sections = Object.entries(voicingsByBaseFret).map(([baseFret, fretVoicings]) => ({
    key: `Fret ${baseFret}`,
    data: chunk(fretVoicings, columnCount),
  }));

  const renderCard = (voicing) => (
    <DiagramCard
      key={voicing.index}
      title={formatFrets(voicing.frets)}
      spokenTitle={`Voicing ${formatFrets(voicing.frets)}`}
      position={voicing}
      tuning={tuning}
      badges={listVoicingLabels(voicing)}
      width={cellWidth}
      isSelected={areFretsEqual(voicing.frets, selectedFrets)}
      onPress={() => onSelect(voicing)}
    />
  );

  return (
    <>
      <View style={styles.filters}>
        <ChipBar label="Kind of voicing">
          {filters.map((filter, index) => (
            <Chip
              key={filter.name}
              text={`${filter.name} ${filter.voicings.length}`}
              isSelected={index === filterIndex}
              onPress={() => setFilterIndex(index)}
            />
          ))}
        </ChipBar>
      </View>
      <SectionList
        key={filterIndex}
        sections={sections}
        renderSectionHeader={({ section }) => <SectionHeading title={section.key} />}
        renderItem={({ item }) => <View style={styles.row}>{item.map(renderCard)}</View>}
        ListFooterComponent={<SafeAreaView edges={['bottom']} />}
        initialNumToRender={5}
        maxToRenderPerBatch={3}
        updateCellsBatchingPeriod={16}
        windowSize={3}
        stickySectionHeadersEnabled={false}
        contentContainerStyle={styles.content}
      />
    </>
  );
}

const styles = StyleSheet.create({
  filters: { paddingTop: SPACE.sm, paddingBottom: SPACE.xs },
  content: { paddingHorizontal: SPACE.md, paddingBottom: SPACE.md },
  row: { flexDirection: 'row', gap: SPACE.sm, paddingVertical: SPACE.xs },
});
