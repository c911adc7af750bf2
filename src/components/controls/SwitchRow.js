import { Switch, View } from 'react-native';

import { THEME_COLORS } from '../../constants/theme.js';
import { useColors } from '../../contexts/ColorsContext.js';
import { ListRow } from '../layout/ListRow.js';

/** A row that toggles wherever it is tapped. */
export function SwitchRow({ value, onChange, ...rowProps }) {
  const colors = useColors();
  return (
    <ListRow role="switch" aria-checked={value} onPress={() => onChange(!value)} {...rowProps}>
      <View aria-hidden pointerEvents="none">
        <Switch
          value={value}
          trackColor={{ true: colors.accent, false: colors.fretboard }}
          thumbColor={THEME_COLORS.light.card}
        />
      </View>
    </ListRow>
  );
}
