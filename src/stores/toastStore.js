import { createStore } from 'zustand/vanilla';

export function createToastStore() {
  return createStore((set, get) => ({
    /** null, or `{ message, actionLabel?, onAction?, durationMs? }`. */
    toast: null,

    showToast: (toast) => set({ toast }),

    showUndoToast: (message, onAction) =>
      set({ toast: { message, actionLabel: 'Undo', onAction } }),

    dismissToast: () => set({ toast: null }),

    runToastAction() {
      const { toast } = get();
      set({ toast: null });
      toast?.onAction?.();
    },
  }));
}
