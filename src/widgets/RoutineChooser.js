import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import {
  AppText,
  Button,
  Card,
  EmptyState,
  MaterialTile,
  Spinner,
  TextPair,
} from '../components/ui';
import { logError } from '../utils/logError';
import { buildWidgetViews } from './buildWidgetViews';
import { readWidgetSnapshot, saveWidgetRoutineId } from './widgetStorage';

const ERROR_TITLES = {
  readError: 'Your routines didn’t load',
  writeError: 'That choice wasn’t saved',
};

/** Lists the routines, stores the tapped one for the widget, and passes its views to `onSave`. */
export default function RoutineChooser({ storage, widgetInfo, onSave }) {
  const [{ status, snapshot }, setState] = useState({ status: 'loading' });

  useEffect(() => {
    if (status !== 'loading') return;
    readWidgetSnapshot(storage)
      .then((storedSnapshot) => setState({ status: 'ready', snapshot: storedSnapshot }))
      .catch((error) => {
        logError('readWidgetSnapshot', error);
        setState({ status: 'readError' });
      });
  }, [status, storage]);

  async function handleSelect(routineId) {
    // Disables the list: a second result would close whichever activity is then in front.
    setState({ status: 'saving', snapshot });
    try {
      await saveWidgetRoutineId(storage, widgetInfo.widgetId, routineId);
      onSave(buildWidgetViews(widgetInfo, snapshot, { [widgetInfo.widgetId]: routineId }));
    } catch (error) {
      logError('saveWidgetRoutineId', error);
      setState({ status: 'writeError' });
    }
  }

  if (status === 'loading') return <Spinner label="Loading routines" />;
  if (status in ERROR_TITLES) {
    return (
      <EmptyState title={ERROR_TITLES[status]} message="Nothing was changed.">
        <Button label="Try again" onPress={() => setState({ status: 'loading' })} />
      </EmptyState>
    );
  }
  if (snapshot.routines.length === 0) {
    return (
      <EmptyState
        title="No routines yet"
        message="Open Tidestep to set one up, then add this widget again."
      />
    );
  }

  return (
    <>
      <AppText variant="secondary" color="textSecondary" align="center">
        Choose a routine to start with one tap.
      </AppText>
      {snapshot.routines.map((routine) => (
        <Card
          key={routine.id}
          aria-label={`${routine.name}, ${routine.spokenSummaryText}`}
          disabled={status === 'saving'}
          onPress={() => handleSelect(routine.id)}
          style={styles.option}
        >
          <MaterialTile materialId={routine.materialId} />
          <TextPair title={routine.name} detail={routine.summaryText} />
        </Card>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  option: { flexDirection: 'row', alignItems: 'center', gap: 12 },
});
