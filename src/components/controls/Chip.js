import { ScrollView, StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, RADIUS, SPACE } from '../../constants/theme.js';
import { useColors } from '../../contexts/ColorsContext.js';
import { AppText } from './AppText.js';
import { Touchable } from './Touchable.js';

export function Chip({ text, label = text, isSelected, ...touchableProps }) {
  const colors = useColors();
  const colorStyle = isSelected
    ? { backgroundColor: colors.accent, borderColor: colors.accent }
    : { backgroundColor: colors.card, borderColor: colors.border };
  return (
    <Touchable label={label} role="radio" aria-checked={isSelected} {...touchableProps}>
      <View style={[styles.pill, colorStyle]}>
        <AppText variant="label" color={isSelected ? 'onAccent' : 'secondaryText'} isSingleLine>
          {text}
        </AppText>
      </View>
    </Touchable>
  );
}

/** A horizontally scrolling row of chips. */
export function ChipBar({ label, ...scrollViewProps }) {
  return (
    <View role="radiogroup" aria-label={label}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.bar}
        {...scrollViewProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: 36,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 14,
    borderWidth: 1,
    borderRadius: RADIUS.pill,
  },
  bar: { gap: SPACE.sm, paddingHorizontal: SPACE.md },
});
