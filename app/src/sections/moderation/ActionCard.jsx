import CircleCheck from "lucide-react-native/icons/circle-check";
import CirclePause from "lucide-react-native/icons/circle-pause";
import HeartHandshake from "lucide-react-native/icons/heart-handshake";
import MessageSquareOff from "lucide-react-native/icons/message-square-off";
import Undo2 from "lucide-react-native/icons/undo-2";
import UserRoundCheck from "lucide-react-native/icons/user-round-check";
import { useTranslation } from "react-i18next";

import { IconTile, RecordCard } from "#components";
import { formatDate, formatDay, formatTime } from "#utils";

import { ReviewMessage } from "./ReviewMessage.jsx";

const APPEARANCES = {
  dismiss: { icon: CircleCheck, tone: "accent" },
  remove: { icon: MessageSquareOff, tone: "danger" },
  suspend: { icon: CirclePause, tone: "danger" },
  support: { icon: HeartHandshake, tone: "pink" },
  restore: { icon: Undo2, tone: "success" },
  reinstate: { icon: UserRoundCheck, tone: "success" },
};

/** One Action of the audit log, with Undo while the server allows it. */
export function ActionCard({ action, onUndo }) {
  const { t } = useTranslation(undefined, { keyPrefix: "moderation" });
  const { kind, suspended_until: suspendedUntil, room_title: room } = action;
  const isTemporary = kind === "suspend" && suspendedUntil !== null;
  const title = t(`history.${isTemporary ? "suspendUntil" : kind}`, {
    name: action.member.display_name,
    date: isTemporary && formatDate(suspendedUntil),
  });
  return (
    <RecordCard
      leading={<IconTile {...APPEARANCES[kind]} size={40} />}
      title={title}
      subtitle={t("history.attribution", {
        name: action.moderator?.display_name ?? t("history.system"),
        day: formatDay(action.created_at),
        time: formatTime(action.created_at),
      })}
      reason={action.reason}
      statusLabel={action.undone_at && t("history.undone")}
      buttonProps={
        action.can_undo && {
          label: t("history.undo"),
          "aria-label": t("history.undoName", { title }),
          icon: Undo2,
          onPress: () => onUndo(action),
        }
      }
    >
      {action.message && (
        <ReviewMessage
          message={action.message}
          caption={t(room ? "message.inRoom" : "message.inThread", { room })}
        />
      )}
    </RecordCard>
  );
}
