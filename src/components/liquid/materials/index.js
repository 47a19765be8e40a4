import { memo } from 'react';

import { HoneyBody } from './HoneyBody';
import { HoneyResidue } from './HoneyResidue';
import { MercuryBody } from './MercuryBody';
import { MercuryResidue } from './MercuryResidue';
import { SandBody } from './SandBody';
import { WaterBody } from './WaterBody';

/** `Body` draws the surface and everything below it. `Residue` draws what is above the surface. */
export const MATERIAL_COMPONENTS = {
  water: { Body: memo(WaterBody) },
  honey: { Body: memo(HoneyBody), Residue: memo(HoneyResidue) },
  sand: { Body: memo(SandBody) },
  mercury: { Body: memo(MercuryBody), Residue: memo(MercuryResidue) },
};
