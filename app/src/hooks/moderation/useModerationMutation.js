import { useQueryClient } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { showToast } from "#utils";

import { queryKeys, useApi } from "../runtime/index.js";
import { useOverlayMutation } from "../base/useOverlayMutation.js";

/**
 * Returns `{submitAction, isPending, error}` for a moderator's action on
 * `subjectId`. `submitAction(sendRequest, successMessage)` passes the moderation
 * API to `sendRequest`, shows the outcome and calls `onSuccess`. `already_reviewed`
 * is an outcome, not an error.
 */
export function useModerationMutation(subjectId, onSuccess) {
  const { t } = useTranslation(undefined, { keyPrefix: "moderation" });
  const { moderation } = useApi();
  const queryClient = useQueryClient();
  const { mutate, isPending, error } = useOverlayMutation(subjectId, {
    async mutationFn({ sendRequest, successMessage }) {
      try {
        await sendRequest(moderation);
        return successMessage;
      } catch (requestError) {
        if (requestError.code !== "already_reviewed") throw requestError;
        return t("alreadyReviewed");
      }
    },
    onSuccess: (outcomeMessage) => showToast(outcomeMessage),
    // moderation:changed does not arrive while the socket is disconnected.
    onSettled() {
      queryClient.invalidateQueries({ queryKey: queryKeys.moderation });
    },
  });

  const submitAction = (sendRequest, successMessage) =>
    mutate({ sendRequest, successMessage }, { onSuccess: () => onSuccess() });

  return { submitAction, isPending, error };
}
