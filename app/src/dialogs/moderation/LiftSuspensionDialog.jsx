import UserRoundCheck from "lucide-react-native/icons/user-round-check";
import { useTranslation } from "react-i18next";

import { ModerationDialog } from "./ModerationDialog.jsx";

/** Confirms the end of every suspension of `member`; open while it is not null. */
export function LiftSuspensionDialog({ member, onClose }) {
  const { t } = useTranslation(undefined, { keyPrefix: "moderation.lift" });
  const name = member?.display_name;
  return (
    <ModerationDialog
      subjectId={member?.id}
      icon={UserRoundCheck}
      title={t("title", { name })}
      message={t("message")}
      confirmLabel={t("confirm")}
      successMessage={t("success", { name })}
      sendRequest={(api) => api.liftSuspension(member.id)}
      onClose={onClose}
    />
  );
}
