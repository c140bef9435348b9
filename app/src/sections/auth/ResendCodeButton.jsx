import { SECOND_MS } from "@porchside/common";
import { useTranslation } from "react-i18next";

import { Button, ErrorBanner } from "#components";
import { useCountdown, useRequestCode } from "#hooks";
import { showToast } from "#utils";

const RESEND_DELAY_MS = 30 * SECOND_MS;

/** Sends `email` a new code once a countdown has ended. */
export function ResendCodeButton({ email, onCodeSent }) {
  const { t } = useTranslation(undefined, { keyPrefix: "auth.code" });
  const codeRequest = useRequestCode();
  const { isRunning, remainingSeconds, restartCountdown } =
    useCountdown(RESEND_DELAY_MS);

  function handleSuccess() {
    restartCountdown();
    showToast(t("resent"));
    onCodeSent();
  }

  return (
    <>
      <ErrorBanner error={codeRequest.error} />
      <Button
        label={
          isRunning
            ? t("resendCountdown", { count: remainingSeconds })
            : t("resend")
        }
        variant="text"
        isCompact
        isDisabled={isRunning}
        isBusy={codeRequest.isPending}
        onPress={() => codeRequest.mutate(email, { onSuccess: handleSuccess })}
      />
    </>
  );
}
