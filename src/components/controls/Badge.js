import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACE } from '../../constants/theme.js';
import { useColors } from '../../contexts/ColorsContext.js';
import { AppText } from './AppText.js';

export function Badge({ text }) {
  return (
    <View style={[styles.badge, { backgroundColor: useColors().surface }]}>
      <AppText variant="badge" color="secondaryText" isSingleLine>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: SPACE.sm,
    paddingVertical: 2,
    borderRadius: RADIUS.pill,
  },
});
