import { useMemo, useState } from 'react';

import { createLevelStyles } from './levelStyles';
import { createLevelTimeline, getShownFill } from './levelTimeline';

/** Returns the level styles, and restarts them whenever `drainAnimation` is a new object. */
export function useLevelStyles(drainAnimation, isReduceMotionEnabled) {
  const [state, setState] = useState(() => ({
    drainAnimation,
    timeline: createLevelTimeline(drainAnimation, drainAnimation.fillFraction),
    revision: 0,
  }));

  if (state.drainAnimation !== drainAnimation) {
    const shownFill = isReduceMotionEnabled
      ? drainAnimation.fillFraction
      : getShownFill(state.timeline, drainAnimation.measuredAtMs);
    setState({
      drainAnimation,
      timeline: createLevelTimeline(drainAnimation, shownFill),
      revision: state.revision + 1,
    });
  }

  return useMemo(() => createLevelStyles(state.timeline, state.revision), [state]);
}
