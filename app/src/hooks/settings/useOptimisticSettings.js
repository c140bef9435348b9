import { useMutation, useMutationState } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { showErrorToast } from "#utils";

/**
 * Returns `[values, setValue(name, value)]`, where `values` is `savedValues`
 * with the pending changes applied. The changes of one `scopeId` are saved in
 * order. A failed change rolls back alone, since it is no longer pending.
 * `saveValue(name, value)` must update `savedValues` before it resolves.
 */
export function useOptimisticSettings({ scopeId, savedValues, saveValue }) {
  const { t } = useTranslation(undefined, { keyPrefix: "settings" });
  const { mutate } = useMutation({
    mutationKey: [scopeId],
    scope: { id: scopeId },
    mutationFn: ([name, value]) => saveValue(name, value),
    onError(error) {
      showErrorToast(error, (cause) => t("saveFailure", { cause }));
    },
  });
  const pendingEntries = useMutationState({
    filters: { mutationKey: [scopeId], status: "pending" },
    select: ({ state }) => state.variables,
  });
  return [
    { ...savedValues, ...Object.fromEntries(pendingEntries) },
    (name, value) => mutate([name, value]),
  ];
}
