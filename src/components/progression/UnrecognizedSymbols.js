import { StyleSheet } from 'react-native';

import { SPACE } from '../../constants/theme.js';
import { AppText } from '../controls/AppText.js';

const MAX_LISTED_SYMBOL_COUNT = 50;

export function UnrecognizedSymbols({ symbols }) {
  if (symbols.length === 0) return null;
  const unlistedCount = symbols.length - MAX_LISTED_SYMBOL_COUNT;
  return (
    <AppText variant="caption" color="danger" style={styles.text}>
      {`Not understood: ${symbols.slice(0, MAX_LISTED_SYMBOL_COUNT).join(', ')}`}
      {unlistedCount > 0 && ` and ${unlistedCount} more`}
    </AppText>
  );
}

const styles = StyleSheet.create({
  text: { paddingHorizontal: SPACE.md, paddingBottom: SPACE.sm },
});
