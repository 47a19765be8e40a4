import { AppState } from 'react-native';

// iOS reports 'inactive' under Control Center and system dialogs, where the app still runs.
function isForegroundState(state) {
  return state !== 'background';
}

function isForeground() {
  return isForegroundState(AppState.currentState);
}

function addChangeListener(listener) {
  const subscription = AppState.addEventListener('change', (state) =>
    listener(isForegroundState(state)),
  );
  return () => subscription.remove();
}

export const appStateService = { isForeground, addChangeListener };
