import { useCallback } from "react";
import { useStore } from "zustand";

import { useRuntime } from "./useRuntime.js";

/** Returns `[value, setValue]` for the device preference `name`. */
export function usePreference(name) {
  const { stores, setPreference } = useRuntime();
  const value = useStore(
    stores.preferences,
    (preferences) => preferences[name]
  );
  const setValue = useCallback(
    (nextValue) => setPreference(name, nextValue),
    [name, setPreference]
  );
  return [value, setValue];
}
