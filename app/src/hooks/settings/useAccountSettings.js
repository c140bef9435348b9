import { useCurrentUser, useRuntime } from "../runtime/index.js";
import { useOptimisticSettings } from "./useOptimisticSettings.js";

/** Returns `[user, setField(name, value)]` for the settings that the User holds. */
export function useAccountSettings() {
  const { session } = useRuntime();
  return useOptimisticSettings({
    scopeId: "accountSettings",
    savedValues: useCurrentUser(),
    saveValue: (name, value) => session.updateUser({ [name]: value }),
  });
}
