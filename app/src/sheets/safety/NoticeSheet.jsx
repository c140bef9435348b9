import Mail from "lucide-react-native/icons/mail";
import Phone from "lucide-react-native/icons/phone";
import { useTranslation } from "react-i18next";

import { Button, ListRow, NoticeCard, Sheet } from "#components";
import { useCrisisSheet, useMailLink } from "#hooks";

function AppealLink({ email }) {
  const { t } = useTranslation(undefined, { keyPrefix: "safety.notices" });
  const openMailApp = useMailLink(email);

  return (
    <ListRow
      role="link"
      icon={Mail}
      color="accent"
      title={t("appealTitle")}
      subtitle={t("appeal", { email })}
      isFlush
      onPress={openMailApp}
    />
  );
}

/** The unread `notices`, with the appeal address and 988 where they apply. */
export function NoticeSheet({ isOpen, notices, onAcknowledge, onClose }) {
  const { t } = useTranslation(undefined, { keyPrefix: "safety.notices" });
  const { openCrisisSheet } = useCrisisSheet();
  const sanctionNotice = notices.find(({ reason }) => reason);
  const offersCrisisHelp = notices.some(
    ({ kind, reason }) => kind === "support" || reason === "self_harm_risk"
  );
  return (
    <Sheet
      isOpen={isOpen}
      title={t("title")}
      onClose={onClose}
      footer={
        <>
          {offersCrisisHelp && (
            <Button
              label={t("crisis")}
              icon={Phone}
              variant="crisis"
              onPress={openCrisisSheet}
            />
          )}
          <Button
            label={t("acknowledge", { count: notices.length })}
            variant={offersCrisisHelp ? "outline" : "gradient"}
            onPress={onAcknowledge}
          />
        </>
      }
    >
      {notices.map((notice) => (
        <NoticeCard key={notice.id} notice={notice} />
      ))}
      {sanctionNotice && <AppealLink email={sanctionNotice.support_email} />}
    </Sheet>
  );
}
