import { useNavigation } from '@react-navigation/native';

import { useStoredValue } from '../../contexts/StoresContext.js';
import { useCurrentTime } from '../../hooks/useCurrentTime.js';
import { useOpenChord } from '../../hooks/useOpenChord.js';
import { useUpdateDocument } from '../../hooks/useUpdateDocument.js';
import { getChordKey } from '../../lib/chords/references.js';
import { formatRelativeTime } from '../../lib/formatRelativeTime.js';
import { removeRecent } from '../../lib/storage/recents.js';
import { EmptyMessage } from '../layout/EmptyMessage.js';
import { RowList } from '../layout/RowList.js';
import { DeletableChordRow } from './DeletableChordRow.js';

export function RecentList() {
  const navigation = useNavigation();
  const recents = useStoredValue('recents');
  const updateRecents = useUpdateDocument('recents');
  const currentTime = useCurrentTime();
  const openChord = useOpenChord();

  const renderRow = (recent) => (
    <DeletableChordRow
      reference={recent}
      caption={recent.viewedAt && `Viewed ${formatRelativeTime(recent.viewedAt, currentTime)}`}
      onSelect={openChord}
      onDelete={() => updateRecents((entries) => removeRecent(entries, recent))}
    />
  );

  return (
    <RowList
      sections={[{ key: 'recents', data: recents, getKey: getChordKey, renderRow }]}
      emptyMessage={
        <EmptyMessage
          icon="time-outline"
          message="Chords you open will appear here."
          action={{ label: 'Browse chords', onPress: () => navigation.navigate('Library') }}
        />
      }
    />
  );
}
