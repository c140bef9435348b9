import { useMutation } from "@tanstack/react-query";

import { useRuntime } from "../runtime/index.js";

/** The mutation that opens a session for `email` with a sign-in code. */
export function useVerifyCode(email) {
  const { session } = useRuntime();
  return useMutation({ mutationFn: (code) => session.verifyCode(email, code) });
}
