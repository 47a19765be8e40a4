import { StyleSheet, View } from 'react-native';

import { Notice, Spinner } from '../../components/ui';
import { BILLING_RESULT_MESSAGES, PLAN_NAMES } from '../../domain/billingText';
import { useStyles } from '../../hooks/useStyles';
import PlanOption from './PlanOption';

export default function PlanList({ status, plans, selectedPlan, isDisabled, onSelect, onRetry }) {
  const styles = useStyles(createStyles);

  if (status === 'unavailable') {
    return (
      <Notice
        message={BILLING_RESULT_MESSAGES.unavailable}
        actionLabel="Try again"
        onAction={onRetry}
      />
    );
  }

  if (status === 'loading') {
    return (
      <View style={styles.list}>
        {Object.keys(PLAN_NAMES).map((planId) => (
          <View key={planId} style={styles.placeholder} />
        ))}
        <View style={StyleSheet.absoluteFill}>
          <Spinner label="Loading plans" />
        </View>
      </View>
    );
  }

  return (
    <View role="radiogroup" aria-label="Plans" style={styles.list}>
      {plans.map((plan) => (
        <PlanOption
          key={plan.id}
          plan={plan}
          isSelected={plan === selectedPlan}
          disabled={isDisabled}
          onPress={() => onSelect(plan.id)}
        />
      ))}
    </View>
  );
}

function createStyles({ colors, radius }) {
  return StyleSheet.create({
    list: { gap: 8 },
    placeholder: { height: 62, borderRadius: radius.card, backgroundColor: colors.inputBackground },
  });
}
