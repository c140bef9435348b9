import { ROOM_IDS, ROOM_TITLES } from "@porchside/common";
import Bell from "lucide-react-native/icons/bell";
import BellOff from "lucide-react-native/icons/bell-off";
import Eye from "lucide-react-native/icons/eye";
import Info from "lucide-react-native/icons/info";
import MessageCircle from "lucide-react-native/icons/message-circle";
import { useTranslation } from "react-i18next";

import {
  Banner,
  Card,
  NotificationExample,
  QueryState,
  ScrollContent,
  SectionTitle,
  SettingsTile,
  SkeletonList,
  SwitchCard,
  SwitchRow,
} from "#components";
import { useAccountSettings, useNotificationPreferences } from "#hooks";
import { ROOM_APPEARANCES } from "#styles";

import { PermissionBanner } from "./PermissionBanner.jsx";

/** The master, direct-message, room and preview switches. */
export function NotificationSettings() {
  const { t } = useTranslation(undefined, {
    keyPrefix: "settings.notificationSettings",
  });
  const { query, preferences, setPreference } = useNotificationPreferences();
  const [user, setUserField] = useAccountSettings();

  const renderSwitch = (target, { icon, tone, ...rowProps }) => (
    <SwitchRow
      key={target}
      leading={<SettingsTile icon={icon} tone={tone} />}
      value={preferences[target]}
      isDisabled={target !== "all" && !preferences.all}
      onChange={(isEnabled) => setPreference(target, isEnabled)}
      {...rowProps}
    />
  );

  const renderSettings = () => (
    <>
      <Card isList>
        {renderSwitch("all", {
          title: t("all"),
          subtitle: t(preferences.all ? "allOn" : "allOff"),
          icon: preferences.all ? Bell : BellOff,
          tone: "violet",
        })}
        {renderSwitch("dm", {
          title: t("dm"),
          subtitle: t("dmHint"),
          icon: MessageCircle,
          tone: "blue",
        })}
      </Card>
      <SectionTitle>{t("rooms")}</SectionTitle>
      <Card isList>
        {ROOM_IDS.map((roomId) =>
          renderSwitch(roomId, {
            title: ROOM_TITLES[roomId],
            ...ROOM_APPEARANCES[roomId],
          })
        )}
      </Card>
      <SectionTitle>{t("lockScreen")}</SectionTitle>
      <SwitchCard
        icon={Eye}
        tone="teal"
        title={t("previews")}
        description={t("previewsHint")}
        value={user.shows_notification_previews}
        onChange={(value) => setUserField("shows_notification_previews", value)}
      >
        <NotificationExample showsPreview={user.shows_notification_previews} />
      </SwitchCard>
      <Banner
        icon={Info}
        title={t("delivery.title")}
        message={t("delivery.message")}
      />
    </>
  );

  return (
    <ScrollContent>
      <PermissionBanner />
      <QueryState query={query} skeleton={<SkeletonList rowCount={7} />}>
        {renderSettings}
      </QueryState>
    </ScrollContent>
  );
}
