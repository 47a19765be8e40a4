import { StyleSheet, View } from 'react-native';

import { Button, Card, CheckIcon, IconCircle, TextPair } from '../../components/ui';
import { formatOwnedPlan } from '../../domain/billingText';
import { useServices } from '../../hooks/useAppContext';
import { logError } from '../../utils/logError';

export default function ProStatus({ entitlement, onSwitchToLifetime }) {
  const { links } = useServices();
  const isSubscription = entitlement.plan !== 'lifetime';

  function openSubscriptionSettings() {
    links.openSubscriptionSettings().catch((error) => logError('openSubscriptionSettings', error));
  }

  return (
    <Card>
      <View accessible style={styles.summary}>
        <IconCircle icon={CheckIcon} variant="accent" />
        <TextPair title="You have Tidestep Pro" detail={formatOwnedPlan(entitlement)} />
      </View>
      {isSubscription && (
        <Button
          variant="secondary"
          label="Manage subscription"
          onPress={openSubscriptionSettings}
        />
      )}
      {isSubscription && onSwitchToLifetime && (
        <Button variant="text" label="Switch to Lifetime" onPress={onSwitchToLifetime} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: 12 },
});
