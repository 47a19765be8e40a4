import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import {
  ArrowUpDownIcon,
  Button,
  CheckIcon,
  EmptyState,
  IconButton,
  PlusIcon,
  Screen,
  ScreenScrollView,
  Wordmark,
} from '../../components/ui';
import { canCreateRoutine } from '../../domain/access';
import { useIsPro, useRoutineStore, useStores } from '../../hooks/useAppContext';
import { useProGate } from '../../hooks/useProGate';
import { selectSavedCollections } from '../../stores/routineStore';
import ReorderList from './ReorderList';
import RoutineCard from './RoutineCard';

function selectRoutineIds(state) {
  return selectSavedCollections(state).routines.map((routine) => routine.id);
}

export default function RoutinesScreen({ navigation }) {
  const routineIds = useRoutineStore(useShallow(selectRoutineIds));
  const { createDraftRoutine, restoreStarterRoutines } = useStores().routines.getState();
  const isPro = useIsPro();
  const runGatedAction = useProGate();
  const [isReordering, setIsReordering] = useState(false);

  useEffect(() => navigation.addListener('blur', () => setIsReordering(false)), [navigation]);

  function handleNewRoutinePress() {
    runGatedAction(canCreateRoutine(isPro, routineIds.length), () =>
      navigation.navigate('Editor', { routineId: createDraftRoutine(), isNew: true }),
    );
  }

  function stopReordering() {
    setIsReordering(false);
  }

  if (isReordering) {
    return (
      <Screen
        title="Reorder"
        right={
          <IconButton
            label="Done"
            icon={CheckIcon}
            variant="accent"
            onPress={stopReordering}
            style={styles.doneButton}
          />
        }
      >
        <ReorderList routineIds={routineIds} onClose={stopReordering} />
      </Screen>
    );
  }

  return (
    <Screen
      title={<Wordmark />}
      left={
        routineIds.length > 1 && (
          <IconButton
            label="Reorder routines"
            icon={ArrowUpDownIcon}
            onPress={() => setIsReordering(true)}
          />
        )
      }
      right={
        <IconButton
          label="New routine"
          icon={PlusIcon}
          iconSize={24}
          onPress={handleNewRoutinePress}
        />
      }
    >
      <ScreenScrollView>
        {routineIds.map((routineId) => (
          <RoutineCard key={routineId} routineId={routineId} />
        ))}
        {routineIds.length === 0 && (
          <EmptyState title="No routines yet" message="A name and one step is enough.">
            <Button label="New routine" onPress={handleNewRoutinePress} />
            <Button
              variant="text"
              label="Restore starter routines"
              onPress={restoreStarterRoutines}
            />
          </EmptyState>
        )}
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({ doneButton: { marginRight: 8 } });
