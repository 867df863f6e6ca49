import { createStore } from 'zustand';

/** The toast and the dialog on screen. Both outlive the screen that opened them. */
export function createFeedbackStore() {
  return createStore((set, get) => ({
    toast: null,
    dialog: null,

    showToast: (message, { isError = false } = {}) => set({ toast: { message, isError } }),
    hideToast: () => set({ toast: null }),

    /**
     * Each choice is { label, value, variant }. Resolves to the chosen value, or to null when the
     * dialog is dismissed.
     */
    showDialog({ title, message, choices }) {
      get().closeDialog(null);
      return new Promise((resolve) => set({ dialog: { title, message, choices, resolve } }));
    },

    closeDialog(value) {
      get().dialog?.resolve(value);
      set({ dialog: null });
    },

    async confirmAction({ title, message, confirmLabel, cancelLabel = 'Cancel', isDestructive }) {
      const choices = [
        { label: confirmLabel, value: true, variant: isDestructive ? 'danger' : 'primary' },
        { label: cancelLabel, value: false, variant: 'secondary' },
      ];
      return (await get().showDialog({ title, message, choices })) === true;
    },
  }));
}
