import ImageOff from "lucide-react-native/icons/image-off";
import LockKeyhole from "lucide-react-native/icons/lock-keyhole";
import MessageCirclePlus from "lucide-react-native/icons/message-circle-plus";
import Phone from "lucide-react-native/icons/phone";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useTranslation } from "react-i18next";

import { Banner, ScrollContent, SectionTitle, SwitchCard } from "#components";
import {
  APP_LOCK_TIMEOUT_MINUTES,
  useAccountSettings,
  useDeviceAuthentication,
  usePreference,
} from "#hooks";

/** Direct-message consent, photo concealment and app lock. */
export function PrivacySettings() {
  const { t } = useTranslation(undefined, {
    keyPrefix: "settings.privacySettings",
  });
  const [user, setUserField] = useAccountSettings();
  const [concealsPhotos, setConcealsPhotos] = usePreference("concealsPhotos");
  const [isLockEnabled, setIsLockEnabled] = usePreference("isAppLockEnabled");
  const { authenticateUser, result } = useDeviceAuthentication(
    t("appLockPrompt"),
    (nextResult) => setIsLockEnabled(nextResult === "verified")
  );

  return (
    <ScrollContent>
      <SectionTitle>{t("members")}</SectionTitle>
      <SwitchCard
        icon={MessageCirclePlus}
        tone="blue"
        title={t("directMessages")}
        description={t("directMessagesHint")}
        value={user.allows_direct_messages}
        onChange={(value) => setUserField("allows_direct_messages", value)}
      />
      <SectionTitle>{t("device")}</SectionTitle>
      <SwitchCard
        icon={ImageOff}
        tone="pink"
        title={t("photos")}
        description={t("photosHint")}
        value={concealsPhotos}
        onChange={setConcealsPhotos}
      />
      <SwitchCard
        icon={LockKeyhole}
        tone="teal"
        title={t("appLock")}
        description={t("appLockHint", { minutes: APP_LOCK_TIMEOUT_MINUTES })}
        value={isLockEnabled}
        onChange={(value) =>
          value ? authenticateUser() : setIsLockEnabled(false)
        }
      >
        {result && result !== "verified" && (
          <Banner
            tone="warning"
            icon={TriangleAlert}
            message={t(result)}
            isLive
          />
        )}
      </SwitchCard>
      <Banner icon={Phone} message={t("crisisNote")} />
    </ScrollContent>
  );
}
