import CircleCheck from "lucide-react-native/icons/circle-check";
import Siren from "lucide-react-native/icons/siren";
import { useTranslation } from "react-i18next";

import { Banner, MessageExcerpt } from "#components";

import { ModerationDialog } from "./ModerationDialog.jsx";

/**
 * Confirms the dismissal of a QueueItem; open while `item` is not null. It quotes
 * the message because the queue reorders live and a dismissal has no undo.
 */
export function DismissDialog({ item, ...callbacks }) {
  const { t } = useTranslation(undefined, { keyPrefix: "moderation.dismiss" });
  const message = item?.message;
  return (
    <ModerationDialog
      subjectId={message?.id}
      icon={CircleCheck}
      title={t("title", { count: item?.report_count })}
      message={t(message?.status === "hidden" ? "hiddenMessage" : "message")}
      confirmLabel={t("confirm")}
      successMessage={t("success")}
      sendRequest={(api) => api.dismissReports(message.id)}
      {...callbacks}
    >
      <MessageExcerpt message={message} />
      {item?.has_self_harm_risk && !item.is_support_sent && (
        <Banner tone="warning" icon={Siren} message={t("selfHarmWarning")} />
      )}
    </ModerationDialog>
  );
}
