import { memo } from 'react';

import { HoneyBody, HoneyResidue } from './Honey';
import { MercuryBody, MercuryResidue } from './Mercury';
import { SandBody } from './Sand';
import { WaterBody } from './Water';

/** `Body` draws the surface and everything below it. `Residue` draws what is above the surface. */
export const MATERIAL_COMPONENTS = {
  water: { Body: memo(WaterBody) },
  honey: { Body: memo(HoneyBody), Residue: memo(HoneyResidue) },
  sand: { Body: memo(SandBody) },
  mercury: { Body: memo(MercuryBody), Residue: memo(MercuryResidue) },
};
