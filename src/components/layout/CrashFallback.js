import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '../../contexts/ColorsContext.js';
import { useServices } from '../../contexts/ServicesContext.js';
import { ignoreFailure } from '../../lib/async.js';
import { EmptyMessage } from './EmptyMessage.js';

export function CrashFallback({ resetErrorBoundary }) {
  const { display } = useServices();

  // After an error in the first render, the navigator never hides the splash screen.
  useEffect(() => {
    ignoreFailure(display.hideSplashScreen);
  }, [display]);

  return (
    <View style={[styles.screen, { backgroundColor: useColors().background }]}>
      <EmptyMessage
        icon="alert-outline"
        message="Something went wrong. Your saved chords and settings are safe."
        action={{ label: 'Back to Library', onPress: () => resetErrorBoundary() }}
      />
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1, justifyContent: 'center' } });
