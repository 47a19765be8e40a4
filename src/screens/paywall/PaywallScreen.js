import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { ClockIcon, CloseIcon, IconButton, Notice, Screen, Wordmark } from '../../components/ui';
import { useEntitlementStore } from '../../hooks/useAppContext';
import { useContentStyle } from '../../hooks/useContentStyle';
import { useWindowClass } from '../../hooks/useWindowClass';
import PaywallFooter from './PaywallFooter';
import PlanList from './PlanList';
import ProBenefits from './ProBenefits';
import ProStatus from './ProStatus';
import TextLink from './TextLink';
import { usePlans } from './usePlans';

export default function PaywallScreen({ navigation }) {
  const contentStyle = useContentStyle();
  const isFocused = useIsFocused();
  const { isShort } = useWindowClass();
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
  const isSwitchingToLifetime =
    isPro && entitlement.plan !== 'lifetime' && selectedPlanId === 'lifetime';
  // In a short window the benefits would push the plans out of view.
  const areBenefitsFirst = !isPro && !isShort;
  const showsPlans = !isPro || isSwitchingToLifetime;
  const offeredPlans = isPro ? plans.filter((plan) => plan.id === 'lifetime') : plans;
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
          plan={showsPlans ? selectedPlan : undefined}
          onDone={showsPlans ? undefined : navigation.goBack}
          activeOperation={activeOperation}
          onPurchase={() => purchasePlan(selectedPlan.id)}
        />
      }
    >
      <ScrollView tabIndex={0} contentContainerStyle={[contentStyle, styles.content]}>
        {isPro && (
          <ProStatus
            entitlement={entitlement}
            onSwitchToLifetime={
              isSwitchingToLifetime ? undefined : () => setSelectedPlanId('lifetime')
            }
          />
        )}
        {isSwitchingToLifetime && (
          <Notice message="Buying Lifetime doesn’t end your subscription. Cancel it under Manage subscription." />
        )}
        {isPurchasePending && (
          <Notice
            icon={ClockIcon}
            message="Your purchase is waiting for approval. It takes effect by itself once approved."
          />
        )}
        {areBenefitsFirst && <ProBenefits />}
        {showsPlans && (
          <PlanList
            status={status}
            plans={offeredPlans}
            selectedPlan={selectedPlan}
            isDisabled={activeOperation !== null}
            onSelect={setSelectedPlanId}
            onRetry={reloadPlans}
          />
        )}
        {!areBenefitsFirst && <ProBenefits />}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: 8 },
});
