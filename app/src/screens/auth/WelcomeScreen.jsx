import { useTranslation } from "react-i18next";

import { Screen } from "#components";

/** The Welcome route. */
export function WelcomeScreen() {
  const { t } = useTranslation(undefined, { keyPrefix: "auth.welcome" });
  return <Screen title={t("title")} />;
}
