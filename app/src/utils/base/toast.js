import { createStore } from "zustand";

/** Holds the toast that ToastHost shows. */
export const toastStore = createStore(() => ({ toast: null }));

/** Shows and announces `message`, replacing the current toast. */
export function showToast(message) {
  toastStore.setState({ toast: { message } });
}
