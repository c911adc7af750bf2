import { useNavigation } from '@react-navigation/native';
import { useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MIN_TOUCH_SIZE, SPACE } from '../../constants/theme.js';
import { useColors } from '../../contexts/ColorsContext.js';
import { AppText } from '../controls/AppText.js';
import { IconButton } from '../controls/Button.js';

/** The frame of every screen: a flat header with up to two `actions`, above `children`. */
export function Screen({
  title,
  spokenTitle,
  titleVariant = 'title',
  hasBackButton,
  actions,
  children,
}) {
  const navigation = useNavigation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  // The content mounts in a second, interruptible render, so the tap that opens it fits in a frame.
  const isContentMounted = useDeferredValue(true, false);
  return (
    <View style={[styles.screen, { backgroundColor: colors.background }]}>
      <View
        style={[
          styles.header,
          { paddingTop: insets.top, backgroundColor: colors.surface, borderColor: colors.border },
        ]}
      >
        <View style={styles.leadingSlot}>
          {hasBackButton && (
            <IconButton icon="chevron-back" label="Back" onPress={() => navigation.goBack()} />
          )}
        </View>
        <AppText
          role="heading"
          aria-label={spokenTitle}
          variant={titleVariant}
          isSingleLine
          style={styles.title}
        >
          {title}
        </AppText>
        <View style={[styles.trailingSlot, actions && styles.actions]}>{actions}</View>
      </View>
      {isContentMounted && children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACE.xs,
    borderBottomWidth: 1,
  },
  title: { flexShrink: 1 },
  leadingSlot: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    minWidth: MIN_TOUCH_SIZE,
    height: 52,
  },
  trailingSlot: {
    flex: 1,
    flexDirection: 'row',
    justifyContent: 'flex-end',
    minWidth: MIN_TOUCH_SIZE,
  },
  actions: { minWidth: 2 * MIN_TOUCH_SIZE },
});
