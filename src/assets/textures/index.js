export const TEXTURES = {
  waterShafts: require('./water-shafts.webp'),
  waterCaustics: require('./water-caustics.webp'),
  sandGrain: require('./sand-grain.webp'),
  honeyFolds: {
    light: require('./honey-folds-light.webp'),
    dark: require('./honey-folds-dark.webp'),
  },
  honeyRim: { light: require('./honey-rim-light.webp'), dark: require('./honey-rim-dark.webp') },
  sandStrata: {
    light: require('./sand-strata-light.webp'),
    dark: require('./sand-strata-dark.webp'),
  },
  mercuryReflection: {
    light: require('./mercury-reflection-light.webp'),
    dark: require('./mercury-reflection-dark.webp'),
  },
  mercuryRim: {
    light: require('./mercury-rim-light.webp'),
    dark: require('./mercury-rim-dark.webp'),
  },
  mercuryBead: {
    light: require('./mercury-bead-light.webp'),
    dark: require('./mercury-bead-dark.webp'),
  },
};
