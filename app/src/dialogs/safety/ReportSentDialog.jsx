import Ban from "lucide-react-native/icons/ban";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button, Dialog } from "#components";

import { BlockDialog } from "./BlockDialog.jsx";

function getOutcome(report) {
  if (report?.isDuplicate) return "duplicate";
  return report?.reason === "self_harm_risk" ? "selfHarm" : "standard";
}

/**
 * Acknowledges `report`, which is `{reason, isDuplicate, blockableMember}`, and
 * offers to block that member, if any. Open while `report` is not null.
 */
export function ReportSentDialog({ report, onClose }) {
  const { t } = useTranslation(undefined, { keyPrefix: "safety.reportSent" });
  const [memberToBlock, setMemberToBlock] = useState(null);
  const member = report?.blockableMember;
  const outcome = getOutcome(report);

  function openBlockDialog() {
    onClose();
    setMemberToBlock(member);
  }

  return (
    <>
      <Dialog
        isOpen={report !== null}
        icon={ShieldCheck}
        tone="success"
        title={t(`${outcome}.title`)}
        message={t(`${outcome}.message`)}
        onClose={onClose}
      >
        <Button label={t("done")} onPress={onClose} />
        {member && (
          <Button
            label={t("block", { name: member.display_name })}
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
