import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton, PlayIcon, Screen } from '../../components/ui';
import { findRoutine } from '../../domain/routineQueries';
import { useRoutineStore, useStores } from '../../hooks/useAppContext';
import RoutineForm from './RoutineForm';

export default function EditorScreen({ navigation, route }) {
  const { routineId, isNew } = route.params;
  const isFocused = useIsFocused();
  const stores = useStores();
  const { closeEditor, keepDraftRoutine } = stores.routines.getState();
  const hasRoutine = useRoutineStore((state) => Boolean(findRoutine(state.routines, routineId)));
  const hasSteps = useRoutineStore((state) =>
    state.steps.some((step) => step.routineId === routineId),
  );

  useEffect(() => closeEditor, [closeEditor]);

  // The routine can be deleted here, or removed by an import that is still running.
  useEffect(() => {
    if (isFocused && !hasRoutine) navigation.goBack();
  }, [hasRoutine, isFocused, navigation]);

  function handleStart() {
    keepDraftRoutine();
    stores.session.getState().startSession(routineId);
    // With no Player in the stack, popTo replaces Editor, so Minimize returns to the tabs.
    navigation.popTo('Player');
  }

  return (
    <Screen
      title={isNew ? 'New routine' : 'Edit routine'}
      onBack={navigation.goBack}
      right={
        <IconButton
          label="Start routine"
          ignoresDoubleTap
          icon={PlayIcon}
          isFilled
          variant="accent"
          iconSize={17}
          disabled={!hasSteps}
          onPress={handleStart}
          style={styles.startButton}
        />
      }
    >
      {hasRoutine && <RoutineForm key={routineId} routineId={routineId} isNew={isNew} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ startButton: { marginRight: 8 } });
