import { memo } from 'react';

import { LiquidFill } from '../../components/liquid';
import { getDrainAnimation, isSessionActive } from '../../domain/sessionQueries';
import { useDeviceStore } from '../../hooks/useAppContext';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useIsVisible } from '../../hooks/useIsVisible';

const FINISH_LEVEL = { fillFraction: 0.32, remainingMs: 0, isDraining: false };

/** Each render restarts the drain from the wall clock. Nothing here renders on a tick. */
function SessionLiquid({ session }) {
  const nowMs = useCurrentTime();
  const isVisible = useIsVisible();
  const isReduceMotionEnabled = useDeviceStore((state) => state.isReduceMotionEnabled);

  const drainAnimation = isSessionActive(session)
    ? getDrainAnimation(session, nowMs)
    : { ...FINISH_LEVEL, measuredAtMs: nowMs };

  return (
    <LiquidFill
      materialId={session.materialId}
      drainAnimation={drainAnimation}
      isSurfaceMoving={isVisible && session.state !== 'paused'}
      isReduceMotionEnabled={isReduceMotionEnabled}
    />
  );
}

export default memo(SessionLiquid);
