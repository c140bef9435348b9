import { useTranslation } from "react-i18next";

import { Screen } from "#components";

/** The Blocked route. */
export function BlockedScreen() {
  const { t } = useTranslation(undefined, { keyPrefix: "auth.blocked" });
  return <Screen title={t("title")} />;
}
