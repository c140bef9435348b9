import { useStore } from "zustand";

import { useRuntime } from "./useRuntime.js";

/** Returns true while the device has a network connection. */
export function useIsOnline() {
  return useStore(useRuntime().stores.device, ({ isOnline }) => isOnline);
}

/** Returns "connecting" (first attempt), "connected" or "reconnecting" (also offline). */
export function useConnectionStatus() {
  return useStore(useRuntime().stores.connection, ({ status }) => status);
}
