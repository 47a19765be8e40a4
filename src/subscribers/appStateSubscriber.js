/** Tracks the foreground state, and refreshes what can change while the app is suspended. */
export function startAppStateSubscriber(stores, { appState }) {
  function handleAppStateChange(isForeground) {
    const device = stores.device.getState();
    if (isForeground === device.isForeground) return;

    if (!isForeground) {
      device.enterBackground();
      return;
    }
    // The session advances first: timeouts applied in the background produce no feedback.
    stores.session.getState().advanceSession();
    device.enterForeground();
    stores.entitlement.getState().refreshEntitlement();
  }

  handleAppStateChange(appState.isForeground());
  return appState.addChangeListener(handleAppStateChange);
}
