import { useTranslation } from "react-i18next";

import { Screen } from "#components";
import { SettingsMenu } from "#sections";

/** The Settings route. */
export function SettingsScreen({ navigation }) {
  const { t } = useTranslation(undefined, { keyPrefix: "settings.settings" });
  return (
    <Screen title={t("title")}>
      <SettingsMenu onNavigate={navigation.navigate} />
    </Screen>
  );
}
