import { useTranslation } from "react-i18next";

import { Screen } from "#components";

/** The Reports route. */
export function ReportsScreen() {
  const { t } = useTranslation(undefined, { keyPrefix: "moderation.reports" });
  return <Screen title={t("title")} />;
}
