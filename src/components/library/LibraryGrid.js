import { memo } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { SPACE } from '../../constants/theme.js';
import { useSetting } from '../../contexts/StoresContext.js';
import { useGridLayout } from '../../hooks/useGridLayout.js';
import { useOpenChord } from '../../hooks/useOpenChord.js';
import { formatChordName, formatSpokenName } from '../../lib/chords/chordNames.js';
import { listFamilyChordIds } from '../../lib/chords/families.js';
import { listVoicingLabels } from '../../lib/chords/positionLabels.js';
import { getPositions } from '../../lib/chords/positions.js';
import { DiagramCard } from '../chords/DiagramCard.js';

const LibraryCard = memo(function LibraryCard({ chordId, width }) {
  const accidentals = useSetting('accidentals');
  const tuning = useSetting('tuning');
  const openChord = useOpenChord();
  const [position] = getPositions(chordId, tuning);
  return (
    <DiagramCard
      title={formatChordName({ chordId }, accidentals)}
      spokenTitle={formatSpokenName({ chordId }, accidentals)}
      position={position}
      tuning={tuning}
      badges={listVoicingLabels(position)}
      width={width}
      onPress={() => openChord({ chordId })}
    />
  );
});

export const LibraryGrid = memo(function LibraryGrid({ root, family }) {
  const { columnCount, cellWidth } = useGridLayout({ minCellWidth: 150, gap: SPACE.md });
  return (
    <FlatList
      // A new family starts at the top. A new root keeps the scroll offset and reuses the cards.
      key={`${family} ${columnCount}`}
      keyExtractor={(_, index) => String(index)}
      data={listFamilyChordIds(root, family)}
      renderItem={({ item }) => <LibraryCard chordId={item} width={cellWidth} />}
      numColumns={columnCount}
      initialNumToRender={4}
      maxToRenderPerBatch={2}
      windowSize={3}
      columnWrapperStyle={styles.row}
      contentContainerStyle={styles.content}
    />
  );
});

const styles = StyleSheet.create({
  row: { gap: SPACE.md, paddingBottom: SPACE.md },
  content: { paddingHorizontal: SPACE.md, paddingTop: SPACE.xs },
});
