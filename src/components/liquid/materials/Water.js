import { Path } from 'react-native-svg';

import { SCENE_BOTTOM } from '../scene/geometry';
import { GradientPath } from '../scene/gradients';
import { SvgLayer } from '../scene/Layer';
import { createLoop } from '../scene/loops';

const WAVE_LOOP = createLoop(
  { from: { transform: [{ translateX: '0%' }] }, to: { transform: [{ translateX: '-50%' }] } },
  9000,
);

export function WaterBody({ palette }) {
  return (
    <>
      <SvgLayer top={-25} bottom={30} right={800} loop={WAVE_LOOP}>
        <Path d="M0 0Q100 -24 200 0T400 0T600 0T800 0V30H0Z" fill={palette.gradient[0]} />
      </SvgLayer>
      <SvgLayer top={25} bottom={SCENE_BOTTOM}>
        <GradientPath
          d={`M0 25H400V${SCENE_BOTTOM}H0Z`}
          stops={palette.gradient.map((color, index) => [index / 2, color])}
        />
      </SvgLayer>
    </>
  );
}
