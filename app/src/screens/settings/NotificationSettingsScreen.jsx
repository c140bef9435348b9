import { useTranslation } from "react-i18next";

import { Screen } from "#components";
import { NotificationSettings } from "#sections";

/** The NotificationSettings route. */
export function NotificationSettingsScreen({ navigation }) {
  const { t } = useTranslation(undefined, {
    keyPrefix: "settings.notificationSettings",
  });
  return (
    <Screen title={t("title")} onBack={navigation.goBack}>
      <NotificationSettings />
    </Screen>
  );
}
