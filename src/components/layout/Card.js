import { StyleSheet, View } from 'react-native';

import { RADIUS } from '../../constants/theme.js';
import { useColors } from '../../contexts/ColorsContext.js';

export function useCardStyle(isSelected = false) {
  const colors = useColors();
  return [
    styles.card,
    { backgroundColor: colors.card, borderColor: colors.border },
    isSelected && { borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}` },
  ];
}

export function Card({ style, ...viewProps }) {
  return <View style={[useCardStyle(), style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: RADIUS.card },
});
