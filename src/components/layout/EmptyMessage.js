import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACE } from '../../constants/theme.js';
import { useColors } from '../../contexts/ColorsContext.js';
import { AppText } from '../controls/AppText.js';
import { Button } from '../controls/Button.js';
import { Icon } from '../controls/Icon.js';

/** A ringed icon, a `message` and an optional `action` of `{ label, onPress }`. */
export function EmptyMessage({ icon, message, action }) {
  const colors = useColors();
  return (
    <View style={styles.container}>
      <View
        style={[styles.iconFrame, { backgroundColor: colors.card, borderColor: colors.accent }]}
      >
        <Icon name={icon} size={30} />
      </View>
      <AppText isCentered color="secondaryText" style={styles.message}>
        {message}
      </AppText>
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xl,
  },
  iconFrame: {
    width: 72,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: RADIUS.pill,
  },
  message: { width: '100%', maxWidth: 320 },
  action: { paddingHorizontal: SPACE.lg },
});
