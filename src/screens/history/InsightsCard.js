import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  AppText,
  Button,
  Card,
  CardHeader,
  ClockIcon,
  InsetPanel,
  TimerIcon,
} from '../../components/ui';
import { formatDuration } from '../../domain/format';
import {
  countSessionsPerWeek,
  listDurationSuggestions,
  listTypicalStarts,
  selectInsightSessions,
} from '../../domain/insights';
import { formatTimeLocal } from '../../domain/schedules';
import { useDeviceStore, useRoutineStore, useStores } from '../../hooks/useAppContext';
import { useIsVisible } from '../../hooks/useIsVisible';
import { useTheme } from '../../hooks/useTheme';
import WeeklyChart from './WeeklyChart';

const COLLAPSED_ROW_COUNT = 2;

function InsightRow({ icon: Icon, text, children }) {
  const { colors, splitRow } = useTheme();
  return (
    <InsetPanel style={styles.row}>
      <Icon size={20} color={colors.link} />
      <View style={[splitRow, styles.rowContent]}>
        <AppText variant="secondary" style={styles.rowText}>
          {text}
        </AppText>
        {children}
      </View>
    </InsetPanel>
  );
}

export default function InsightsCard({ sessions }) {
  const stores = useStores();
  const isVisible = useIsVisible();
  const firstWeekday = useDeviceStore((state) => state.firstWeekday);
  const uses24HourClock = useDeviceStore((state) => state.uses24HourClock);
  const [isExpanded, setIsExpanded] = useState(false);
  const recentSessions = useMemo(() => selectInsightSessions(sessions), [sessions]);
  // This selector only triggers renders, and only while visible, so that typing in Editor
  // recomputes nothing here. getState supplies the values.
  useRoutineStore((state) => isVisible && state);

  const { routines, steps, updateStep } = stores.routines.getState();
  const typicalStarts = listTypicalStarts(recentSessions, routines);
  const suggestions = listDurationSuggestions(recentSessions, steps);
  const rowLimit = isExpanded ? Infinity : COLLAPSED_ROW_COUNT;
  const isExpandable = Math.max(typicalStarts.length, suggestions.length) > COLLAPSED_ROW_COUNT;

  function applySuggestion({ step, suggestedSec }) {
    updateStep(step, { durationSec: suggestedSec });
    const undoSuggestion = () => updateStep(step, { durationSec: step.durationSec });
    const message = `${step.name} is now ${formatDuration(suggestedSec)}`;
    stores.toast.getState().showUndoToast(message, undoSuggestion);
  }

  return (
    <Card>
      <CardHeader title="Insights">
        <AppText variant="secondary" color="textSecondary">
          Sessions per week
        </AppText>
      </CardHeader>
      <WeeklyChart weeks={countSessionsPerWeek(recentSessions, firstWeekday)} />
      {typicalStarts.slice(0, rowLimit).map(({ routineId, routineName, timeLocal }) => (
        <InsightRow key={routineId} icon={ClockIcon} text={`${routineName} usually starts`}>
          <AppText variant="bodyStrong">{formatTimeLocal(timeLocal, uses24HourClock)}</AppText>
        </InsightRow>
      ))}
      {suggestions.slice(0, rowLimit).map((suggestion) => {
        const duration = formatDuration(suggestion.suggestedSec);
        const { id, name } = suggestion.step;
        return (
          <InsightRow key={id} icon={TimerIcon} text={`${name} usually takes ${duration}`}>
            <Button
              variant="text"
              label={`Use ${duration}`}
              aria-label={`Use ${duration} for ${name}`}
              onPress={() => applySuggestion(suggestion)}
            />
          </InsightRow>
        );
      })}
      {isExpandable && (
        <Button
          variant="text"
          label={isExpanded ? 'Show less' : 'Show more'}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.expandButton}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 48, gap: 10, paddingHorizontal: 12, paddingVertical: 2 },
  rowContent: { flex: 1 },
  rowText: { flexBasis: 110, flexGrow: 1, flexShrink: 1, paddingVertical: 6 },
  expandButton: { marginVertical: -8 },
});
