import { LinearGradient } from 'expo-linear-gradient';
import { Image, StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import {
  formatPercentX,
  formatPercentY,
  SCENE_BOTTOM,
  SCENE_HEIGHT,
  SCENE_WIDTH,
} from './geometry';
import { LoopView } from './LoopView';

/** A view whose edges are given in scene units. */
export function Layer({ top, bottom, left = 0, right = SCENE_WIDTH, loop, style, children }) {
  const frame = {
    position: 'absolute',
    top: formatPercentY(top),
    left: formatPercentX(left),
    width: formatPercentX(right - left),
    height: formatPercentY(bottom - top),
  };
  return (
    <LoopView loop={loop} style={[frame, style]}>
      {children}
    </LoopView>
  );
}

/** Static SVG in scene units. Keep it small: Android allocates a bitmap of the layer's size. */
export function SvgLayer({ children, ...layerProps }) {
  const { top, bottom, left = 0, right = SCENE_WIDTH } = layerProps;
  const viewBox = `${left} ${top} ${right - left} ${bottom - top}`;
  return (
    <Layer {...layerProps}>
      <Svg width="100%" height="100%" viewBox={viewBox} preserveAspectRatio="none">
        {children}
      </Svg>
    </Layer>
  );
}

/** Stretches `tileCount` copies of a texture, side by side, over the layer. */
export function TextureLayer({ source, tintColor, tileCount = 1, style, ...layerProps }) {
  return (
    <Layer {...layerProps} style={[styles.tileRow, style]}>
      {Array.from({ length: tileCount }, (_, index) => (
        <Image
          key={index}
          source={source}
          tintColor={tintColor}
          resizeMode="stretch"
          fadeDuration={0}
          style={{ width: `${100 / tileCount}%`, height: '100%' }}
        />
      ))}
    </Layer>
  );
}

/** The opaque gradient from `top` down. It clips its child layers, which keep scene units. */
export function DepthLayer({ top, colors, children }) {
  const height = SCENE_BOTTOM - top;
  const sceneFrame = {
    top: `${(-100 * top) / height}%`,
    height: `${(100 * SCENE_HEIGHT) / height}%`,
  };
  return (
    <Layer top={top} bottom={SCENE_BOTTOM} style={styles.clip}>
      <LinearGradient colors={colors} locations={[0, 0.32, 0.85]} style={StyleSheet.absoluteFill} />
      <View style={[styles.scene, sceneFrame]}>{children}</View>
    </Layer>
  );
}

const styles = StyleSheet.create({
  tileRow: { flexDirection: 'row' },
  clip: { overflow: 'hidden' },
  scene: { position: 'absolute', width: '100%' },
});
