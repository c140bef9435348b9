import { useTranslation } from "react-i18next";

import { Screen } from "#components";

/** The Settings route. */
export function SettingsScreen() {
  const { t } = useTranslation(undefined, { keyPrefix: "settings.settings" });
  return <Screen title={t("title")} />;
}
