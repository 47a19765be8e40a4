import { format } from 'date-fns/format';

import { formatClockTime } from './format';

/** Indexed by ISO weekday. */
export const WEEKDAY_NAMES = {
  1: 'Monday',
  2: 'Tuesday',
  3: 'Wednesday',
  4: 'Thursday',
  5: 'Friday',
  6: 'Saturday',
  7: 'Sunday',
};

export const ALL_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

export const DEFAULT_SCHEDULE_FIELDS = {
  weekdays: ALL_WEEKDAYS,
  timeLocal: '07:30',
  enabled: false,
  notificationIds: [],
};

/** Each key lists ISO weekdays in ascending order. */
const WEEKDAY_SET_NAMES = { '1,2,3,4,5,6,7': 'Daily', '1,2,3,4,5': 'Weekdays', '6,7': 'Weekends' };

const RESERVED_SESSION_ALERT_COUNT = 20;

export function parseTimeLocal(timeLocal) {
  const [hour, minute] = timeLocal.split(':').map(Number);
  return { hour, minute };
}

/** Returns "HH:mm" as a local Date on a fixed day without a daylight-saving change. */
export function convertTimeLocalToDate(timeLocal) {
  const { hour, minute } = parseTimeLocal(timeLocal);
  return new Date(2026, 0, 15, hour, minute);
}

export function convertDateToTimeLocal(date) {
  return format(date, 'HH:mm');
}

/** Returns the id and repeat rule of each notification that `schedule` needs. */
export function listReminderTriggers({ routineId, weekdays, timeLocal, enabled }) {
  if (!enabled) return [];

  const time = parseTimeLocal(timeLocal);
  const selectedWeekdays = ALL_WEEKDAYS.filter((weekday) => weekdays.includes(weekday));
  if (selectedWeekdays.length === ALL_WEEKDAYS.length) {
    return [{ id: `reminder:${routineId}:daily`, repeatDaily: time }];
  }
  return selectedWeekdays.map((weekday) => ({
    id: `reminder:${routineId}:${weekday}`,
    repeatWeekly: { weekday, ...time },
  }));
}

/** Applies `changes` and derives `notificationIds`. A schedule without a weekday is disabled. */
export function updateSchedule(schedule, changes) {
  const changedSchedule = { ...schedule, ...changes };
  const enabled = changedSchedule.enabled && changedSchedule.weekdays.length > 0;
  const triggers = listReminderTriggers({ ...changedSchedule, enabled });
  return { ...changedSchedule, enabled, notificationIds: triggers.map((trigger) => trigger.id) };
}

export function toggleWeekday(weekdays, toggledWeekday) {
  if (weekdays.includes(toggledWeekday)) {
    return weekdays.filter((weekday) => weekday !== toggledWeekday);
  }
  return [...weekdays, toggledWeekday].sort();
}

export function isWithinReminderLimit(schedules, maxPendingCount) {
  const reminderCount = schedules.flatMap(listReminderTriggers).length;
  return reminderCount <= maxPendingCount - RESERVED_SESSION_ALERT_COUNT;
}

/** Disables each schedule that does not fit the reminder limit after the ones before it. */
export function applyReminderLimit(schedules, maxPendingCount) {
  const limitedSchedules = [];
  for (const schedule of schedules) {
    const isWithinLimit = isWithinReminderLimit([...limitedSchedules, schedule], maxPendingCount);
    limitedSchedules.push(isWithinLimit ? schedule : updateSchedule(schedule, { enabled: false }));
  }
  return limitedSchedules;
}

/** An enabled schedule is off while notification permission is known to be absent. */
export function isReminderOn(schedule, permission) {
  return schedule.enabled && (permission === 'granted' || permission === 'unknown');
}

/** Returns the ISO weekdays in display order. */
export function listWeekdays(firstWeekday) {
  return [...ALL_WEEKDAYS.slice(firstWeekday - 1), ...ALL_WEEKDAYS.slice(0, firstWeekday - 1)];
}

export function formatTimeLocal(timeLocal, uses24HourClock) {
  return formatClockTime(convertTimeLocalToDate(timeLocal).getTime(), uses24HourClock);
}

/** "Weekdays 7:30 AM", "Mon, Thu 18:00" */
export function formatSchedule({ weekdays, timeLocal }, { firstWeekday, uses24HourClock }) {
  const selectedWeekdays = listWeekdays(firstWeekday).filter((day) => weekdays.includes(day));
  const weekdayText =
    WEEKDAY_SET_NAMES[[...selectedWeekdays].sort().join(',')] ??
    selectedWeekdays.map((weekday) => WEEKDAY_NAMES[weekday].slice(0, 3)).join(', ');
  return `${weekdayText} ${formatTimeLocal(timeLocal, uses24HourClock)}`;
}
