import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../constants/theme.js';
import { AppText } from '../controls/AppText.js';
import { Icon } from '../controls/Icon.js';
import { Touchable } from '../controls/Touchable.js';

/** A label with an optional icon, description and trailing `children`. `onPress` makes it a control. */
export function ListRow({ icon, label, description, children, ...touchableProps }) {
  const content = (
    <>
      {icon && <Icon name={icon} />}
      <View style={styles.texts}>
        <AppText variant="label">{label}</AppText>
        {description && (
          <AppText variant="caption" color="secondaryText">
            {description}
          </AppText>
        )}
      </View>
      {children}
    </>
  );
  if (!touchableProps.onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable label={label} accessibilityHint={description} style={styles.row} {...touchableProps}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: 56,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm + SPACE.xs,
  },
  texts: { flex: 1, gap: 2 },
});
