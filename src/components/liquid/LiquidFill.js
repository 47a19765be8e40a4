import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { useTheme } from '../../hooks/useTheme';
import { MATERIAL_COMPONENTS } from './materials';
import { MotionContext } from './scene/LoopView';
import { useLevelStyles } from './useLevelStyles';

/**
 * Fills its parent with a material that drains as `drainAnimation` describes. Every size is a
 * percentage of the parent, so the first frame is correct without a layout measurement.
 */
export const LiquidFill = memo(function LiquidFill({
  materialId,
  drainAnimation,
  isSurfaceMoving,
  isReduceMotionEnabled,
}) {
  const { colorScheme, materials } = useTheme();
  const palette = materials[materialId];
  const levelStyles = useLevelStyles(drainAnimation, isReduceMotionEnabled);
  const motion = useMemo(
    () => ({ isSurfaceMoving, isReduceMotionEnabled }),
    [isSurfaceMoving, isReduceMotionEnabled],
  );
  const { Body, Residue } = MATERIAL_COMPONENTS[materialId];

  return (
    <View
      aria-hidden
      testID="liquid"
      style={[StyleSheet.absoluteFill, styles.root, { backgroundColor: palette.background }]}
    >
      <MotionContext value={motion}>
        <Animated.View testID="liquid-level" style={[StyleSheet.absoluteFill, levelStyles.level]}>
          {/* Mounted for every material, so that its animation stays in phase with the level. */}
          <Animated.View style={[StyleSheet.absoluteFill, levelStyles.residue]}>
            {Residue && <Residue palette={palette} colorScheme={colorScheme} />}
          </Animated.View>
          <Body palette={palette} colorScheme={colorScheme} />
        </Animated.View>
      </MotionContext>
    </View>
  );
});

const styles = StyleSheet.create({
  root: { overflow: 'hidden', pointerEvents: 'none' },
});
