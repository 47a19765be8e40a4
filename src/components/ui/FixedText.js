import { useTheme } from '../../hooks/useTheme';
import AppText from './AppText';

/** AppText for headers, bars and round controls, where large text has limited room. */
export default function FixedText(props) {
  return <AppText maxFontSizeMultiplier={useTheme().maxFontScale.fixed} {...props} />;
}
