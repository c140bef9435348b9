import { useMutation } from "@tanstack/react-query";
import { useState } from "react";

import { useRuntime } from "../runtime/index.js";

// Keyboards change the case and append a space or a period; some people add quotes.
const CONFIRMATION_PATTERN = /^[\s"'“‘]*delete[\s"'”’.]*$/i;

/** Returns the state and the actions of the account deletion form. */
export function useDeleteAccountForm() {
  const { session } = useRuntime();
  const deletion = useMutation({ mutationFn: session.deleteAccount });
  const [confirmation, setConfirmation] = useState("");
  const [isMismatch, setIsMismatch] = useState(false);
  const [eraseMessages, setEraseMessages] = useState(false);

  return {
    confirmation,
    isMismatch,
    eraseMessages,
    setEraseMessages,
    isPending: deletion.isPending,
    error: deletion.error,

    changeConfirmation(text) {
      setConfirmation(text);
      setIsMismatch(false);
    },

    submitForm() {
      if (CONFIRMATION_PATTERN.test(confirmation)) {
        deletion.mutate({ eraseMessages });
      } else {
        setIsMismatch(true);
      }
    },
  };
}
