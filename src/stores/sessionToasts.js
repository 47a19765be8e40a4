const RESTORE_STEP_WINDOW_MS = 15000;

/** The session's toasts. A step timeout leaves another feature's Undo, such as a deletion's, open. */
export function createSessionToasts(toastStore) {
  const { showToast, dismissToast } = toastStore.getState();
  let lastSessionToast = null;

  function showSessionToast(toast) {
    lastSessionToast = toast;
    showToast(toast);
  }

  return {
    /** An Undo that this one replaces returns after it, so two quick skips can both be undone. */
    offerUndo(message, undoAction) {
      const { toast } = toastStore.getState();
      const replacesUndo = toast === lastSessionToast && toast?.actionLabel === 'Undo';

      function handleUndo() {
        undoAction();
        if (replacesUndo) showSessionToast(toast);
      }

      showSessionToast({ message, actionLabel: 'Undo', onAction: handleUndo });
    },

    offerPreviousStep(step, onAction) {
      const { toast } = toastStore.getState();
      if (toast?.onAction && toast !== lastSessionToast) return;

      const message = `Still on ${step.nameSnapshot}?`;
      showSessionToast({
        message,
        actionLabel: 'Go back',
        onAction,
        durationMs: RESTORE_STEP_WINDOW_MS,
      });
    },

    withdrawOffer() {
      if (toastStore.getState().toast === lastSessionToast) dismissToast();
    },
  };
}
