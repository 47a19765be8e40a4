import Svg from 'react-native-svg';

import { formatPercentX, formatPercentY, SCENE_WIDTH } from './geometry';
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

/** A layer of static SVG in scene units. Android allocates a bitmap of the layer's size. */
export function SvgLayer({ children, ...layerProps }) {
  const { top, bottom, left = 0, right = SCENE_WIDTH } = layerProps;
  return (
    <Layer {...layerProps}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`${left} ${top} ${right - left} ${bottom - top}`}
        preserveAspectRatio="none"
      >
        {children}
      </Svg>
    </Layer>
  );
}
