import { useTranslation } from "react-i18next";

import { Screen } from "#components";

/** The Resources route. */
export function ResourcesScreen() {
  const { t } = useTranslation(undefined, { keyPrefix: "resources.resources" });
  return <Screen title={t("title")} />;
}
