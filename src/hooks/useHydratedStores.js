import { useEffect, useState } from 'react';

import { createStores } from '../stores';
import { hydrateStores } from '../stores/dataLifecycle';
import { startSubscribers } from '../subscribers';
import { logError } from '../utils/logError';

/** Creates and hydrates the stores, then runs the subscribers. Both fields are unset meanwhile. */
export function useHydratedStores(services) {
  const [attemptCount, setAttemptCount] = useState(1);
  const [{ stores, loadError }, setResult] = useState({});

  useEffect(() => {
    const newStores = createStores(services);
    let isMounted = true;
    let stopSubscribers = null;

    hydrateStores(newStores)
      .then(() => {
        if (!isMounted) return;
        stopSubscribers = startSubscribers(newStores, services);
        setResult({ stores: newStores });
      })
      .catch((error) => {
        logError(`Launch attempt ${attemptCount}`, error);
        setResult({ loadError: error });
      });

    return () => {
      isMounted = false;
      stopSubscribers?.();
      newStores.repository.cancelRetry();
    };
  }, [attemptCount, services]);

  return { stores, loadError, retryLoad: () => setAttemptCount(attemptCount + 1) };
}
