/** `schedule` runs `task` after `delayMs` without another call. `flush` runs a scheduled task now. */
export function createDebouncedTask(task, delayMs) {
  let timeoutId = null;

  function cancel() {
    clearTimeout(timeoutId);
    timeoutId = null;
  }

  function flush() {
    if (timeoutId === null) return;
    cancel();
    task();
  }

  function schedule() {
    cancel();
    timeoutId = setTimeout(flush, delayMs);
  }

  return { schedule, flush, cancel };
}
