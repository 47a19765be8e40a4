import { createContext, useContext } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';

export const MotionContext = createContext(null);

/** A view that repeats `loop` (see loops.js). It is static without one, or under Reduce Motion. */
export function LoopView({ loop, style, children }) {
  const { isSurfaceMoving, isReduceMotionEnabled } = useContext(MotionContext);
  if (!loop || isReduceMotionEnabled) return <View style={style}>{children}</View>;

  const animationPlayState = isSurfaceMoving ? 'running' : 'paused';
  return <Animated.View style={[style, loop, { animationPlayState }]}>{children}</Animated.View>;
}
