import { useMutation } from "@tanstack/react-query";

import { useServices } from "../runtime/index.js";

/**
 * Returns `{authenticateUser, result}` for the phone's own unlock prompt. `result`,
 * which `onResult` also receives, is "verified", "failed" or "unavailable" (the
 * phone has no passcode), and undefined until an attempt ends.
 */
export function useDeviceAuthentication(promptMessage, onResult) {
  const { biometrics } = useServices();
  const { data, isError, isPending, mutate } = useMutation({
    async mutationFn() {
      if (!(await biometrics.isAvailable())) return "unavailable";
      const isVerified = await biometrics.authenticateUser(promptMessage);
      return isVerified ? "verified" : "failed";
    },
    onSuccess: onResult,
  });
  return {
    result: isError ? "failed" : data,
    authenticateUser() {
      if (!isPending) mutate();
    },
  };
}
