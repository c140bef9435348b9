import UsersRound from "lucide-react-native/icons/users-round";
import { useTranslation } from "react-i18next";

import { Avatar, EmptyState, QueryList, RecordCard } from "#components";
import { LiftSuspensionDialog } from "#dialogs";
import { useScreenOverlay, useSuspensions } from "#hooks";
import { formatDateTime } from "#utils";

/** The suspended members, each with Lift. */
export function SuspensionList() {
  const { t } = useTranslation(undefined, {
    keyPrefix: "moderation.suspensions",
  });
  const query = useSuspensions();
  const [selectedMember, openDialog, closeDialog] = useScreenOverlay();

  const renderSuspension = ({ item: { member, reason, suspended_until } }) => (
    <RecordCard
      leading={<Avatar name={member.display_name} size={40} />}
      title={member.display_name}
      subtitle={
        suspended_until
          ? t("temporary", { date: formatDateTime(suspended_until) })
          : t("permanent")
      }
      reason={reason}
      buttonProps={{
        label: t("lift"),
        "aria-label": t("liftName", { name: member.display_name }),
        onPress: () => openDialog(member),
      }}
    />
  );

  return (
    <>
      <QueryList
        query={query}
        empty={
          <EmptyState
            icon={UsersRound}
            title={t("empty.title")}
            message={t("empty.message")}
          />
        }
        keyExtractor={({ member }) => member.id}
        renderItem={renderSuspension}
      />
      <LiftSuspensionDialog member={selectedMember} onClose={closeDialog} />
    </>
  );
}
