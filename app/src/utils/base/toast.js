import { createStore } from "zustand";

import { getErrorMessage } from "./errors.js";

/** Holds the toast that ToastHost shows, and the height of the visible composer. */
export const toastStore = createStore(() => ({
  toast: null,
  composerHeight: 0,
}));

/** Shows and announces `message`, replacing the current toast. */
export function showToast(message) {
  toastStore.setState({ toast: { message } });
}

/** Shows `formatMessage(cause)` for a failed request, unless its session has ended. */
export function showErrorToast(error, formatMessage) {
  if (error.code === "session_ended") return;
  showToast(formatMessage(getErrorMessage(error)));
}

/** Removes the current toast, if any. */
export function dismissToast() {
  toastStore.setState({ toast: null });
}
