import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { RootNavigator } from './src/components/navigation';
import { AppContext } from './src/hooks/useAppContext';
import { useHydratedStores } from './src/hooks/useHydratedStores';
import { useTheme } from './src/hooks/useTheme';
import { ErrorBoundary, LoadErrorScreen } from './src/screens/status';
import { FONT_ASSETS } from './src/theme/fontAssets';

export default function App({ services }) {
  const { colors } = useTheme();
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const { stores, loadError, retryLoad } = useHydratedStores(services);
  const contextValue = useMemo(() => ({ stores, services }), [services, stores]);
  // After a font error the app opens in the system font.
  const isReady = Boolean((areFontsLoaded || fontError) && (stores || loadError));

  useEffect(() => {
    if (isReady) services.splash.hideSplash();
  }, [isReady, services]);

  if (!isReady) return null;

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.background }}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <StatusBar style="auto" />
          {loadError ? (
            <LoadErrorScreen error={loadError} onRetry={retryLoad} />
          ) : (
            <AppContext value={contextValue}>
              <ErrorBoundary
                onReset={stores.session.getState().dismissFinishCard}
                renderContent={(isAfterError) => <RootNavigator isAfterError={isAfterError} />}
              />
            </AppContext>
          )}
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
