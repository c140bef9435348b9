import {
  countCodePoints,
  MAX_REPORT_NOTE_LENGTH,
  normalizeText,
  REPORT_CONTEXT_SIZE,
} from "@porchside/common";
import Eye from "lucide-react-native/icons/eye";
import Lock from "lucide-react-native/icons/lock";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import {
  Button,
  ErrorBanner,
  FactList,
  FieldError,
  ReasonPicker,
  Sheet,
  Text,
  TextField,
} from "#components";
import { DiscardDialog, ReportSentDialog } from "#dialogs";
import { useCrisisSheet, useOverlayState, useOverlayMutation } from "#hooks";
import { MAX_CHROME_FONT_SCALE } from "#styles";

const INITIAL_VALUES = {
  reason: null,
  note: "",
  isValidated: false,
  hasOpenedCrisisSheet: false,
  isConfirmingDiscard: false,
};

// Refusals that no retry can change.
const OUTCOME_BY_ERROR_CODE = {
  already_reported: "duplicate",
  not_found: "unavailable",
};

function convertErrorToOutcome(error) {
  if (error.code in OUTCOME_BY_ERROR_CODE)
    return OUTCOME_BY_ERROR_CODE[error.code];
  throw error;
}

/**
 * The report form and its acknowledgement; open while `subjectId` is set. `name`
 * is the author's. `sendReport({reason, note})` rejects with an ApiError.
 */
export function ReportFormSheet({
  subjectId,
  title,
  name,
  blockableMember,
  sendReport,
  onClose,
}) {
  const { t } = useTranslation(undefined, { keyPrefix: "safety.report" });
  const { openCrisisSheet } = useCrisisSheet();
  const [values, updateValues] = useOverlayState(subjectId, INITIAL_VALUES);
  const [sentReport, setSentReport] = useState(null);
  const { mutate, isPending, error } = useOverlayMutation(subjectId, {
    mutationFn: (report) =>
      sendReport(report).then(
        () => (report.reason === "self_harm_risk" ? "selfHarm" : "standard"),
        convertErrorToOutcome
      ),
  });
  const { reason } = values;
  const note = normalizeText(values.note);
  const isNoteTooLong = countCodePoints(note) > MAX_REPORT_NOTE_LENGTH;

  function showOutcome(outcome) {
    onClose();
    setSentReport({ outcome, blockableMember });
  }

  function submitReport() {
    updateValues({ isValidated: true });
    if (!reason || isNoteTooLong) return;
    mutate({ reason, note }, { onSuccess: showOutcome });
    if (reason === "self_harm_risk" && !values.hasOpenedCrisisSheet) {
      updateValues({ hasOpenedCrisisSheet: true });
      openCrisisSheet();
    }
  }

  function requestClose() {
    if (note || error || isPending) updateValues({ isConfirmingDiscard: true });
    else onClose();
  }

  return (
    <>
      <Sheet
        isOpen={Boolean(subjectId)}
        title={title}
        onClose={requestClose}
        footer={
          <>
            {values.isValidated && !reason && (
              <FieldError message={t("missingReason")} />
            )}
            <ErrorBanner error={error} />
            <Button
              label={t(error ? "retry" : "submit")}
              isBusy={isPending}
              onPress={submitReport}
            />
            <Text
              variant="caption"
              color="textMuted"
              align="center"
              maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
            >
              {t("availability")}
            </Text>
          </>
        }
      >
        <ReasonPicker
          label={t("reasonLabel", { name })}
          value={reason}
          onChange={(nextReason) => updateValues({ reason: nextReason })}
        />
        <TextField
          label={t("noteLabel")}
          placeholder={t("notePlaceholder")}
          value={values.note}
          onChangeText={(text) => updateValues({ note: text })}
          characterLimit={MAX_REPORT_NOTE_LENGTH}
          error={
            isNoteTooLong && t("noteTooLong", { limit: MAX_REPORT_NOTE_LENGTH })
          }
          multiline
        />
        <FactList
          title={t("nextSteps")}
          facts={[
            { icon: Eye, text: t("review", { size: REPORT_CONTEXT_SIZE }) },
            { icon: Lock, text: t("anonymity") },
          ]}
        />
      </Sheet>
      <DiscardDialog
        isOpen={values.isConfirmingDiscard}
        isPending={isPending}
        onDiscard={onClose}
        onClose={() => updateValues({ isConfirmingDiscard: false })}
      />
      <ReportSentDialog
        report={sentReport}
        onClose={() => setSentReport(null)}
      />
    </>
  );
}
