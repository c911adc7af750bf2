import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { TextButton } from '../../components/controls/Button.js';
import { SegmentedControl } from '../../components/controls/SegmentedControl.js';
import { Screen } from '../../components/layout/Screen.js';
import { LoadFailureNotice } from '../../components/recents/LoadFailureNotice.js';
import { RecentList } from '../../components/recents/RecentList.js';
import { SavedList } from '../../components/recents/SavedList.js';
import { COLUMN_STYLE, SPACE } from '../../constants/theme.js';
import { useStoredValue } from '../../contexts/StoresContext.js';
import { useConfirmAction } from '../../hooks/useConfirmAction.js';
import { useUpdateDocument } from '../../hooks/useUpdateDocument.js';

const LIST_LABELS = { recent: 'Recent', saved: 'Saved' };

const CLEAR_PROMPT = {
  title: 'Clear all recent chords?',
  message: 'Your favourites and progressions stay.',
  confirmLabel: 'Clear all',
};

export function RecentsScreen() {
  const [listName, setListName] = useState('recent');
  const hasRecents = useStoredValue('recents', (recents) => recents.length > 0);
  const updateRecents = useUpdateDocument('recents');
  const confirmAction = useConfirmAction();
  const isRecentList = listName === 'recent';

  const clearRecents = () => confirmAction(CLEAR_PROMPT, () => updateRecents(() => []));

  return (
    <Screen
      title="Recents"
      actions={
        isRecentList && hasRecents && <TextButton label="Clear all" onPress={clearRecents} />
      }
    >
      <View style={styles.listSelector}>
        <SegmentedControl
          label="List"
          labelsByValue={LIST_LABELS}
          value={listName}
          onChange={setListName}
        />
        <LoadFailureNotice />
      </View>
      {isRecentList ? <RecentList /> : <SavedList />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  listSelector: { ...COLUMN_STYLE, gap: SPACE.sm, paddingBottom: SPACE.sm },
});
