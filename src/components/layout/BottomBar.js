import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLUMN_STYLE, SPACE } from '../../constants/theme.js';
import { useColors } from '../../contexts/ColorsContext.js';

/** Holds the main action of a stack screen within reach of the thumb. */
export function BottomBar({ children }) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.bar,
        {
          paddingBottom: insets.bottom,
          backgroundColor: colors.surface,
          borderColor: colors.border,
        },
      ]}
    >
      <View style={styles.controls}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1 },
  controls: { ...COLUMN_STYLE, flexDirection: 'row', gap: SPACE.sm, paddingVertical: SPACE.sm },
});
