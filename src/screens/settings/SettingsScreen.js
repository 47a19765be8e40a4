import { StyleSheet, View } from 'react-native';

import { expo as appConfig } from '../../../app.json';
import { AppText, Card, MaterialTile, Screen, ScreenScrollView } from '../../components/ui';
import { formatOwnedPlan } from '../../domain/billingText';
import { useEntitlementStore } from '../../hooks/useAppContext';
import { useTheme } from '../../hooks/useTheme';
import AppearanceSection from './AppearanceSection';
import DataSection from './DataSection';
import SoundSection from './SoundSection';

export default function SettingsScreen({ navigation }) {
  const { splitRow } = useTheme();
  const entitlement = useEntitlementStore((state) => state.entitlement);
  const statusText = entitlement.isPro ? formatOwnedPlan(entitlement) : 'You’re on the free plan';
  const actionText = entitlement.isPro ? 'Details' : 'See plans';

  return (
    <Screen title="Settings">
      <ScreenScrollView>
        <Card
          aria-label={`Tidestep Pro, ${statusText}, ${actionText}`}
          onPress={() => navigation.navigate('Paywall')}
          style={styles.proCard}
        >
          <MaterialTile materialId="honey" />
          <View style={[splitRow, styles.proContent]}>
            <View style={styles.proStatus}>
              <AppText variant="button">Tidestep Pro</AppText>
              <AppText variant="secondary" color="textSecondary">
                {statusText}
              </AppText>
            </View>
            <AppText variant="bodyStrong" color="link">
              {actionText}
            </AppText>
          </View>
        </Card>
        <SoundSection />
        <AppearanceSection />
        <DataSection />
        <AppText variant="secondary" color="textSecondary" align="center">
          Tidestep {appConfig.version}
        </AppText>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  proCard: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  proContent: { flex: 1 },
  proStatus: { flexShrink: 1 },
});
