import BookOpen from "lucide-react-native/icons/book-open";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";

import {
  Button,
  Card,
  Checkbox,
  ErrorBanner,
  FieldError,
  ScrollContent,
  Text,
  TextField,
} from "#components";
import { ConfirmAnswersDialog } from "#dialogs";
import { useAcceptAgreement, useAgreementForm, useCurrentUser } from "#hooks";
import { ExpectationsSheet } from "#sheets";

import { BirthDateField } from "./BirthDateField.jsx";
import { RefusalNotice } from "./RefusalNotice.jsx";
import { UsAnswerField } from "./UsAnswerField.jsx";

const NAME_ERROR_CODES = ["duplicate_display_name", "filtered_content"];

/** Age & Agreement: validates on the device, confirms the answers, and submits. */
export function AgreementForm({ onSignOut }) {
  const { t } = useTranslation(undefined, { keyPrefix: "auth.agreement" });
  const { email } = useCurrentUser();
  const form = useAgreementForm();
  const { submitAgreement, error, isPending, refusalCode } = useAcceptAgreement(
    { onError: handleError }
  );
  const [overlayName, setOverlayName] = useState(null);
  const monthRef = useRef(null);
  const nameRef = useRef(null);
  const closeOverlay = () => setOverlayName(null);

  const getError = (name) =>
    form.errorCodes[name] && t(`errors.${form.errorCodes[name]}`);
  const getFieldProps = (name) => ({
    value: form.values[name],
    error: getError(name),
    onChange: (value) => form.setValue(name, value),
  });

  function reviewAnswers() {
    const invalidField = form.validateFields();
    if (invalidField === "birth_date") monthRef.current.focus();
    if (invalidField === "display_name") nameRef.current.focus();
    if (!invalidField) setOverlayName("confirmation");
  }

  function handleError({ code }) {
    if (!NAME_ERROR_CODES.includes(code)) return;
    form.rejectDisplayName(code);
    nameRef.current?.focus();
  }

  function submitAnswers() {
    closeOverlay();
    submitAgreement(form.fields);
  }

  function acceptExpectations() {
    closeOverlay();
    form.setValue("accepted_expectations", true);
  }

  if (refusalCode) return <RefusalNotice reason={refusalCode} />;
  return (
    <ScrollContent>
      <Card>
        <BirthDateField monthRef={monthRef} {...getFieldProps("birth_date")} />
        <UsAnswerField {...getFieldProps("us_confirmed")} />
      </Card>
      <Card>
        <TextField
          ref={nameRef}
          label={t("displayName")}
          isLabelProminent
          hint={t("displayNameHint")}
          value={form.values.display_name}
          error={getError("display_name")}
          onChangeText={(text) => form.setValue("display_name", text)}
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
        />
      </Card>
      <Card>
        <Button
          label={t("readExpectations")}
          icon={BookOpen}
          variant="outline"
          isCompact
          onPress={() => setOverlayName("expectations")}
        />
        <Checkbox
          label={t("acceptsExpectations")}
          {...getFieldProps("accepted_expectations")}
        />
        <Checkbox
          label={t("acceptsDisclaimer")}
          {...getFieldProps("accepted_disclaimer")}
        />
      </Card>
      {form.hasFailedValidation && <FieldError message={t("errors.summary")} />}
      {!NAME_ERROR_CODES.includes(error?.code) && <ErrorBanner error={error} />}
      <Button label={t("submit")} isBusy={isPending} onPress={reviewAnswers} />
      <Text variant="caption" color="textMuted" align="center">
        {t("account", { email })}
      </Text>
      <Button
        label={t("signOut")}
        variant="text"
        isCompact
        onPress={onSignOut}
      />
      <ExpectationsSheet
        isOpen={overlayName === "expectations"}
        onAgree={acceptExpectations}
        onClose={closeOverlay}
      />
      <ConfirmAnswersDialog
        isOpen={overlayName === "confirmation"}
        fields={form.fields}
        onConfirm={submitAnswers}
        onClose={closeOverlay}
      />
    </ScrollContent>
  );
}
