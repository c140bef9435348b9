import { useTranslation } from "react-i18next";

import { Screen } from "#components";
import { PrivacySettings } from "#sections";

/** The PrivacySettings route. */
export function PrivacySettingsScreen({ navigation }) {
  const { t } = useTranslation(undefined, {
    keyPrefix: "settings.privacySettings",
  });
  return (
    <Screen title={t("title")} onBack={navigation.goBack}>
      <PrivacySettings />
    </Screen>
  );
}
