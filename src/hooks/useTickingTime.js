import { useEffect, useReducer } from 'react';

import { useServices, useStores } from './useAppContext';
import { useCurrentTime } from './useCurrentTime';
import { useIsVisible } from './useIsVisible';

/** A tick that is this far from its due time means that the clock changed or JavaScript stalled. */
const CLOCK_JUMP_THRESHOLD_MS = 1500;

/**
 * Returns the current time, and re-renders the caller whenever a whole `intervalMs` has passed
 * relative to `anchorMs`. Nothing ticks while the screen is hidden or `anchorMs` is null.
 */
export function useTickingTime(intervalMs, anchorMs) {
  const { clock } = useServices();
  const stores = useStores();
  const isVisible = useIsVisible();
  const [, forceRender] = useReducer((renderCount) => renderCount + 1, 0);
  const nowMs = useCurrentTime();

  useEffect(() => {
    if (!isVisible || anchorMs === null) return undefined;

    const dueMs = anchorMs + (Math.floor((nowMs - anchorMs) / intervalMs) + 1) * intervalMs;

    function handleTick() {
      stores.session.getState().advanceSession();
      if (Math.abs(clock.getNowMs() - dueMs) > CLOCK_JUMP_THRESHOLD_MS) {
        stores.device.getState().reportClockJump();
      }
      forceRender();
    }

    const timeoutId = setTimeout(handleTick, dueMs - clock.getNowMs());
    return () => clearTimeout(timeoutId);
  });

  return nowMs;
}
