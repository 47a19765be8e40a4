import { StyleSheet, View } from 'react-native';

import { AppText, RadioOption } from '../../components/ui';
import { formatPlanDetail, formatPlanPrice, PLAN_NAMES } from '../../domain/billingText';
import { useStyles } from '../../hooks/useStyles';

export default function PlanOption({ plan, ...optionProps }) {
  const styles = useStyles(createStyles);
  const name = PLAN_NAMES[plan.id];
  const price = formatPlanPrice(plan);
  const detail = formatPlanDetail(plan);

  return (
    <RadioOption label={`${name}, ${price}, ${detail}`} ignoresDoubleTap {...optionProps}>
      <View style={styles.content}>
        <View style={styles.titleRow}>
          <AppText variant="button">{name}</AppText>
          <AppText variant="bodyStrong" style={styles.price}>
            {price}
          </AppText>
        </View>
        <AppText
          variant={plan.trialDays ? 'secondaryStrong' : 'secondary'}
          color={plan.trialDays ? 'link' : 'textSecondary'}
        >
          {detail}
        </AppText>
      </View>
    </RadioOption>
  );
}

function createStyles({ splitRow }) {
  return StyleSheet.create({
    titleRow: splitRow,
    content: { flex: 1, paddingVertical: 4 },
    price: { flexShrink: 1 },
  });
}
