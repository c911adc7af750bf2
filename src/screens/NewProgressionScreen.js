import { useDeferredValue, useMemo, useState } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet } from 'react-native';

import { Button } from '../components/controls/Button.js';
import { TextField, VERBATIM_INPUT_PROPS } from '../components/controls/TextField.js';
import { BottomBar } from '../components/layout/BottomBar.js';
import { Screen } from '../components/layout/Screen.js';
import { SectionHeading } from '../components/layout/SectionHeading.js';
import { ExtractionPreview } from '../components/progression/ExtractionPreview.js';
import { MAX_TITLE_LENGTH } from '../constants/progressions.js';
import { COLUMN_STYLE, SPACE } from '../constants/theme.js';
import { useConfirmDiscard } from '../hooks/useConfirmAction.js';
import { useUpdateDocument } from '../hooks/useUpdateDocument.js';
import { extractChords, extractTitle } from '../lib/progressions/extractChords.js';
import { createProgression } from '../lib/progressions/progression.js';
import { upsertProgression } from '../lib/storage/savedProgressions.js';

export function NewProgressionScreen({ navigation }) {
  const [songText, setSongText] = useState('');
  const [typedTitle, setTypedTitle] = useState(null);
  const updateProgressions = useUpdateDocument('progressions');
  const deferredSongText = useDeferredValue(songText);
  const extraction = useMemo(() => extractChords(deferredSongText), [deferredSongText]);
  const title = typedTitle ?? extractTitle(deferredSongText);
  const hasSongText = deferredSongText.trim() !== '';
  useConfirmDiscard(hasSongText || title !== '', 'Discard this song?');

  function saveProgression() {
    const progression = createProgression(extraction.chords, title);
    updateProgressions((progressions) => upsertProgression(progressions, progression));
    navigation.replace('Progression', { progression });
  }

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <Screen hasBackButton title="New progression">
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <SectionHeading title="Chords or song" />
          <TextField
            {...VERBATIM_INPUT_PROPS}
            multiline
            label="Chords or song"
            placeholder="Type C G Am F, or paste a whole song with its lyrics"
            value={songText}
            onChangeText={setSongText}
            style={styles.songField}
          />
          {hasSongText && <ExtractionPreview extraction={extraction} />}
          <SectionHeading title="Name" />
          <TextField
            label="Name"
            placeholder="Optional"
            maxLength={MAX_TITLE_LENGTH}
            value={title}
            onChangeText={setTypedTitle}
          />
        </ScrollView>
        <BottomBar>
          <Button
            label="Create progression"
            disabled={hasSongText && extraction.chords.length === 0}
            style={styles.fill}
            onPress={saveProgression}
          />
        </BottomBar>
      </Screen>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { ...COLUMN_STYLE, gap: SPACE.sm, paddingTop: SPACE.sm },
  songField: { height: 180, paddingTop: SPACE.md, textAlignVertical: 'top' },
});
