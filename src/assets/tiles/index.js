export const TILE_IMAGES = {
  light: {
    water: require('./water-light.png'),
    honey: require('./honey-light.png'),
    sand: require('./sand-light.png'),
    mercury: require('./mercury-light.png'),
  },
  dark: {
    water: require('./water-dark.png'),
    honey: require('./honey-dark.png'),
    sand: require('./sand-dark.png'),
    mercury: require('./mercury-dark.png'),
  },
};

export const EMPTY_STATE_IMAGES = {
  light: require('./empty-state-light.png'),
  dark: require('./empty-state-dark.png'),
};
