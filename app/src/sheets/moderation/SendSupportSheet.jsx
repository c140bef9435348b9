import {
  countCodePoints,
  MAX_SUPPORT_NOTICE_LENGTH,
  normalizeText,
} from "@porchside/common";
import HeartHandshake from "lucide-react-native/icons/heart-handshake";
import { useTranslation } from "react-i18next";

import {
  Button,
  ErrorBanner,
  MessageExcerpt,
  Sheet,
  TextField,
} from "#components";
import { DiscardDialog } from "#dialogs";
import { useModerationMutation, useOverlayState } from "#hooks";

const INPUT_ROW_COUNT = 10;

function findBodyError(body) {
  if (!body) return "missingBody";
  return countCodePoints(body) > MAX_SUPPORT_NOTICE_LENGTH
    ? "bodyTooLong"
    : null;
}

/** Sends the author of `message` an editable support notice; open while it is not null. */
export function SendSupportSheet({ message, onClose }) {
  const { t } = useTranslation(undefined, { keyPrefix: "moderation.support" });
  const template = t("template", { name: message?.sender.display_name });
  const [{ text, isConfirmingDiscard }, updateValues] = useOverlayState(
    message?.id,
    { text: template, isConfirmingDiscard: false }
  );
  const { submitAction, isPending, error } = useModerationMutation(
    message?.id,
    onClose
  );
  const body = normalizeText(text);
  const errorKey = findBodyError(body);

  function submitForm() {
    if (errorKey) return;
    submitAction((api) => api.sendSupport(message.id, body), t("success"));
  }

  function requestClose() {
    const isEdited = body && body !== template;
    if (isEdited || isPending) updateValues({ isConfirmingDiscard: true });
    else onClose();
  }

  return (
    <>
      <Sheet
        isOpen={Boolean(message)}
        title={t("title")}
        onClose={requestClose}
        footer={
          <>
            <ErrorBanner error={error} />
            <Button
              label={t("submit")}
              icon={HeartHandshake}
              isBusy={isPending}
              onPress={submitForm}
            />
          </>
        }
      >
        <MessageExcerpt message={message} />
        <TextField
          label={t("label")}
          hint={t("hint")}
          value={text}
          onChangeText={(nextText) => updateValues({ text: nextText })}
          characterLimit={MAX_SUPPORT_NOTICE_LENGTH}
          error={errorKey && t(errorKey, { limit: MAX_SUPPORT_NOTICE_LENGTH })}
          multiline
          rows={INPUT_ROW_COUNT}
        />
      </Sheet>
      <DiscardDialog
        isOpen={isConfirmingDiscard}
        isPending={isPending}
        onDiscard={onClose}
        onClose={() => updateValues({ isConfirmingDiscard: false })}
      />
    </>
  );
}
