import Ionicons from '@expo/vector-icons/Ionicons';
import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { useFonts } from 'expo-font';
import { useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { CrashFallback } from './src/components/layout/CrashFallback.js';
import { ToastProvider } from './src/components/layout/ToastProvider.js';
import { SystemSync } from './src/components/SystemSync.js';
import { FONT_ASSETS } from './src/constants/fontAssets.js';
import { ColorsProvider } from './src/contexts/ColorsContext.js';
import { ServicesProvider } from './src/contexts/ServicesContext.js';
import { StoresProvider } from './src/contexts/StoresContext.js';
import { createLinking } from './src/navigation/linking.js';
import { RootNavigator } from './src/navigation/RootNavigator.js';

/** The whole app, on the device `services` that an entry point hands in. */
export function App({ services }) {
  const [linking] = useState(() => createLinking(services));
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_ASSETS, ...Ionicons.font });

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ServicesProvider services={services}>
          <StoresProvider>
            <ColorsProvider>
              <ErrorBoundary FallbackComponent={CrashFallback}>
                <ToastProvider>
                  <BottomSheetModalProvider>
                    {(areFontsLoaded || fontError) && <RootNavigator linking={linking} />}
                  </BottomSheetModalProvider>
                </ToastProvider>
                <SystemSync />
              </ErrorBoundary>
            </ColorsProvider>
          </StoresProvider>
        </ServicesProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
