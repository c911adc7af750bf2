import { StyleSheet, TextInput } from 'react-native';

import { SPACE, TEXT_STYLES } from '../../constants/theme.js';
import { useColors } from '../../contexts/ColorsContext.js';
import { useCardStyle } from '../layout/Card.js';

/** The props that stop a keyboard from changing chord names. */
export const VERBATIM_INPUT_PROPS = {
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
  spellCheck: false,
};

export function TextField({ label, style, ...inputProps }) {
  const colors = useColors();
  return (
    <TextInput
      aria-label={label}
      placeholderTextColor={colors.secondaryText}
      cursorColor={colors.accent}
      style={[useCardStyle(), styles.input, { color: colors.text }, style]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    ...TEXT_STYLES.body,
    minHeight: SPACE.xxl,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
  },
});
