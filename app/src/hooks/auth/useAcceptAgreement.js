import { useMutation } from "@tanstack/react-query";
import { useEffect } from "react";

import { isTransientError } from "../../services/api/ApiError.js";
import { usePreference, useRuntime } from "../runtime/index.js";
import { findRefusalCode } from "./agreementFields.js";

const REFUSAL_RETRY_DELAY_MS = 2000;

/**
 * Submits the agreement. `refusalCode` is the device's own age and US check,
 * available at once. Only the server can close the account, so refused fields
 * are stored on the device and submitted until they arrive, also after a restart.
 */
export function useAcceptAgreement({ onError }) {
  const { session, services } = useRuntime();
  const [refusedFields, setRefusedFields] = usePreference("refusedAgreement");
  const { mutate, error, isPending } = useMutation({
    mutationFn: (fields) =>
      session.acceptAgreement({
        ...fields,
        time_zone: services.locale.getTimeZone(),
      }),
    onError,
    onSettled(_data, requestError) {
      const hasFinalResponse = !requestError || !isTransientError(requestError);
      if (refusedFields && hasFinalResponse) setRefusedFields(undefined);
    },
  });

  // The mutation's own retry would outlive sign-out and use the next token.
  useEffect(() => {
    if (!refusedFields || isPending) return;
    const delayMs = error ? REFUSAL_RETRY_DELAY_MS : 0;
    const timeoutId = setTimeout(() => mutate(refusedFields), delayMs);
    return () => clearTimeout(timeoutId);
  }, [error, isPending, mutate, refusedFields]);

  return {
    error,
    isPending,
    refusalCode: refusedFields && findRefusalCode(refusedFields),
    submitAgreement: (fields) =>
      findRefusalCode(fields) ? setRefusedFields(fields) : mutate(fields),
  };
}
