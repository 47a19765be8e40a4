import { useCallback, useEffect, useMemo } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import {
  Button,
  EmptyState,
  LinkRow,
  Notice,
  RowGroup,
  Screen,
  ScreenScrollView,
  Spinner,
} from '../../components/ui';
import { canViewInsights } from '../../domain/access';
import { listHistorySessions } from '../../domain/history';
import { INSIGHT_MONTH_COUNT } from '../../domain/insights';
import { useHistoryStore, useIsPro, useSessionStore } from '../../hooks/useAppContext';
import { useContentStyle } from '../../hooks/useContentStyle';
import { useProGate } from '../../hooks/useProGate';
import { useStyles } from '../../hooks/useStyles';
import InsightsCard from './InsightsCard';
import SessionCard from './SessionCard';
import { useToday } from './useToday';

export default function HistoryScreen({ navigation }) {
  const styles = useStyles(createStyles);
  const contentStyle = useContentStyle();
  const todayMs = useToday();
  const hasInsights = canViewInsights(useIsPro());
  const runGatedAction = useProGate();
  const activeSessionId = useSessionStore((state) => state.activeSession?.id);
  const { status, monthKeys, loadedMonthCount, storedSessions, changesById, loadMonths } =
    useHistoryStore();
  const sessions = useMemo(
    () => listHistorySessions(storedSessions, changesById, activeSessionId),
    [activeSessionId, changesById, storedSessions],
  );

  const hasUnreadMonths = monthKeys === null || loadedMonthCount < monthKeys.length;
  const hasList = monthKeys !== null && sessions.length > 0;

  const loadNextMonths = useCallback(
    () => loadMonths(Math.max(loadedMonthCount + 1, INSIGHT_MONTH_COUNT)),
    [loadedMonthCount, loadMonths],
  );
  const openSession = useCallback(
    (session) => navigation.navigate('SessionDetails', { session }),
    [navigation],
  );

  const canLoadMore = hasUnreadMonths && status === 'idle';
  useEffect(() => {
    if (canLoadMore && !hasList) loadNextMonths();
  }, [canLoadMore, hasList, loadNextMonths]);

  function renderPlaceholder() {
    if (status === 'error') {
      return (
        <EmptyState
          title="History didn’t load"
          message="Tidestep couldn’t read your sessions. Nothing has been changed."
        >
          <Button label="Try again" onPress={loadNextMonths} />
        </EmptyState>
      );
    }
    if (hasUnreadMonths) return <Spinner label="Loading history" />;
    return (
      <EmptyState title="Nothing here yet" message="Sessions you start will appear here.">
        <Button label="Pick a routine" onPress={() => navigation.navigate('Routines')} />
      </EmptyState>
    );
  }

  function renderHeader() {
    if (hasInsights) return <InsightsCard sessions={sessions} />;
    return (
      <RowGroup>
        <LinkRow
          label="Insights"
          isLocked
          onPress={() => runGatedAction(hasInsights, () => navigation.navigate('History'))}
        />
      </RowGroup>
    );
  }

  function renderFooter() {
    if (status === 'error') {
      return (
        <Notice
          message="Older sessions didn’t load."
          actionLabel="Try again"
          onAction={loadNextMonths}
        />
      );
    }
    return hasUnreadMonths ? <Spinner label="Loading older sessions" /> : null;
  }

  return (
    <Screen title="History">
      {hasList ? (
        <FlatList
          testID="history-list"
          data={sessions}
          renderItem={({ item }) => (
            <View style={styles.item}>
              <SessionCard session={item} todayMs={todayMs} onOpen={openSession} />
            </View>
          )}
          ListHeaderComponent={renderHeader()}
          ListHeaderComponentStyle={styles.item}
          ListFooterComponent={renderFooter()}
          initialNumToRender={6}
          windowSize={7}
          onEndReached={canLoadMore ? loadNextMonths : undefined}
          contentContainerStyle={[contentStyle, styles.listContent]}
        />
      ) : (
        <ScreenScrollView>{renderPlaceholder()}</ScreenScrollView>
      )}
    </Screen>
  );
}

function createStyles({ spacing }) {
  return StyleSheet.create({
    // FlatList measures its items to size the unmounted part, and does not account for `gap`.
    listContent: { gap: 0 },
    item: { paddingBottom: spacing.gap },
  });
}
