import { createStores } from '../../src/stores';
import { hydrateStores } from '../../src/stores/dataLifecycle';
import { startSubscribers } from '../../src/subscribers';
import { createFakeServices } from '../fakes/services';
import { connectStorage } from '../fakes/storage';
import { flushPromises } from './time';

/** Launches the real stores and subscribers without any screen. */
export async function launchStores(services = createFakeServices()) {
  const storage = connectStorage(services.storage);
  const processServices = { ...services, storage };
  const stores = createStores(processServices);
  await hydrateStores(stores);
  const stopSubscribers = startSubscribers(stores, processServices);
  await flushPromises();

  function findRoutine(name) {
    return stores.routines.getState().routines.find((routine) => routine.name === name);
  }

  return {
    services,
    stores,
    findRoutine,
    sessionActions: stores.session.getState(),
    routineActions: stores.routines.getState(),
    getActiveSession: () => stores.session.getState().activeSession,
    getToast: () => stores.toast.getState().toast,
    runToastAction: stores.toast.getState().runToastAction,
    readHistory: stores.history.getState().readAllSessions,
    killAfterWrites: storage.killAfterWrites,

    async startRoutine(name) {
      stores.session.getState().startSession(findRoutine(name).id);
      await flushPromises();
    },
    killApp() {
      storage.killAfterWrites(0);
      stopSubscribers();
    },
  };
}
