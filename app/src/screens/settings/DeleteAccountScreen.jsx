import { useTranslation } from "react-i18next";

import { Screen } from "#components";
import { DeleteAccountForm } from "#sections";

/** The DeleteAccount route. */
export function DeleteAccountScreen({ navigation }) {
  const { t } = useTranslation(undefined, {
    keyPrefix: "settings.deleteAccount",
  });
  return (
    <Screen title={t("title")} onBack={navigation.goBack}>
      <DeleteAccountForm onCancel={navigation.goBack} />
    </Screen>
  );
}
