import { useTranslation } from "react-i18next";

import { Screen } from "#components";

/** The SignIn route. */
export function SignInScreen({ navigation }) {
  const { t } = useTranslation(undefined, { keyPrefix: "auth.signIn" });
  return <Screen title={t("title")} onBack={navigation.goBack} />;
}
