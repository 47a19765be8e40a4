import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { StyleSheet } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';

import { CloseIcon, IconButton, ScreenHeader, ScreenScrollView } from '../components/ui';
import { useStyles } from '../hooks/useStyles';
import { FONT_ASSETS } from '../theme/fontAssets';
import RoutineChooser from './RoutineChooser';

/** The React root of the widget's configuration activity. It has none of the app's providers. */
export default function RoutineChooserScreen({ storage, widgetInfo, renderWidget, setResult }) {
  const styles = useStyles(createStyles);
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  if (!areFontsLoaded && !fontError) return null;

  function handleSave(widgetViews) {
    // Android sends no update after configuration, so the first one is drawn here.
    renderWidget(widgetViews);
    setResult('ok');
  }

  return (
    <SafeAreaProvider>
      <StatusBar style="auto" />
      <SafeAreaView edges={['top', 'left', 'right']} style={styles.screen}>
        <ScreenHeader
          title="Widget"
          left={<IconButton label="Close" icon={CloseIcon} onPress={() => setResult('cancel')} />}
        />
        <ScreenScrollView>
          <RoutineChooser storage={storage} widgetInfo={widgetInfo} onSave={handleSave} />
        </ScreenScrollView>
      </SafeAreaView>
    </SafeAreaProvider>
  );
}

function createStyles({ colors }) {
  return StyleSheet.create({ screen: { flex: 1, backgroundColor: colors.background } });
}
