import { useCallback, useEffect, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLUMN_STYLE, SPACE } from '../../constants/theme.js';
import { ToastContext } from '../../contexts/ToastContext.js';
import { AppText } from '../controls/AppText.js';
import { TextButton } from '../controls/Button.js';
import { useCardStyle } from './Card.js';

const TOAST_DURATION_MS = 4000;

/** Clears the tab bar and the bottom bar. */
const BOTTOM_OFFSET = 60;

export function ToastProvider({ children }) {
  const [toast, setToast] = useState(null);
  const cardStyle = useCardStyle(true);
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
        <View style={[styles.overlay, { bottom: insets.bottom + BOTTOM_OFFSET }]}>
          <View role="alert" style={[cardStyle, styles.toast]}>
            <AppText style={styles.message}>{toast.message}</AppText>
            {toast.action && <TextButton label={toast.action.label} onPress={runAction} />}
          </View>
        </View>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  overlay: { ...COLUMN_STYLE, position: 'absolute', pointerEvents: 'box-none' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: SPACE.xxl,
    paddingHorizontal: SPACE.sm,
    boxShadow: '0 4px 16px rgba(0, 0, 0, 0.3)',
  },
  message: { flex: 1, padding: SPACE.sm },
});
