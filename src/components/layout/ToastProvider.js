import { useCallback, useEffect, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLUMN_STYLE, RADIUS, SPACE } from '../../constants/theme.js';
import { useColors } from '../../contexts/ColorsContext.js';
import { ToastContext } from '../../contexts/ToastContext.js';
import { AppText } from '../controls/AppText.js';
import { Touchable } from '../controls/Touchable.js';

const TOAST_DURATION_MS = 4000;

/** Clears the tab bar, or a bottom bar with a toolbar on it. */
const BOTTOM_OFFSET = 112;

export function ToastProvider({ children }) {
  const [toast, setToast] = useState(null);
  const colors = useColors();
  const insets = useSafeAreaInsets();

  const showToast = useCallback((message, action) => {
    setToast({ message, action });
    AccessibilityInfo.announceForAccessibility(message);
  }, []);

  useEffect(() => {
    if (!toast) return undefined;
    const timeoutId = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  function runAction() {
    setToast(null);
    toast.action.onPress();
  }

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && (
        <View
          style={[
            styles.overlay,
            { bottom: insets.bottom + BOTTOM_OFFSET },
            !toast.action && styles.passThrough,
          ]}
        >
          <View role="alert" style={[styles.toast, { backgroundColor: colors.text }]}>
            <AppText color="background" style={styles.message}>
              {toast.message}
            </AppText>
            {toast.action && (
              <Touchable label={toast.action.label} style={styles.action} onPress={runAction}>
                <AppText variant="label" color="background">
                  {toast.action.label}
                </AppText>
              </Touchable>
            )}
          </View>
        </View>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  overlay: { ...COLUMN_STYLE, position: 'absolute', pointerEvents: 'box-none' },
  passThrough: { pointerEvents: 'none' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: SPACE.xxl,
    paddingHorizontal: SPACE.sm,
    borderRadius: RADIUS.card,
    boxShadow: '0 4px 16px rgba(0, 0, 0, 0.3)',
  },
  action: { paddingHorizontal: SPACE.sm },
  message: { flex: 1, padding: SPACE.sm },
});
