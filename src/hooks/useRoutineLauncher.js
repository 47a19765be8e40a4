import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { getRoutineBundle } from '../domain/routineBundles';
import { useStores } from './useAppContext';

/** Returns `launchRoutine(routineId)`, which cards, links and reminders all call. */
export function useRoutineLauncher() {
  const navigation = useNavigation();
  const stores = useStores();

  return useCallback(
    (routineId) => {
      const { routine, steps } = getRoutineBundle(stores.routines.getState(), routineId);
      const { advanceSession, startSession } = stores.session.getState();
      // A session holds snapshots, so it stays active after its routine's steps are deleted.
      const isActive = advanceSession()?.routineId === routineId;
      if (!routine) {
        navigation.navigate('Tabs', { screen: 'Routines' }, { pop: true });
        stores.toast.getState().showToast({ message: 'That routine isn’t here anymore.' });
      } else if (steps.length === 0 && !isActive) {
        navigation.navigate('Editor', { routineId }, { pop: true });
      } else {
        startSession(routineId);
        navigation.navigate('Player', undefined, { pop: true });
      }
    },
    [navigation, stores],
  );
}
