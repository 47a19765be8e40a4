import { memo } from 'react';

import { WaterBody } from './Water';

export const MATERIAL_COMPONENTS = {
  water: { Body: memo(WaterBody) },
  honey: { Body: memo(WaterBody) },
  sand: { Body: memo(WaterBody) },
  mercury: { Body: memo(WaterBody) },
};
