import { Image, StyleSheet, useWindowDimensions } from 'react-native';
import { Path } from 'react-native-svg';

import { TEXTURES } from '../../../assets/textures';
import { SCENE_BOTTOM, SCENE_WIDTH, SURFACE_AMPLITUDE, traceArea } from '../scene/geometry';
import { hashNumber } from '../scene/hashNumber';
import { DepthLayer, Layer, SvgLayer, TextureLayer } from '../scene/Layer';
import { createFadingLoop } from '../scene/loops';
import { getSandFarEdgeY, getSandNearEdgeY } from './surfaces';

const CENTER_X = SCENE_WIDTH / 2;
const SAND_TOP = -20;
const GRAIN_TILE_SIZE = 200;

// Covers the sand above the surface in the background color, which clips the textures with no mask.
const AIR_PATH = traceArea((x) => getSandFarEdgeY(x) + hashNumber(x) - 0.5, -SURFACE_AMPLITUDE, {
  step: 1.5,
});

function traceGrains(seed, grainCount, getPosition) {
  return Array.from({ length: grainCount }, (_, index) => {
    const [x, y] = getPosition(hashNumber(seed + index), hashNumber(seed + index + 0.3));
    const radius = 0.55 + 0.65 * hashNumber(seed + index + 0.6);
    const arc = `a${radius} ${radius} 0 0 0`;
    return `M${x - radius} ${y}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0`;
  }).join('');
}

function createGrainGroup(layer, seed, grainCount, getPosition) {
  return {
    layer,
    lightPath: traceGrains(seed, grainCount, getPosition),
    darkPath: traceGrains(seed + grainCount, grainCount, getPosition),
  };
}

// Shrinking the group toward the funnel's lowest point slides every grain down its own slope.
const SLIDING_GROUPS = [0, 1 / 3, 2 / 3].map((phase, index) =>
  createGrainGroup(
    {
      top: SAND_TOP,
      bottom: getSandNearEdgeY(CENTER_X),
      style: { transformOrigin: 'bottom' },
      loop: createFadingLoop([{ scale: 1 }], [{ scale: 0.35 }], 7500, phase),
    },
    100 * index,
    22,
    (xRatio, yRatio) => {
      const x = 20 + 360 * xRatio;
      return [x, getSandFarEdgeY(x) * (1 - yRatio) + (getSandNearEdgeY(x) - 2) * yRatio];
    },
  ),
);

const SINKING_GROUPS = [0, 1 / 2].map((phase, index) =>
  createGrainGroup(
    {
      left: CENTER_X - 40,
      right: CENTER_X + 40,
      top: 60,
      bottom: 300,
      loop: createFadingLoop(
        [{ translateY: '0%' }, { scaleX: 1 }],
        [{ translateY: '36%' }, { scaleX: 0.45 }],
        6400,
        phase,
      ),
    },
    500 + 100 * index,
    36,
    (xRatio, yRatio) => [
      CENTER_X + (xRatio - 0.5) * (18 + 56 * (1 - yRatio) ** 2),
      64 + 230 * yRatio ** 2,
    ],
  ),
);

/** A grid, since `resizeMode="repeat"` sizes a tile in pixels on Android and in points on iOS. */
function GrainTiles() {
  const { width, height } = useWindowDimensions();
  const columnCount = Math.ceil(width / GRAIN_TILE_SIZE);
  // The extra row covers the overscan and the system bars.
  const rowCount = Math.ceil(height / GRAIN_TILE_SIZE) + 1;

  return Array.from({ length: columnCount * rowCount }, (_, index) => {
    const left = (index % columnCount) * GRAIN_TILE_SIZE;
    const top = Math.floor(index / columnCount) * GRAIN_TILE_SIZE;
    return (
      <Image
        key={index}
        source={TEXTURES.sandGrain}
        fadeDuration={0}
        style={[styles.grainTile, { left, top }]}
      />
    );
  });
}

export function SandBody({ palette, colorScheme }) {
  return (
    <>
      <DepthLayer top={SAND_TOP} colors={palette.gradient}>
        <TextureLayer
          top={-SURFACE_AMPLITUDE}
          bottom={SCENE_BOTTOM}
          source={TEXTURES.sandStrata[colorScheme]}
        />
        <Layer top={SAND_TOP} bottom={SCENE_BOTTOM}>
          <GrainTiles />
        </Layer>
      </DepthLayer>
      <SvgLayer top={-SURFACE_AMPLITUDE} bottom={SURFACE_AMPLITUDE}>
        <Path d={AIR_PATH} fill={palette.background} />
      </SvgLayer>
      {[...SLIDING_GROUPS, ...SINKING_GROUPS].map(({ layer, lightPath, darkPath }, index) => (
        <SvgLayer key={index} {...layer}>
          <Path d={darkPath} fill={palette.outline} fillOpacity={0.75} />
          <Path d={lightPath} fill={palette.highlight} />
        </SvgLayer>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  grainTile: { position: 'absolute', width: GRAIN_TILE_SIZE, height: GRAIN_TILE_SIZE },
});
