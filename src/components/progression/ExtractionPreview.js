import { StyleSheet } from 'react-native';

import { SPACE } from '../../constants/theme.js';
import { formatChordCount, formatChordList } from '../../lib/progressions/progressionLabels.js';
import { AppText } from '../controls/AppText.js';
import { Card } from '../layout/Card.js';
import { ListRow } from '../layout/ListRow.js';
import { UnrecognizedSymbols } from './UnrecognizedSymbols.js';

const NO_CHORDS_MESSAGE =
  'No chords found. Put them on a line of their own, or in brackets like [Am].';

/** Shows what extractChords made of the text. */
export function ExtractionPreview({ extraction }) {
  const { chords, unrecognizedSymbols, error } = extraction;
  return (
    <Card aria-live="polite">
      {chords.length > 0 ? (
        <ListRow
          label={`${formatChordCount(chords)} found`}
          description={formatChordList(chords)}
        />
      ) : (
        <AppText color="danger" style={styles.error}>
          {error ?? NO_CHORDS_MESSAGE}
        </AppText>
      )}
      <UnrecognizedSymbols symbols={unrecognizedSymbols} />
    </Card>
  );
}

const styles = StyleSheet.create({ error: { padding: SPACE.md } });
