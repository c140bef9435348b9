import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import { useRuntime } from "./useRuntime.js";

/**
 * Returns `{status, user, signOutReason}`. `signOutReason` is "expired",
 * "deleted", "under_18", "outside_us" or null.
 */
export function useSession() {
  return useStore(
    useRuntime().stores.session,
    useShallow(({ status, user, signOutReason }) => ({
      status,
      user,
      signOutReason,
    }))
  );
}

/** Returns the signed-in User, or null. */
export function useCurrentUser() {
  return useStore(useRuntime().stores.session, ({ user }) => user);
}
