import { useMutation } from "@tanstack/react-query";

import { useApi } from "../runtime/index.js";

/** The mutation that e-mails a sign-in code to an address. */
export function useRequestCode() {
  const api = useApi();
  return useMutation({ mutationFn: (email) => api.auth.requestCode(email) });
}
