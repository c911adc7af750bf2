import { ScrollView, StyleSheet, View } from 'react-native';

import { SPACE } from '../../constants/theme.js';
import { useColors } from '../../contexts/ColorsContext.js';
import { useSetting } from '../../contexts/StoresContext.js';
import { useOpenChord } from '../../hooks/useOpenChord.js';
import {
  formatChordName,
  formatChordNotes,
  formatSpokenName,
} from '../../lib/chords/chordNames.js';
import { getShapeError, matchShape } from '../../lib/search/matchShape.js';
import { AppText } from '../controls/AppText.js';
import { Touchable } from '../controls/Touchable.js';
import { useCardStyle } from '../layout/Card.js';

function NameCard({ match, isBestMatch }) {
  const accidentals = useSetting('accidentals');
  const openChord = useOpenChord();
  return (
    <Touchable
      label={[formatSpokenName(match, accidentals), match.label].filter(Boolean).join(', ')}
      style={[useCardStyle(isBestMatch), styles.card]}
      onPress={() => openChord(match)}
    >
      <AppText variant="display" isSingleLine>
        {formatChordName(match, accidentals)}
      </AppText>
      <AppText variant="caption" color="secondaryText" isSingleLine>
        {match.label ?? formatChordNotes(match, accidentals)}
      </AppText>
    </Touchable>
  );
}

/** Every name of the shape `frets`. Its height is steady, so the fretboard below does not move. */
export function ShapeNames({ frets }) {
  const matches = matchShape(frets, useSetting('tuning'));
  return (
    <View aria-live="polite" style={[styles.panel, { borderColor: useColors().border }]}>
      {matches.length === 0 ? (
        <AppText isCentered color="secondaryText" style={styles.message}>
          {getShapeError(frets) ?? 'No chord has these notes. Try moving one finger.'}
        </AppText>
      ) : (
        <ScrollView
          key={frets.join()}
          horizontal
          showsHorizontalScrollIndicator={false}
          style={styles.scroller}
          contentContainerStyle={styles.cards}
        >
          {matches.map((match, index) => (
            <NameCard key={match.chordId} match={match} isBestMatch={index === 0} />
          ))}
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { minHeight: 100, justifyContent: 'center', borderBottomWidth: 1 },
  message: { paddingHorizontal: SPACE.md },
  scroller: { flexGrow: 0 },
  cards: { gap: SPACE.sm, paddingHorizontal: SPACE.md, paddingVertical: SPACE.xs },
  card: { minWidth: 88, paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm },
});
