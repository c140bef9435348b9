import {
  isRefusalCode,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_TTL_MS,
} from "@porchside/common";
import MailOpen from "lucide-react-native/icons/mail-open";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";

import {
  Button,
  Card,
  ErrorBanner,
  FieldError,
  ScrollContent,
  Text,
} from "#components";
import { useVerifyCode } from "#hooks";
import { formatDuration } from "#utils";

import { CodeInput } from "./CodeInput.jsx";
import { ResendCodeButton } from "./ResendCodeButton.jsx";
import { StepHeading } from "./StepHeading.jsx";

const FIELD_ERROR_CODES = ["invalid_code", "expired_code"];

/** Takes the code sent to `email` and submits it at the last digit. */
export function CodeForm({ email, onRefused }) {
  const { t } = useTranslation(undefined, { keyPrefix: "auth.code" });
  const { mutate, reset, error, isPending } = useVerifyCode(email);
  const inputRef = useRef(null);
  const [code, setCode] = useState("");
  const [fieldError, setFieldError] = useState(null);
  const isSuspended = error?.code === "suspended";
  const requestError = FIELD_ERROR_CODES.includes(error?.code) ? null : error;
  const isRetryable = requestError && !isSuspended;

  function handleError(failure) {
    if (isRefusalCode(failure.code)) onRefused(failure);
    if (FIELD_ERROR_CODES.includes(failure.code)) clearCode(failure.message);
  }

  function clearCode(nextFieldError) {
    setCode("");
    setFieldError(nextFieldError);
    inputRef.current.focus();
  }

  function submitCode(digits) {
    if (digits.length < SIGN_IN_CODE_LENGTH) setFieldError(t("incomplete"));
    else if (!isPending) mutate(digits, { onError: handleError });
  }

  function handleChange(digits) {
    if (isPending || digits === code) return;
    setCode(digits);
    setFieldError(null);
    reset();
    if (digits.length === SIGN_IN_CODE_LENGTH) submitCode(digits);
  }

  function handleCodeSent() {
    reset();
    clearCode(null);
  }

  return (
    <ScrollContent>
      <Card>
        <StepHeading icon={MailOpen} title={t("headline")}>
          {`${t("message")}\n`}
          <Text weight="semibold">{email}</Text>
        </StepHeading>
        <CodeInput
          ref={inputRef}
          label={t("label")}
          value={code}
          isInvalid={Boolean(fieldError)}
          onChange={handleChange}
          onSubmitEditing={() => submitCode(code)}
        />
        <FieldError message={fieldError} />
        <ErrorBanner error={requestError} />
        <Button
          label={isPending ? t("busy") : t(isRetryable ? "retry" : "submit")}
          isBusy={isPending}
          isDisabled={isSuspended}
          onPress={() => submitCode(code)}
        />
        <ResendCodeButton email={email} onCodeSent={handleCodeSent} />
      </Card>
      <Text variant="caption" color="textMuted" align="center">
        {t("hint", { duration: formatDuration(SIGN_IN_CODE_TTL_MS) })}
      </Text>
    </ScrollContent>
  );
}
