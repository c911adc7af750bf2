import { useDeferredValue, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipBar } from '../../components/controls/Chip.js';
import { SwipeArea } from '../../components/controls/SwipeArea.js';
import { ExportButton } from '../../components/layout/ExportButton.js';
import { Screen } from '../../components/layout/Screen.js';
import { LibraryGrid } from '../../components/library/LibraryGrid.js';
import { RootSelector } from '../../components/library/RootSelector.js';
import { NOTE_NAMES } from '../../constants/notes.js';
import { SPACE } from '../../constants/theme.js';
import { useSetting } from '../../contexts/StoresContext.js';
import { useHandoutActions } from '../../hooks/useHandoutActions.js';
import { useHapticTap } from '../../hooks/useHapticTap.js';
import { useUpdateSettings } from '../../hooks/useUpdateDocument.js';
import { FAMILY_NAMES, listFamilyChordIds } from '../../lib/chords/families.js';
import { getPitchClass } from '../../lib/chords/notes.js';

export function LibraryScreen() {
  const root = useSetting('lastRoot');
  const accidentals = useSetting('accidentals');
  const [family, setFamily] = useState('all');
  const updateSettings = useUpdateSettings();
  const playHapticTap = useHapticTap();

  // The chips update synchronously, and the grid in an interruptible render.
  const gridRoot = useDeferredValue(root);
  const gridFamily = useDeferredValue(family);

  const handoutTitle = `${FAMILY_NAMES[family]} ${NOTE_NAMES[accidentals][root]} chords`;
  const handoutActions = useHandoutActions(() => ({
    title: handoutTitle,
    chords: listFamilyChordIds(root, family).map((chordId) => ({ chordId })),
  }));

  function selectRoot(nextRoot) {
    if (nextRoot === root) return;
    playHapticTap();
    updateSettings({ lastRoot: nextRoot });
  }

  return (
    <Screen
      title="Koa Chords"
      actions={
        <ExportButton label="Export these chords" title={handoutTitle} actions={handoutActions} />
      }
    >
      <View style={styles.filters}>
        <RootSelector selectedRoot={root} onSelect={selectRoot} />
        <ChipBar label="Chord family">
          {Object.entries(FAMILY_NAMES).map(([id, name]) => (
            <Chip key={id} text={name} isSelected={id === family} onPress={() => setFamily(id)} />
          ))}
        </ChipBar>
      </View>
      <SwipeArea
        testID="root-swipe"
        style={styles.grid}
        onSwipe={(step) => selectRoot(getPitchClass(root + step))}
      >
        <LibraryGrid root={gridRoot} family={gridFamily} />
      </SwipeArea>
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { paddingVertical: SPACE.sm },
  grid: { flex: 1 },
});
