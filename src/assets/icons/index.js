export const APP_ICON_PREVIEWS = {
  water: require('./preview-water.png'),
  honey: require('./preview-honey.png'),
  sand: require('./preview-sand.png'),
  mercury: require('./preview-mercury.png'),
};
