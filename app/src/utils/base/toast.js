import { createStore } from "zustand";

/** Holds the toast that ToastHost shows, and the height of the visible composer. */
export const toastStore = createStore(() => ({
  toast: null,
  composerHeight: 0,
}));

/** Shows and announces `message`, replacing the current toast. */
export function showToast(message) {
  toastStore.setState({ toast: { message } });
}

/** Removes the current toast, if any. */
export function dismissToast() {
  toastStore.setState({ toast: null });
}
