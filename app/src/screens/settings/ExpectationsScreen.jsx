import { useTranslation } from "react-i18next";

import { Screen } from "#components";

/** The Expectations route. */
export function ExpectationsScreen({ navigation }) {
  const { t } = useTranslation(undefined, {
    keyPrefix: "settings.expectations",
  });
  return <Screen title={t("title")} onBack={navigation.goBack} />;
}
