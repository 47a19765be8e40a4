import { formatCount, formatDuration, formatSpokenDuration } from './format';
import { sumNumbers } from './numbers';

export function sortByIndex(records) {
  return [...records].sort((first, second) => first.sortIndex - second.sortIndex);
}

export function findRoutine(routines, routineId) {
  return routines.find((routine) => routine.id === routineId);
}

/** Returns one routine's steps in order. */
export function listRoutineSteps(steps, routineId) {
  return sortByIndex(steps.filter((step) => step.routineId === routineId));
}

/** A routine has at most one schedule, and none until its reminder is first edited. */
export function findSchedule(schedules, routineId) {
  return schedules.find((schedule) => schedule.routineId === routineId);
}

export function getTotalDurationSec(routineSteps) {
  return sumNumbers(routineSteps.map((step) => step.durationSec));
}

/** "4 steps · 27 min" */
export function formatRoutineSummary(routineSteps) {
  if (routineSteps.length === 0) return 'No steps yet';
  const duration = formatDuration(getTotalDurationSec(routineSteps));
  return `${formatCount(routineSteps.length, 'step')} · ${duration}`;
}

/** "4 steps, 27 minutes", for screen readers. */
export function formatSpokenRoutineSummary(routineSteps) {
  if (routineSteps.length === 0) return 'no steps yet';
  const duration = formatSpokenDuration(getTotalDurationSec(routineSteps));
  return `${formatCount(routineSteps.length, 'step')}, ${duration}`;
}
