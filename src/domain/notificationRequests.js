import { getEffectiveChimePackId } from './access';
import { formatClockTime, formatStepPosition } from './format';
import { buildRunLink, PLAYER_LINK } from './links';
import { findRoutine } from './routineQueries';
import { applyReminderLimit, listReminderTriggers } from './schedules';
import { getStepEndWarningMs, listStepBoundaries } from './sessionQueries';

/** `sound` is the name of a bundled sound file, or null for silence. */
function getFeedbackFields({ settings, isPro }, chimePackId, cue) {
  const soundFileName = `${getEffectiveChimePackId(isPro, chimePackId)}_${cue}.wav`;
  return { sound: settings.chimeVolume > 0 ? soundFileName : null, vibrate: settings.hapticsOn };
}

function buildReminders(state) {
  const { routines, schedules, maxPendingCount } = state;
  const routineSchedules = schedules.filter(({ routineId }) => findRoutine(routines, routineId));
  return applyReminderLimit(routineSchedules, maxPendingCount).flatMap((schedule) => {
    const routine = findRoutine(routines, schedule.routineId);
    return listReminderTriggers(schedule).map((trigger) => ({
      ...trigger,
      category: 'reminder',
      title: `${routine.name} is ready when you are.`,
      body: 'Tap to start.',
      link: buildRunLink(routine.id),
      ...getFeedbackFields(state, routine.chimePackId, 'step'),
    }));
  });
}

/** Returns the session's future alerts by priority: the finish, step changes, then warnings. */
function buildSessionAlerts(state, nowMs) {
  const { activeSession: session, settings, uses24HourClock } = state;
  if (session?.state !== 'running') return [];

  const routineName = session.routineNameSnapshot;
  const boundaries = listStepBoundaries(session, nowMs);
  const finishAlert = {
    id: 'session:finish',
    category: 'finish',
    title: 'That counts.',
    body: `${routineName} is finished.`,
    fireAt: boundaries.at(-1).endsAtMs,
  };
  const stepAlerts = boundaries.slice(1).map(({ step, startsAtMs, endsAtMs }) => ({
    id: `session:step:${step.stepIndex}`,
    category: 'step',
    title: `${step.nameSnapshot} until ${formatClockTime(endsAtMs, uses24HourClock)}`,
    body: `${routineName} · ${formatStepPosition({ ...session, currentStepIndex: step.stepIndex })}`,
    fireAt: startsAtMs,
  }));
  const warningAlerts = boundaries.map((boundary) => ({
    id: `session:warning:${boundary.step.stepIndex}`,
    category: 'warning',
    title: `One minute left in ${boundary.step.nameSnapshot}`,
    body: routineName,
    fireAt: getStepEndWarningMs(boundary),
  }));

  return [finishAlert, ...stepAlerts, ...(settings.stepEndWarningOn ? warningAlerts : [])]
    .filter((alert) => alert.fireAt !== null && alert.fireAt > nowMs)
    .map((alert) => ({
      ...alert,
      link: PLAYER_LINK,
      ...getFeedbackFields(state, session.chimePackId, alert.category),
    }));
}

/**
 * Returns every notification that should be pending, at most `state.maxPendingCount`. Session
 * alerts use the slots that reminders leave, and are listed first because they fire sooner.
 *
 * `state` holds `activeSession`, `routines`, `schedules`, `settings`, `isPro`, `uses24HourClock`
 * and `maxPendingCount`. Each request has one of `fireAt` (epoch milliseconds), `repeatWeekly`
 * (`{ weekday, hour, minute }`, local time, ISO weekday) and `repeatDaily` (`{ hour, minute }`).
 */
export function buildNotificationRequests(state, nowMs) {
  const reminders = buildReminders(state);
  const maxAlertCount = state.maxPendingCount - reminders.length;
  return [...buildSessionAlerts(state, nowMs).slice(0, maxAlertCount), ...reminders];
}
