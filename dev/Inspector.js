import { useState } from 'react';
import { Button, Pressable, SectionList, StyleSheet, Text, TextInput, View } from 'react-native';

function listSections({ systemSearch, widgets }, query) {
  const widgetEntries = (widgets.snapshot?.recents ?? []).map(({ displayName, url }) => ({
    title: displayName,
    url,
  }));
  const isMatch = ({ title, keywords = [] }) =>
    [title, ...keywords].some((keyword) => keyword.toLowerCase().startsWith(query.toLowerCase()));
  return [
    { key: 'Widget', data: widgetEntries.filter(isMatch) },
    { key: 'Android shortcuts', data: systemSearch.shortcuts.filter(isMatch) },
    { key: 'Spotlight index', data: systemSearch.entries.filter(isMatch) },
  ];
}

/** Lists what the app sent to the fake system search and widgets. A tap opens the entry's link. */
export function Inspector({ services, onOpenUrl, onClose }) {
  const [query, setQuery] = useState('');
  return (
    <View style={styles.inspector}>
      <Button title="Close inspector" onPress={onClose} />
      <TextInput
        style={styles.input}
        placeholder="Filter by keyword"
        autoCapitalize="none"
        onChangeText={setQuery}
      />
      <SectionList
        sections={listSections(services, query)}
        keyExtractor={(entry) => entry.url}
        keyboardShouldPersistTaps="handled"
        renderSectionHeader={({ section }) => (
          <Text style={styles.heading}>{`${section.key} (${section.data.length})`}</Text>
        )}
        renderItem={({ item }) => (
          <Pressable role="link" style={styles.entry} onPress={() => onOpenUrl(item.url)}>
            <Text style={styles.title}>{[item.title, item.notes].filter(Boolean).join(' · ')}</Text>
            <Text>{item.url}</Text>
            {item.keywords && <Text>{item.keywords.join(', ')}</Text>}
          </Pressable>
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  inspector: { flex: 1, gap: 8, padding: 16, paddingTop: 64, backgroundColor: 'white' },
  input: { padding: 12, borderWidth: 1 },
  heading: { padding: 8, fontWeight: 'bold', backgroundColor: 'gainsboro' },
  entry: { padding: 8 },
  title: { fontWeight: 'bold' },
});
