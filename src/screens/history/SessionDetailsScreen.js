import { StyleSheet, View } from 'react-native';

import {
  ActionRow,
  OutcomeIcon,
  RowGroup,
  Screen,
  ScreenScrollView,
  Section,
  TextPair,
  TrashIcon,
} from '../../components/ui';
import { formatDuration } from '../../domain/format';
import { useStores } from '../../hooks/useAppContext';
import { useStyles } from '../../hooks/useStyles';
import SessionCard from './SessionCard';
import { useToday } from './useToday';

const OUTCOME_PREFIXES = { done: 'Took', skipped: 'Skipped after', pending: 'Ended after' };

function formatStepTimes({ outcome, plannedSec, actualSec }) {
  const plannedText = `Planned ${formatDuration(plannedSec)}`;
  if (outcome === 'pending' && actualSec === 0) return plannedText;

  const actualText = formatDuration(Math.max(Math.round(actualSec), 1));
  return `${plannedText} · ${OUTCOME_PREFIXES[outcome]} ${actualText}`;
}

export default function SessionDetailsScreen({ navigation, route }) {
  const { session } = route.params;
  const styles = useStyles(createStyles);
  const todayMs = useToday();
  const { deleteSessionWithUndo } = useStores().history.getState();

  function handleDelete() {
    navigation.goBack();
    deleteSessionWithUndo(session);
  }

  return (
    <Screen title="Session" onBack={navigation.goBack}>
      <ScreenScrollView>
        <SessionCard session={session} todayMs={todayMs} />
        <Section title="Steps">
          <RowGroup>
            {session.steps.map((step) => (
              <View key={step.stepIndex} accessible style={styles.stepRow}>
                <OutcomeIcon outcome={step.outcome} />
                <TextPair title={step.nameSnapshot} detail={formatStepTimes(step)} />
              </View>
            ))}
          </RowGroup>
        </Section>
        <RowGroup>
          <ActionRow
            label="Delete session"
            icon={TrashIcon}
            color="danger"
            onPress={handleDelete}
          />
        </RowGroup>
      </ScreenScrollView>
    </Screen>
  );
}

function createStyles({ row }) {
  return StyleSheet.create({ stepRow: { ...row, gap: 12, paddingVertical: 10 } });
}
