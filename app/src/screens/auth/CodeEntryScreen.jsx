import { useTranslation } from "react-i18next";

import { Screen } from "#components";

/** The CodeEntry route. */
export function CodeEntryScreen({ navigation }) {
  const { t } = useTranslation(undefined, { keyPrefix: "auth.codeEntry" });
  return <Screen title={t("title")} onBack={navigation.goBack} />;
}
