import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../constants/theme.js';
import { useStoredValue } from '../../contexts/StoresContext.js';
import { getChordKey } from '../../lib/chords/references.js';
import { ChordRow } from '../chords/ChordRow.js';
import { Card } from '../layout/Card.js';
import { ListRow } from '../layout/ListRow.js';
import { RowList } from '../layout/RowList.js';
import { SectionHeading } from '../layout/SectionHeading.js';

const EXAMPLES = [
  { icon: 'text-outline', query: 'F#m7', description: 'A chord name, however you write it' },
  { icon: 'musical-note-outline', query: 'C E G', description: 'Notes, in any order' },
  { icon: 'keypad-outline', query: '0232', description: 'Frets, one for each string' },
  { icon: 'albums-outline', query: 'C G Am F', description: 'Several chords, as a progression' },
];

/** What an empty query shows: recently viewed chords, or example queries if there are none. */
export function SearchStart({ header, icon, onSelect, onSelectExample }) {
  const recentsSection = {
    key: 'recents',
    heading: <SectionHeading title="Recently viewed" />,
    data: useStoredValue('recents'),
    getKey: getChordKey,
    renderRow: (recent) => <ChordRow reference={recent} icon={icon} onSelect={onSelect} />,
  };
  const examples = (
    <View style={styles.examples}>
      <SectionHeading title="Try searching for" />
      <Card>
        {EXAMPLES.map(({ query, ...rowProps }) => (
          <ListRow key={query} label={query} onPress={() => onSelectExample(query)} {...rowProps} />
        ))}
      </Card>
    </View>
  );
  return <RowList header={header} sections={[recentsSection]} emptyMessage={examples} />;
}

const styles = StyleSheet.create({ examples: { gap: SPACE.sm } });
