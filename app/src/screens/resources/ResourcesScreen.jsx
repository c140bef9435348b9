import { useTranslation } from "react-i18next";

import { Screen } from "#components";
import { ResourceList } from "#sections";

/** The Resources tab. */
export function ResourcesScreen() {
  const { t } = useTranslation(undefined, { keyPrefix: "resources" });
  return (
    <Screen title={t("title")}>
      <ResourceList />
    </Screen>
  );
}
