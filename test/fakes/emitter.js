export function createEmitter() {
  const listeners = new Set();
  return {
    addListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emitEvent: (value) => [...listeners].forEach((listener) => listener(value)),
    getListenerCount: () => listeners.size,
  };
}

/** Holds an event that has no listener yet for the first one, as the OS does with a launch link. */
export function createLaunchEmitter() {
  const emitter = createEmitter();
  let launchValue = null;
  return {
    addListener(listener) {
      if (launchValue) listener(launchValue);
      launchValue = null;
      return emitter.addListener(listener);
    },
    emitEvent(value) {
      if (emitter.getListenerCount() > 0) emitter.emitEvent(value);
      else launchValue = value;
    },
  };
}
