import { SUSPENSION_DURATIONS } from "@porchside/common";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Checkbox, SegmentedControl } from "#components";
import { useOverlayState } from "#hooks";

import { SanctionSheet } from "./SanctionSheet.jsx";

const INITIAL_FIELDS = {
  duration: "7_days",
  remove_message: true,
  remove_recent_messages: false,
};

/** Suspends the author of the reported `message`; open while it is not null. */
export function SuspendAuthorSheet({ message, ...sheetProps }) {
  const { t } = useTranslation(undefined, { keyPrefix: "moderation.suspend" });
  const [fields, updateFields] = useOverlayState(message?.id, INITIAL_FIELDS);
  const renderCheckbox = (name) => (
    <Checkbox
      label={t(name)}
      value={fields[name]}
      onChange={(value) => updateFields({ [name]: value })}
    />
  );

  return (
    <SanctionSheet
      message={message}
      title={t("title")}
      explanation={t(`${fields.duration}.explanation`)}
      submitLabel={t(`${fields.duration}.submit`)}
      successMessage={t(`${fields.duration}.success`, {
        name: message?.sender.display_name,
      })}
      sendRequest={(api, reason) =>
        api.suspendAuthor(message.id, {
          ...fields,
          reason,
          expects_open_report: true,
        })
      }
      {...sheetProps}
    >
      <SegmentedControl
        label={t("durationLabel")}
        options={SUSPENSION_DURATIONS.map((value) => ({
          value,
          label: t(`${value}.label`),
        }))}
        value={fields.duration}
        onChange={(duration) => updateFields({ duration })}
      />
      <View>
        {renderCheckbox("remove_message")}
        {renderCheckbox("remove_recent_messages")}
      </View>
    </SanctionSheet>
  );
}
