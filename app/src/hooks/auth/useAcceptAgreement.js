import { useMutation } from "@tanstack/react-query";
import { useEffect } from "react";

import { isTransientError } from "../../services/api/ApiError.js";
import { useRuntime } from "../runtime/index.js";
import { findRefusalCode } from "./agreementFields.js";

const REFUSAL_RETRY_DELAY_MS = 2000;

/**
 * The mutation that submits the agreement. `refusalCode` is the device's own age
 * and US check, available at once. Only the server can close the account, so a
 * refused submission repeats until it arrives.
 */
export function useAcceptAgreement() {
  const { session, services } = useRuntime();
  const mutation = useMutation({
    mutationFn: (fields) =>
      session.acceptAgreement({
        ...fields,
        time_zone: services.locale.getTimeZone(),
      }),
  });
  const { variables: fields, error, mutate } = mutation;
  const isUnanswered = fields && (!error || isTransientError(error));
  const refusalCode = isUnanswered ? findRefusalCode(fields) : null;

  // The mutation's own retry would outlive sign-out and use the next token.
  useEffect(() => {
    if (!refusalCode || !error) return;
    const timeoutId = setTimeout(() => mutate(fields), REFUSAL_RETRY_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [error, fields, mutate, refusalCode]);

  return { ...mutation, refusalCode };
}
