import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 360;
const MIN_REGULAR_HEIGHT = 740;

/** Classifies the window for the few layouts that differ on small phones. */
export function useWindowClass() {
  const { width, height } = useWindowDimensions();
  return { isNarrow: width < MIN_REGULAR_WIDTH, isShort: height < MIN_REGULAR_HEIGHT };
}
