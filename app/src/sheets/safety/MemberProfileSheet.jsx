import UserRoundX from "lucide-react-native/icons/user-round-x";
import { useTranslation } from "react-i18next";

import {
  EmptyState,
  ProfileSkeleton,
  ProfileSummary,
  QueryState,
  Sheet,
} from "#components";
import { BlockDialog, UnblockDialog } from "#dialogs";
import { useMemberProfile, useOverlayState } from "#hooks";

import { ProfileActions } from "./ProfileActions.jsx";

const NO_DIALOG = { memberToBlock: null, memberToUnblock: null };

function MemberProfile({ memberId, ...actionProps }) {
  const { t } = useTranslation(undefined, { keyPrefix: "safety.profile" });
  const query = useMemberProfile(memberId);
  return (
    <QueryState
      query={query}
      skeleton={<ProfileSkeleton />}
      isEmpty={query.data === null}
      empty={
        <EmptyState
          icon={UserRoundX}
          title={t("unavailable.title")}
          message={t("unavailable.message")}
        />
      }
    >
      {(member) => (
        <>
          <ProfileSummary member={member} />
          <ProfileActions member={member} {...actionProps} />
        </>
      )}
    </QueryState>
  );
}

/**
 * The profile of `memberId`; open while it is not null. It offers Message only
 * with `onOpenThread(conversationId)`.
 */
export function MemberProfileSheet({ memberId, onClose, onOpenThread }) {
  const { t } = useTranslation(undefined, { keyPrefix: "safety.profile" });
  const [dialogs, updateDialogs] = useOverlayState(memberId, NO_DIALOG);
  const closeDialog = () => updateDialogs(NO_DIALOG);

  function handleOpenThread(conversation) {
    onClose();
    onOpenThread(conversation.id);
  }

  return (
    <>
      <Sheet isOpen={Boolean(memberId)} title={t("title")} onClose={onClose}>
        <MemberProfile
          key={memberId}
          memberId={memberId}
          onOpenThread={onOpenThread && handleOpenThread}
          onBlock={(memberToBlock) => updateDialogs({ memberToBlock })}
          onUnblock={(memberToUnblock) => updateDialogs({ memberToUnblock })}
        />
      </Sheet>
      <BlockDialog
        member={dialogs.memberToBlock}
        showsToast={false}
        onClose={closeDialog}
      />
      <UnblockDialog member={dialogs.memberToUnblock} onClose={closeDialog} />
    </>
  );
}
