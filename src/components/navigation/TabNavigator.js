import { BottomTabBar, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useSessionStore } from '../../hooks/useAppContext';
import { useTheme } from '../../hooks/useTheme';
import { HistoryScreen } from '../../screens/history';
import { RoutinesScreen } from '../../screens/routines';
import { SettingsScreen } from '../../screens/settings';
import { DropletIcon, FixedText, HistoryIcon, SettingsIcon } from '../ui';
import ActiveSessionBar from './ActiveSessionBar';

const Tab = createBottomTabNavigator();
const TAB_BAR_HEIGHT = 60;
const TAB_ICONS = { Routines: DropletIcon, History: HistoryIcon, Settings: SettingsIcon };

function TabBar(props) {
  const activeSession = useSessionStore((state) => state.activeSession);
  return (
    <>
      {activeSession && <ActiveSessionBar session={activeSession} />}
      <BottomTabBar {...props} />
    </>
  );
}

export default function TabNavigator({ navigation }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const hasFinishedSession = useSessionStore((state) => state.finishedSession !== null);

  // A minimized session shows its Finish card here, so that it never interrupts Editor or Paywall.
  useEffect(() => {
    if (isFocused && hasFinishedSession) navigation.navigate('Player');
  }, [hasFinishedSession, isFocused, navigation]);

  function getScreenOptions({ route }) {
    const Icon = TAB_ICONS[route.name];
    return {
      headerShown: false,
      tabBarAccessibilityLabel: route.name,
      tabBarActiveTintColor: colors.link,
      tabBarInactiveTintColor: colors.textSecondary,
      tabBarLabelPosition: 'below-icon',
      tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
      tabBarIcon: ({ color }) => <Icon size={24} color={color} />,
      tabBarLabel: ({ color }) => (
        <FixedText variant="caption" style={{ color }}>
          {route.name}
        </FixedText>
      ),
    };
  }

  return (
    <Tab.Navigator screenOptions={getScreenOptions} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Routines" component={RoutinesScreen} />
      <Tab.Screen name="History" component={HistoryScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
