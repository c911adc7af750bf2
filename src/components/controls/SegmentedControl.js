import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACE } from '../../constants/theme.js';
import { useColors } from '../../contexts/ColorsContext.js';
import { Card } from '../layout/Card.js';
import { AppText } from './AppText.js';
import { Touchable } from './Touchable.js';

/** Picks one key of `labelsByValue`. `isSecondary` leaves the accent to a button beside it. */
export function SegmentedControl({ label, labelsByValue, value, onChange, isSecondary, style }) {
  const colors = useColors();
  const selectedStyle = { backgroundColor: isSecondary ? colors.border : colors.accent };
  const selectedTextColor = isSecondary ? 'text' : 'onAccent';
  return (
    <Card role="radiogroup" aria-label={label} style={[styles.control, style]}>
      {Object.entries(labelsByValue).map(([optionValue, optionLabel]) => {
        const isSelected = optionValue === value;
        return (
          <Touchable
            key={optionValue}
            role="radio"
            label={optionLabel}
            aria-checked={isSelected}
            style={styles.target}
            onPress={() => onChange(optionValue)}
          >
            <View style={[styles.option, isSelected && selectedStyle]}>
              <AppText
                variant="label"
                color={isSelected ? selectedTextColor : 'secondaryText'}
                isSingleLine
              >
                {optionLabel}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  control: { flexDirection: 'row', paddingHorizontal: SPACE.xs },
  target: { flex: 1, alignItems: 'stretch', paddingVertical: SPACE.xs },
  option: {
    minHeight: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
  },
});
