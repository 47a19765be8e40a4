import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import {
  Badge,
  BellIcon,
  Card,
  CardHeader,
  ChevronUpIcon,
  IconButton,
  IconCircle,
  InsetPanel,
  MaterialTile,
  PencilIcon,
  PlayIcon,
  PlusIcon,
  TextPair,
} from '../../components/ui';
import { formatClockTime } from '../../domain/format';
import { getRoutineBundle } from '../../domain/routineBundles';
import { formatRoutineSummary, getTotalDurationSec } from '../../domain/routineQueries';
import { formatSchedule, isReminderOn } from '../../domain/schedules';
import { MS_PER_MINUTE, MS_PER_SECOND } from '../../domain/time';
import {
  useDeviceStore,
  usePermissionStore,
  useRoutineStore,
  useSessionStore,
} from '../../hooks/useAppContext';
import { useRoutineLauncher } from '../../hooks/useRoutineLauncher';
import { useTickingTime } from '../../hooks/useTickingTime';
import { useWindowClass } from '../../hooks/useWindowClass';

const STATUS_DISPLAYS = {
  ready: { icon: PlayIcon, isFilled: true, iconSize: 17 },
  running: { icon: ChevronUpIcon, detail: 'Running now' },
  paused: { icon: ChevronUpIcon, detail: 'Paused' },
  empty: { icon: PlusIcon, detail: 'Add a step to start.' },
};

function selectCardFields(state, routineId) {
  const { routine, steps, schedule } = getRoutineBundle(state, routineId);
  return {
    name: routine?.name,
    materialId: routine?.materialId,
    schedule,
    durationMs: getTotalDurationSec(steps) * MS_PER_SECOND,
    summary: formatRoutineSummary(steps),
  };
}

function useEndTimeText(durationMs) {
  const uses24HourClock = useDeviceStore((state) => state.uses24HourClock);
  // The text changes when the end time, not the current time, reaches a whole minute.
  const nowMs = useTickingTime(MS_PER_MINUTE, -durationMs);
  return `Ends ${formatClockTime(nowMs + durationMs, uses24HourClock)}`;
}

export default function RoutineCard({ routineId }) {
  const navigation = useNavigation();
  const { isNarrow } = useWindowClass();
  const launchRoutine = useRoutineLauncher();
  const { name, materialId, schedule, durationMs, summary } = useRoutineStore(
    useShallow((state) => selectCardFields(state, routineId)),
  );
  const sessionState = useSessionStore(({ activeSession }) =>
    activeSession?.routineId === routineId ? activeSession.state : null,
  );
  const hasReminder = usePermissionStore(
    ({ permission }) => Boolean(schedule) && isReminderOn(schedule, permission),
  );
  const scheduleText = useDeviceStore((device) => hasReminder && formatSchedule(schedule, device));
  const endTimeText = useEndTimeText(durationMs);

  const status = sessionState ?? (durationMs === 0 ? 'empty' : 'ready');
  const { detail = endTimeText, ...iconProps } = STATUS_DISPLAYS[status];

  function openEditor() {
    navigation.navigate('Editor', { routineId });
  }

  return (
    <View>
      <Card
        aria-label={[`Start ${name}`, scheduleText, summary, detail].filter(Boolean).join(', ')}
        onPress={() => launchRoutine(routineId)}
        ignoresDoubleTap
        onLongPress={openEditor}
      >
        <CardHeader title={name} style={styles.header}>
          {hasReminder && <Badge icon={BellIcon} label={scheduleText} />}
        </CardHeader>
        <InsetPanel style={isNarrow && styles.narrowPanel}>
          <MaterialTile materialId={materialId} size={isNarrow ? 40 : 52} />
          <TextPair title={summary} detail={detail} />
          <IconCircle variant="accent" {...iconProps} />
        </InsetPanel>
      </Card>
      <IconButton
        label={`Edit ${name}`}
        icon={PencilIcon}
        variant="quiet"
        iconSize={19}
        onPress={openEditor}
        style={styles.editButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { marginRight: 38 },
  narrowPanel: { gap: 8, paddingHorizontal: 8 },
  editButton: { position: 'absolute', top: 5, right: 6 },
});
