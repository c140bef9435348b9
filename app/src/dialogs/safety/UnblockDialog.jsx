import UserRoundCheck from "lucide-react-native/icons/user-round-check";
import { useTranslation } from "react-i18next";

import { ConfirmDialog } from "#components";
import { useOverlayMutation, useRuntime } from "#hooks";
import { showToast } from "#utils";

/** Confirms the end of a block of `member`; open while it is not null. */
export function UnblockDialog({ member, onClose }) {
  const { t } = useTranslation(undefined, { keyPrefix: "safety.unblock" });
  const { blocks } = useRuntime();
  const { mutate, isPending, error } = useOverlayMutation(member?.id, {
    mutationFn: ({ id }) => blocks.unblockMember(id),
    onSuccess: (_, { display_name: name }) => showToast(t("success", { name })),
  });

  return (
    <ConfirmDialog
      isOpen={Boolean(member)}
      icon={UserRoundCheck}
      title={t("title", { name: member?.display_name })}
      message={t("message")}
      confirmLabel={t("confirm")}
      isBusy={isPending}
      error={error}
      onConfirm={() => mutate(member, { onSuccess: () => onClose() })}
      onClose={onClose}
    />
  );
}
