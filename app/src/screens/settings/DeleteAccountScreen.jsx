import { useTranslation } from "react-i18next";

import { Screen } from "#components";

/** The DeleteAccount route. */
export function DeleteAccountScreen({ navigation }) {
  const { t } = useTranslation(undefined, {
    keyPrefix: "settings.deleteAccount",
  });
  return <Screen title={t("title")} onBack={navigation.goBack} />;
}
