import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import { showToast } from "#utils";

import { useRuntime } from "../runtime/index.js";

/** Shows one toast when the posting limit pauses the send queue. */
export function useRateLimitToast() {
  const { t } = useTranslation(undefined, { keyPrefix: "composer" });
  const { sendQueue } = useRuntime();
  useEffect(
    () => sendQueue.onRateLimit(() => showToast(t("rateLimit"))),
    [sendQueue, t]
  );
}
