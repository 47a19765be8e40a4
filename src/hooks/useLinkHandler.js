import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { parseLink } from '../domain/links';
import { combineCleanups } from '../utils/combineCleanups';
import { useServices, useStores } from './useAppContext';
import { useRoutineLauncher } from './useRoutineLauncher';

/** Handles deep links and notification taps, including the one that launched the app. */
export function useLinkHandler() {
  const { links, notifier } = useServices();
  const stores = useStores();
  const navigation = useNavigation();
  const launchRoutine = useRoutineLauncher();

  useEffect(() => {
    function handleLink(url) {
      const { type, routineId } = parseLink(url);
      // A malformed link has no routineId, so it gets the toast for a missing routine.
      if (type === 'run' || type === 'malformed') launchRoutine(routineId);

      const { activeSession, finishedSession } = stores.session.getState();
      if (type === 'player' && (activeSession || finishedSession)) {
        navigation.navigate('Player', undefined, { pop: true });
      }
    }

    return combineCleanups([
      links.addUrlListener(handleLink),
      notifier.addResponseListener(handleLink),
    ]);
  }, [launchRoutine, links, navigation, notifier, stores]);
}
