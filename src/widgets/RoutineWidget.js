import {
  FlexWidget,
  ImageWidget,
  OverlapWidget,
  SvgWidget,
  TextWidget,
} from 'react-native-android-widget';

import { TILE_IMAGES } from '../assets/tiles';
import { LIGHT_THEME } from '../theme';
import { FILL_PARENT, WIDGET_RADIUS } from './widgetFrame';

const PLAY_BUTTON_SIZE = 42;
const MAX_COMPACT_SIZE = 150;

/** The button is white in both color schemes, so its glyph takes the light theme's text color. */
function buildPlayButtonSvg(materialId) {
  const glyphColor = LIGHT_THEME.materials[materialId].text;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 42 42">
    <circle cx="21" cy="21" r="21" fill="${LIGHT_THEME.colors.card}"/>
    <path d="M17.5 15.5v11l9.5-5.5z" fill="${glyphColor}" stroke="${glyphColor}"
      stroke-width="4" stroke-linejoin="round"/>
  </svg>`;
}

/** Starts `routine`, a record of the widget snapshot. `width` and `height` are in dp. */
export default function RoutineWidget({ routine, width, height, theme }) {
  const isCompact = Math.min(width, height) <= MAX_COMPACT_SIZE;
  const styles = createStyles(theme, routine.materialId, isCompact);
  // The library scales the bitmap to imageWidth by imageHeight before it crops, and tiles are square.
  const tileSize = Math.max(width, height);

  return (
    <OverlapWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: routine.link }}
      accessibilityLabel={`Start ${routine.name}, ${routine.spokenSummaryText}`}
      style={styles.frame}
    >
      <ImageWidget
        image={TILE_IMAGES[theme.colorScheme][routine.materialId]}
        imageWidth={tileSize}
        imageHeight={tileSize}
        resizeMode="cover"
        style={FILL_PARENT}
      />
      <FlexWidget style={styles.buttonLayer}>
        <SvgWidget svg={buildPlayButtonSvg(routine.materialId)} style={styles.playButton} />
      </FlexWidget>
      <FlexWidget style={styles.textLayer}>
        <TextWidget text={routine.name} maxLines={2} truncate="END" style={styles.name} />
        <TextWidget text={routine.summaryText} maxLines={1} truncate="END" style={styles.summary} />
      </FlexWidget>
    </OverlapWidget>
  );
}

function createStyles({ fonts, materials, spacing }, materialId, isCompact) {
  const { background, text } = materials[materialId];
  return {
    frame: {
      ...FILL_PARENT,
      borderRadius: WIDGET_RADIUS,
      overflow: 'hidden',
      backgroundColor: background,
    },
    textLayer: { ...FILL_PARENT, padding: spacing.gap },
    name: { fontFamily: fonts.bold, fontSize: isCompact ? 14 : 17, color: text },
    summary: { fontFamily: fonts.medium, fontSize: 12, color: text },
    buttonLayer: {
      ...FILL_PARENT,
      alignItems: 'flex-end',
      justifyContent: 'flex-end',
      padding: spacing.gap,
    },
    playButton: { width: PLAY_BUTTON_SIZE, height: PLAY_BUTTON_SIZE },
  };
}
