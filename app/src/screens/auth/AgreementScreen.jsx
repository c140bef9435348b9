import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { Screen } from "#components";
import { LeaveSignUpDialog } from "#dialogs";
import { usePreference } from "#hooks";
import { AgreementForm } from "#sections";
import { subscribeToBackButton } from "#utils";

/** Age & Agreement. Going back signs out. */
export function AgreementScreen() {
  const { t } = useTranslation(undefined, { keyPrefix: "auth.agreement" });
  const [isLeaving, setIsLeaving] = useState(false);
  // Signing out would erase a refusal that the server has not received.
  const [refusedFields] = usePreference("refusedAgreement");
  const confirmSignOut = () => setIsLeaving(true);

  useEffect(() => {
    if (!refusedFields) return subscribeToBackButton(() => setIsLeaving(true));
  }, [refusedFields]);

  return (
    <Screen title={t("title")} onBack={!refusedFields && confirmSignOut}>
      <AgreementForm onSignOut={confirmSignOut} />
      <LeaveSignUpDialog
        isOpen={isLeaving}
        onClose={() => setIsLeaving(false)}
      />
    </Screen>
  );
}
