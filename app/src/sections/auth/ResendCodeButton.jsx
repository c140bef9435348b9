import { SECOND_MS } from "@porchside/common";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Button, ErrorBanner, Text } from "#components";
import { useCountdown, useRequestCode } from "#hooks";
import { SPACING } from "#styles";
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

  if (isRunning) {
    return (
      <Text
        variant="secondary"
        color="textMuted"
        align="center"
        style={styles.countdown}
      >
        {t("resendCountdown", { count: remainingSeconds })}
      </Text>
    );
  }
  return (
    <>
      <ErrorBanner error={codeRequest.error} />
      <Button
        label={t("resend")}
        variant="text"
        isCompact
        isBusy={codeRequest.isPending}
        onPress={() => codeRequest.mutate(email, { onSuccess: handleSuccess })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  countdown: { paddingVertical: SPACING.md },
});
