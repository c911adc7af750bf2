import { Text } from 'react-native';

import { TEXT_STYLES } from '../../constants/theme.js';
import { useColors } from '../../contexts/ColorsContext.js';

const SINGLE_LINE_PROPS = {
  numberOfLines: 1,
  adjustsFontSizeToFit: true,
  maxFontSizeMultiplier: 1.4,
};

/**
 * Themed text. `variant` is a key of TEXT_STYLES and `color` a theme colour name. `isSingleLine`
 * shrinks the text to fit a control of fixed size.
 */
export function AppText({
  variant = 'body',
  color = 'text',
  isCentered,
  isSingleLine,
  style,
  ...textProps
}) {
  const colors = useColors();
  return (
    <Text
      {...(isSingleLine && SINGLE_LINE_PROPS)}
      {...textProps}
      style={[
        TEXT_STYLES[variant],
        { color: colors[color] },
        isCentered && { textAlign: 'center' },
        style,
      ]}
    />
  );
}
