import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, useState } from 'react';

import { useDeviceStore, useStores } from '../../hooks/useAppContext';
import { useLinkHandler } from '../../hooks/useLinkHandler';
import { useTheme } from '../../hooks/useTheme';
import { EditorScreen } from '../../screens/editor';
import { SessionDetailsScreen } from '../../screens/history';
import { PaywallScreen } from '../../screens/paywall';
import { PlayerScreen } from '../../screens/player';
import { BackupScreen, PrivacyScreen, TermsScreen } from '../../screens/settings';
import TabNavigator from './TabNavigator';

const Stack = createNativeStackNavigator();
const PLAYER_STATE = { index: 1, routes: [{ name: 'Tabs' }, { name: 'Player' }] };

function createNavigationTheme({ colors, colorScheme }) {
  const { background, border, card, link, text } = colors;
  return {
    ...DefaultTheme,
    dark: colorScheme === 'dark',
    colors: { ...DefaultTheme.colors, background, border, card, primary: link, text },
  };
}

function LinkHandler() {
  useLinkHandler();
  return null;
}

/** Opens on Player when a session is active, except after an error, which Player may have caused. */
export default function RootNavigator({ isAfterError }) {
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const isReduceMotionEnabled = useDeviceStore((state) => state.isReduceMotionEnabled);
  const [isReady, setIsReady] = useState(false);

  const { activeSession, finishedSession } = useStores().session.getState();
  const opensOnPlayer = (activeSession || finishedSession) && !isAfterError;
  const overlayOptions = {
    animation: isReduceMotionEnabled ? 'fade' : 'slide_from_bottom',
    animationDuration: 300,
    gestureEnabled: false,
  };

  return (
    <NavigationContainer
      theme={navigationTheme}
      initialState={opensOnPlayer ? PLAYER_STATE : undefined}
      onReady={() => setIsReady(true)}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="Player" component={PlayerScreen} options={overlayOptions} />
        <Stack.Screen name="Paywall" component={PaywallScreen} options={overlayOptions} />
        {/* The full-screen back gesture of iOS 26 would compete with swipe to delete. */}
        <Stack.Screen
          name="Editor"
          component={EditorScreen}
          options={{ fullScreenGestureEnabled: false }}
        />
        <Stack.Screen name="SessionDetails" component={SessionDetailsScreen} />
        <Stack.Screen name="Backup" component={BackupScreen} />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
        <Stack.Screen name="Terms" component={TermsScreen} />
      </Stack.Navigator>
      {isReady && <LinkHandler />}
    </NavigationContainer>
  );
}
