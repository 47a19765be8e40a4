import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import {
  AppText,
  CloseIcon,
  ClockIcon,
  IconButton,
  Notice,
  Screen,
  Spinner,
  Wordmark,
} from '../../components/ui';
import { BILLING_RESULT_MESSAGES } from '../../domain/billingText';
import { useEntitlementStore } from '../../hooks/useAppContext';
import { useContentStyle } from '../../hooks/useContentStyle';
import PaywallFooter from './PaywallFooter';
import PlanOption from './PlanOption';
import ProBenefits from './ProBenefits';
import ProStatus from './ProStatus';
import TextLink from './TextLink';
import { usePlans } from './usePlans';

/** A subscriber can still move to lifetime. */
function listOfferedPlans(plans, { isPro, plan: ownedPlanId }) {
  if (!isPro) return plans;
  return plans.filter((plan) => plan.id === 'lifetime' && ownedPlanId !== 'lifetime');
}

export default function PaywallScreen({ navigation }) {
  const contentStyle = useContentStyle();
  const isFocused = useIsFocused();
  const {
    entitlement,
    activeOperation,
    isPurchasePending,
    gatedAction,
    setGatedAction,
    purchasePlan,
    restorePurchases,
  } = useEntitlementStore();
  const { status, plans, reloadPlans } = usePlans();
  const [selectedPlanId, setSelectedPlanId] = useState('yearly');

  const { isPro } = entitlement;
  const offeredPlans = listOfferedPlans(plans, entitlement);
  const selectedPlan = offeredPlans.find((plan) => plan.id === selectedPlanId) ?? offeredPlans[0];

  // Closing Paywall abandons the gated action. A purchase in progress still grants Pro.
  useEffect(
    () => navigation.addListener('beforeRemove', () => setGatedAction(null)),
    [navigation, setGatedAction],
  );

  useEffect(() => {
    if (!isPro || !gatedAction || !isFocused) return;
    navigation.goBack();
    gatedAction();
  }, [gatedAction, isFocused, isPro, navigation]);

  return (
    <Screen
      title={<Wordmark suffix=" Pro" />}
      left={<IconButton label="Close" icon={CloseIcon} onPress={navigation.goBack} />}
      right={
        <TextLink label="Restore" disabled={activeOperation !== null} onPress={restorePurchases} />
      }
      footer={
        <PaywallFooter
          plan={selectedPlan}
          activeOperation={activeOperation}
          onPurchase={() => purchasePlan(selectedPlan.id)}
        />
      }
    >
      <ScrollView tabIndex={0} contentContainerStyle={[contentStyle, styles.content]}>
        {isPro && <ProStatus entitlement={entitlement} />}
        {isPurchasePending && (
          <Notice
            icon={ClockIcon}
            message="Your purchase is waiting for approval. It takes effect by itself once approved."
          />
        )}
        <ProBenefits />
        {!isPro && status === 'loading' && <Spinner label="Loading plans" />}
        {!isPro && status === 'unavailable' && (
          <Notice
            message={BILLING_RESULT_MESSAGES.unavailable}
            actionLabel="Try again"
            onAction={reloadPlans}
          />
        )}
        {selectedPlan && (
          <View role="radiogroup" aria-label="Plans" style={styles.plans}>
            {offeredPlans.map((plan) => (
              <PlanOption
                key={plan.id}
                plan={plan}
                isSelected={plan === selectedPlan}
                disabled={activeOperation !== null}
                onPress={() => setSelectedPlanId(plan.id)}
              />
            ))}
          </View>
        )}
        {isPro && selectedPlan && (
          <AppText variant="secondary" color="textSecondary">
            Buying Lifetime doesn’t end your subscription. Cancel it under Manage subscription
            first.
          </AppText>
        )}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: 8 },
  plans: { gap: 8 },
});
