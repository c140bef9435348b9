import { useTranslation } from "react-i18next";

import { Screen } from "#components";

/** The Agreement route. */
export function AgreementScreen() {
  const { t } = useTranslation(undefined, { keyPrefix: "auth.agreement" });
  return <Screen title={t("title")} />;
}
