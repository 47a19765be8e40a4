import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { AppText, BellIcon, Notice, RowGroup, Section, SwitchRow } from '../../components/ui';
import { formatClockTime } from '../../domain/format';
import { findSchedule, getTotalDurationSec, listRoutineSteps } from '../../domain/routineQueries';
import {
  convertTimeLocalToDate,
  DEFAULT_SCHEDULE_FIELDS,
  formatTimeLocal,
  isReminderOn,
} from '../../domain/schedules';
import { MS_PER_SECOND } from '../../domain/time';
import {
  useDeviceStore,
  usePermissionStore,
  useRoutineStore,
  useServices,
  useStores,
} from '../../hooks/useAppContext';
import { useTheme } from '../../hooks/useTheme';
import ValueButton from './ValueButton';
import WeekdayPicker from './WeekdayPicker';

export default function ScheduleSection({ routineId }) {
  const { row, splitRow } = useTheme();
  const { TimePicker } = useServices();
  const stores = useStores();
  const { openSystemSettings, requestPermission } = stores.permission.getState();
  const permission = usePermissionStore((state) => state.permission);
  const uses24HourClock = useDeviceStore((state) => state.uses24HourClock);
  const schedule = useRoutineStore(
    (state) => findSchedule(state.schedules, routineId) ?? DEFAULT_SCHEDULE_FIELDS,
  );
  const totalSec = useRoutineStore((state) =>
    getTotalDurationSec(listRoutineSteps(state.steps, routineId)),
  );
  const [isRequestingPermission, setIsRequestingPermission] = useState(false);
  const [wasPermissionDenied, setWasPermissionDenied] = useState(false);
  const [wasLimitReached, setWasLimitReached] = useState(false);
  const [isTimePickerOpen, setIsTimePickerOpen] = useState(false);

  const isOn = isReminderOn(schedule, permission);
  const needsPermission = wasPermissionDenied
    ? permission !== 'granted'
    : schedule.enabled && !isOn;
  const timeText = formatTimeLocal(schedule.timeLocal, uses24HourClock);
  const endMs = convertTimeLocalToDate(schedule.timeLocal).getTime() + totalSec * MS_PER_SECOND;

  function changeSchedule(changes) {
    const wasApplied = stores.routines.getState().changeSchedule(routineId, changes);
    setWasLimitReached(!wasApplied);
  }

  async function enableReminder() {
    setIsRequestingPermission(true);
    const isGranted = (await requestPermission()) === 'granted';
    setIsRequestingPermission(false);
    setWasPermissionDenied(!isGranted);
    if (!isGranted) return;

    const { weekdays } = schedule.weekdays.length > 0 ? schedule : DEFAULT_SCHEDULE_FIELDS;
    changeSchedule({ enabled: true, weekdays });
  }

  function handleSwitchChange(shouldEnable) {
    if (isRequestingPermission) return;
    if (shouldEnable) enableReminder();
    else changeSchedule({ enabled: false });
  }

  function openTimePicker() {
    Keyboard.dismiss();
    setIsTimePickerOpen(true);
  }

  return (
    <Section title="Schedule">
      <RowGroup>
        <View>
          <SwitchRow
            label="Remind me"
            value={isOn || isRequestingPermission}
            onValueChange={handleSwitchChange}
          />
          {needsPermission && (
            <Notice
              icon={BellIcon}
              message="Reminders need notifications, which are off for Tidestep."
              actionLabel="Open settings"
              onAction={openSystemSettings}
              style={styles.notice}
            />
          )}
          {wasLimitReached && (
            <Notice
              message="This phone can’t hold more reminders. Choose fewer days or all seven, or turn off another routine’s reminder."
              style={styles.notice}
            />
          )}
        </View>
        <WeekdayPicker
          weekdays={schedule.weekdays}
          isReminderOn={isOn}
          onChange={(weekdays) => changeSchedule({ weekdays })}
        />
        <View style={[row, splitRow]}>
          <AppText aria-hidden>Time</AppText>
          <ValueButton
            aria-label={`Reminder time, ${timeText}`}
            text={timeText}
            onPress={openTimePicker}
          />
        </View>
      </RowGroup>
      {isOn && totalSec > 0 && (
        <AppText variant="secondary" color="textSecondary" style={styles.endTime}>
          Start then and you’re done by {formatClockTime(endMs, uses24HourClock)}.
        </AppText>
      )}
      {isTimePickerOpen && (
        <TimePicker
          title="Reminder time"
          timeLocal={schedule.timeLocal}
          uses24HourClock={uses24HourClock}
          onChange={(timeLocal) => changeSchedule({ timeLocal })}
          onClose={() => setIsTimePickerOpen(false)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  notice: { marginBottom: 12 },
  endTime: { padding: 2 },
});
