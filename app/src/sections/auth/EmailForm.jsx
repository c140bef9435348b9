import { isValidEmail, normalizeEmail } from "@porchside/common";
import Mail from "lucide-react-native/icons/mail";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import {
  Button,
  Card,
  ErrorBanner,
  ScrollContent,
  Text,
  TextField,
} from "#components";
import { useRequestCode } from "#hooks";

import { StepHeading } from "./StepHeading.jsx";

/** Takes an e-mail address, sends it a code, then calls `onCodeSent(email)`. */
export function EmailForm({ onCodeSent }) {
  const { t } = useTranslation(undefined, { keyPrefix: "auth.signIn" });
  const codeRequest = useRequestCode();
  const [text, setText] = useState("");
  const [fieldError, setFieldError] = useState(null);

  function handleChange(nextText) {
    setText(nextText);
    setFieldError(null);
    if (codeRequest.isError) codeRequest.reset();
  }

  function submitEmail() {
    const email = normalizeEmail(text);
    if (!isValidEmail(email)) {
      setFieldError(t(email ? "invalid" : "missing"));
    } else if (!codeRequest.isPending) {
      codeRequest.mutate(email, { onSuccess: () => onCodeSent(email) });
    }
  }

  return (
    <ScrollContent>
      <Card>
        <StepHeading icon={Mail} title={t("headline")}>
          {t("message")}
        </StepHeading>
        <TextField
          label={t("label")}
          placeholder={t("placeholder")}
          hint={t("hint")}
          error={fieldError}
          value={text}
          onChangeText={handleChange}
          onSubmitEditing={submitEmail}
          inputMode="email"
          enterKeyHint="send"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          blurOnSubmit={false}
          autoFocus
        />
        <ErrorBanner error={codeRequest.error} />
        <Button
          label={t("submit")}
          isBusy={codeRequest.isPending}
          onPress={submitEmail}
        />
      </Card>
      <Text variant="caption" color="textMuted" align="center">
        {t("discretion")}
      </Text>
    </ScrollContent>
  );
}
