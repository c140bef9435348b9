import Ban from "lucide-react-native/icons/ban";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button, Dialog } from "#components";

import { BlockDialog } from "./BlockDialog.jsx";

/**
 * Explains the `outcome` of `report`, and offers to block its `blockableMember`,
 * if any. Open while `report` is not null.
 */
export function ReportSentDialog({ report, onClose }) {
  const { t } = useTranslation(undefined, { keyPrefix: "safety.reportSent" });
  const [memberToBlock, setMemberToBlock] = useState(null);
  const { outcome = "standard", blockableMember: member } = report ?? {};

  function openBlockDialog() {
    onClose();
    setMemberToBlock(member);
  }

  return (
    <>
      <Dialog
        isOpen={report !== null}
        icon={ShieldCheck}
        tone={outcome === "unavailable" ? "info" : "success"}
        title={t(`${outcome}.title`)}
        message={t(`${outcome}.message`)}
        onClose={onClose}
      >
        <Button label={t("done")} onPress={onClose} />
        {member && (
          <Button
            label={t("block")}
            icon={Ban}
            variant="outline"
            onPress={openBlockDialog}
          />
        )}
      </Dialog>
      <BlockDialog
        member={memberToBlock}
        onClose={() => setMemberToBlock(null)}
      />
    </>
  );
}
