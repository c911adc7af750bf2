import { StyleSheet } from 'react-native';

import { RADIUS, SPACE } from '../../constants/theme.js';
import { useColors } from '../../contexts/ColorsContext.js';
import { AppText } from './AppText.js';
import { Icon } from './Icon.js';
import { Touchable } from './Touchable.js';

/** The filled button for the main action of a screen. */
export function Button({ label, icon, style, ...touchableProps }) {
  const colors = useColors();
  return (
    <Touchable
      label={label}
      style={[styles.button, { backgroundColor: colors.accent }, style]}
      {...touchableProps}
    >
      {icon && <Icon name={icon} size={20} color="onAccent" />}
      <AppText variant="label" color="onAccent" isSingleLine style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

export function TextButton({ label, text = label, ...touchableProps }) {
  return (
    <Touchable label={label} style={styles.textButton} {...touchableProps}>
      <AppText variant="label" color="accent" isSingleLine>
        {text}
      </AppText>
    </Touchable>
  );
}

export function IconButton({ icon, size = 24, ...touchableProps }) {
  return (
    <Touchable {...touchableProps}>
      <Icon name={icon} size={size} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    gap: SPACE.sm,
    minHeight: SPACE.xxl,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.card,
  },
  label: { flexShrink: 1, fontSize: 16 },
  textButton: { paddingHorizontal: SPACE.sm },
});
