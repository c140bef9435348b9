import { CRISIS_GUIDANCE, DISCLAIMER } from "@porchside/common";
import Ban from "lucide-react-native/icons/ban";
import Bell from "lucide-react-native/icons/bell";
import Flag from "lucide-react-native/icons/flag";
import HeartHandshake from "lucide-react-native/icons/heart-handshake";
import Info from "lucide-react-native/icons/info";
import LockKeyhole from "lucide-react-native/icons/lock-keyhole";
import LogOut from "lucide-react-native/icons/log-out";
import UserRoundX from "lucide-react-native/icons/user-round-x";
import { useTranslation } from "react-i18next";

import {
  AccountCard,
  Banner,
  Card,
  ListRow,
  ScrollContent,
  SectionTitle,
  SettingsTile,
  Text,
  ThemePicker,
} from "#components";
import { SignOutDialog } from "#dialogs";
import {
  useCurrentUser,
  usePreference,
  useScreenOverlay,
  useServices,
} from "#hooks";
import { MemberProfileSheet } from "#sheets";

import { AboutLinks } from "./AboutLinks.jsx";
import { DataExportRow } from "./DataExportRow.jsx";
import { PermissionBanner } from "./PermissionBanner.jsx";

/** The Settings tab's content. `onNavigate` receives a route name. */
export function SettingsMenu({ onNavigate }) {
  const { t } = useTranslation(undefined, { keyPrefix: "settings.settings" });
  const { appVersion } = useServices();
  const user = useCurrentUser();
  const [theme, setTheme] = usePreference("theme");
  const [overlayName, openOverlay, closeOverlay] = useScreenOverlay();

  const renderRouteRow = (routeName, { icon, tone, ...rowProps }) => (
    <ListRow
      title={t(`routes.${routeName}`)}
      leading={<SettingsTile icon={icon} tone={tone} />}
      hasChevron
      onPress={() => onNavigate(routeName)}
      {...rowProps}
    />
  );

  return (
    <ScrollContent>
      <AccountCard user={user} onOpenProfile={() => openOverlay("profile")} />
      <PermissionBanner />
      <Card isList>
        {renderRouteRow("NotificationSettings", {
          icon: Bell,
          tone: "violet",
          subtitle: t("notificationsHint"),
        })}
        {renderRouteRow("PrivacySettings", {
          icon: LockKeyhole,
          tone: "teal",
          subtitle: t("privacyHint"),
        })}
      </Card>

      <SectionTitle>{t("groups.safety")}</SectionTitle>
      <Card isList>
        {renderRouteRow("BlockedMembers", { icon: Ban, tone: "coral" })}
        {renderRouteRow("ReportConversation", { icon: Flag, tone: "amber" })}
        {renderRouteRow("Expectations", { icon: HeartHandshake, tone: "pink" })}
      </Card>

      <SectionTitle>{t("groups.theme")}</SectionTitle>
      <ThemePicker value={theme} onChange={setTheme} />

      <SectionTitle>{t("groups.about")}</SectionTitle>
      <Banner icon={Info} message={`${DISCLAIMER} ${CRISIS_GUIDANCE}`} />
      <AboutLinks />

      <SectionTitle>{t("groups.account")}</SectionTitle>
      <Card isList>
        <DataExportRow />
        <ListRow
          title={t("signOut")}
          leading={<SettingsTile icon={LogOut} tone="violet" />}
          onPress={() => openOverlay("signOut")}
        />
        {renderRouteRow("DeleteAccount", {
          icon: UserRoundX,
          tone: "danger",
          color: "danger",
        })}
      </Card>
      <Text variant="caption" color="textMuted" align="center">
        {t("version", { version: appVersion })}
      </Text>
      <SignOutDialog
        isOpen={overlayName === "signOut"}
        onClose={closeOverlay}
      />
      <MemberProfileSheet
        memberId={overlayName === "profile" ? user.id : null}
        onClose={closeOverlay}
      />
    </ScrollContent>
  );
}
