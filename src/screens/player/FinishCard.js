import { Fragment } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import {
  AppText,
  Button,
  Card,
  CheckIcon,
  Divider,
  IconCircle,
  OutcomeIcon,
  StorageNotices,
  Toast,
} from '../../components/ui';
import { formatElapsedTime } from '../../domain/format';
import { formatOutcomeCounts } from '../../domain/history';
import { getElapsedSec, listCompletedSteps } from '../../domain/sessionQueries';
import { useStyles } from '../../hooks/useStyles';
import { useWindowClass } from '../../hooks/useWindowClass';
import NamedDuration from './NamedDuration';
import PermissionNote from './PermissionNote';

export default function FinishCard({ session, onDismiss }) {
  const styles = useStyles(createStyles);
  const { isShort } = useWindowClass();
  const completedSteps = listCompletedSteps(session);

  function renderStep({ stepIndex, nameSnapshot, outcome, actualSec }, index) {
    return (
      <Fragment key={stepIndex}>
        {index > 0 && <Divider />}
        <View accessible style={styles.stepRow}>
          <OutcomeIcon outcome={outcome} />
          <View style={styles.stepText}>
            <AppText variant="bodyStrong" style={styles.stepName}>
              {nameSnapshot}
            </AppText>
            <AppText variant="secondary" color="textSecondary">
              {outcome === 'skipped' ? 'Skipped' : formatElapsedTime(actualSec)}
            </AppText>
          </View>
        </View>
      </Fragment>
    );
  }

  return (
    <>
      <StorageNotices />
      <View style={styles.heading}>
        {!isShort && (
          <View style={styles.icon}>
            <IconCircle icon={CheckIcon} variant="accent" size={76} iconSize={40} />
          </View>
        )}
        <AppText role="heading" variant="display" align="center" allowFontScaling={false}>
          That counts.
        </AppText>
        <NamedDuration
          name={session.routineNameSnapshot}
          duration={formatElapsedTime(getElapsedSec(session))}
          variant="body"
          textStyle={styles.subtitle}
        />
      </View>
      <View style={styles.cardArea}>
        <Card style={styles.card}>
          <ScrollView
            alwaysBounceVertical={false}
            tabIndex={0}
            contentContainerStyle={styles.cardContent}
          >
            <PermissionNote />
            {completedSteps.length === 0 ? (
              <AppText color="textSecondary" align="center">
                You made a start.
              </AppText>
            ) : (
              <View>
                <AppText variant="label" color="textSecondary">
                  {formatOutcomeCounts(session)}
                </AppText>
                {completedSteps.map(renderStep)}
              </View>
            )}
          </ScrollView>
          <Button label="Back to routines" onPress={onDismiss} />
        </Card>
      </View>
      <Toast />
    </>
  );
}

function createStyles({ colors, row, spacing, splitRow }) {
  return StyleSheet.create({
    heading: { gap: 4, paddingHorizontal: spacing.page, paddingTop: 16, paddingBottom: '6%' },
    icon: { alignSelf: 'center', marginTop: '8%', marginBottom: 16 },
    subtitle: { color: colors.textSecondary },
    cardArea: { flex: 1, paddingHorizontal: spacing.page, paddingBottom: 10 },
    card: { flexShrink: 1, gap: spacing.gap, padding: 18, borderRadius: 22 },
    cardContent: { gap: spacing.gap },
    stepRow: { ...row, gap: 12, paddingVertical: 8 },
    stepText: { ...splitRow, flex: 1 },
    stepName: { flexBasis: 110, flexGrow: 1, flexShrink: 1, minWidth: 0 },
  });
}
