import { useSyncExternalStore } from "react";

import { useServices } from "./useRuntime.js";

/** Returns false in the background, in the app switcher and under a system prompt. */
export function useIsAppActive() {
  const { appState } = useServices();
  return useSyncExternalStore(
    appState.subscribe,
    () => appState.getState() === "active"
  );
}
