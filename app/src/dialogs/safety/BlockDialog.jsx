import Ban from "lucide-react-native/icons/ban";
import BellOff from "lucide-react-native/icons/bell-off";
import EyeOff from "lucide-react-native/icons/eye-off";
import Undo2 from "lucide-react-native/icons/undo-2";
import { useTranslation } from "react-i18next";

import { ConfirmDialog, FactList } from "#components";
import { useOverlayMutation, useRuntime } from "#hooks";
import { showToast } from "#utils";

/** Confirms a block of `member`; open while it is not null. */
export function BlockDialog({ member, showsToast = true, onClose, onBlocked }) {
  const { t } = useTranslation(undefined, { keyPrefix: "safety.block" });
  const { blocks } = useRuntime();
  const { mutate, isPending, error } = useOverlayMutation(member?.id, {
    mutationFn: ({ id }) => blocks.blockMember(id),
    onSuccess(_, { display_name: name }) {
      if (showsToast) showToast(t("success", { name }));
    },
  });

  function handleSuccess() {
    onClose();
    onBlocked?.();
  }

  return (
    <ConfirmDialog
      isOpen={Boolean(member)}
      icon={Ban}
      title={t("title", { name: member?.display_name })}
      confirmLabel={t("confirm")}
      isDestructive
      isBusy={isPending}
      error={error}
      onConfirm={() => mutate(member, { onSuccess: handleSuccess })}
      onClose={onClose}
    >
      <FactList
        facts={[
          { icon: EyeOff, text: t("visibility") },
          { icon: BellOff, text: t("privacy") },
          { icon: Undo2, text: t("reversal") },
        ]}
      />
    </ConfirmDialog>
  );
}
