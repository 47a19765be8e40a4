import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { Button, FixedText } from '../../components/ui';
import { formatPurchaseLabel, formatRenewalTerms } from '../../domain/billingText';
import { useStyles } from '../../hooks/useStyles';
import TextLink from './TextLink';

const BUSY_LABELS = { purchase: 'Waiting for the store', restore: 'Restoring' };

/** The purchase button and renewal terms of `plan`, or a Done button, above the legal links. */
export default function PaywallFooter({ plan, activeOperation, onPurchase, onDone }) {
  const styles = useStyles(createStyles);
  const navigation = useNavigation();

  return (
    <View style={styles.footer}>
      {plan && (
        <>
          <Button
            label={BUSY_LABELS[activeOperation] ?? formatPurchaseLabel(plan)}
            isBusy={activeOperation !== null}
            ignoresDoubleTap
            onPress={onPurchase}
          />
          <FixedText variant="secondary" color="textSecondary" align="center" style={styles.terms}>
            {formatRenewalTerms(plan)}
          </FixedText>
        </>
      )}
      {onDone && <Button label="Done" onPress={onDone} />}
      <View style={styles.links}>
        <TextLink label="Terms" onPress={() => navigation.navigate('Terms')} />
        <TextLink label="Privacy" onPress={() => navigation.navigate('Privacy')} />
      </View>
    </View>
  );
}

function createStyles({ column, spacing }) {
  return StyleSheet.create({
    footer: { ...column, paddingHorizontal: spacing.page, paddingTop: 8 },
    terms: { marginTop: 10 },
    links: { flexDirection: 'row', justifyContent: 'center' },
  });
}
