import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { isSessionActive } from '../../domain/sessionQueries';
import { useSessionStore, useStores } from '../../hooks/useAppContext';
import { useRetainedValue } from '../../hooks/useRetainedValue';
import { useStyles } from '../../hooks/useStyles';
import ActivePlayer from './ActivePlayer';
import FinishCard from './FinishCard';
import SessionLiquid from './SessionLiquid';

const MIN_BOTTOM_PADDING = 14;

/** Shows the active session or its Finish card. Mounting it never starts a session. */
export default function PlayerScreen({ navigation }) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const { dismissFinishCard } = useStores().session.getState();
  const currentSession = useSessionStore((state) => state.activeSession ?? state.finishedSession);
  const session = useRetainedValue(currentSession);

  useEffect(
    () => navigation.addListener('beforeRemove', dismissFinishCard),
    [dismissFinishCard, navigation],
  );

  useEffect(() => {
    if (isFocused && !currentSession) navigation.popTo('Tabs', { screen: 'Routines' });
  }, [currentSession, isFocused, navigation]);

  if (!session) return null;

  const safeAreaStyle = {
    marginTop: insets.top,
    marginBottom: Math.max(insets.bottom + 4, MIN_BOTTOM_PADDING),
  };

  return (
    <View collapsable={false} onAccessibilityEscape={navigation.goBack} style={styles.screen}>
      <SessionLiquid session={session} />
      <View style={[styles.content, safeAreaStyle]}>
        {isSessionActive(session) ? (
          <ActivePlayer session={session} onMinimize={navigation.goBack} />
        ) : (
          <FinishCard session={session} onDismiss={dismissFinishCard} />
        )}
      </View>
    </View>
  );
}

function createStyles({ column }) {
  return StyleSheet.create({
    screen: { flex: 1 },
    content: { ...column, flex: 1 },
  });
}
