import { useTranslation } from "react-i18next";

import { Screen } from "#components";
import { EmailForm } from "#sections";

/** The e-mail step of sign-in. */
export function SignInScreen({ navigation }) {
  const { t } = useTranslation(undefined, { keyPrefix: "auth.signIn" });
  return (
    <Screen title={t("title")} onBack={navigation.goBack}>
      <EmailForm
        onCodeSent={(email) => navigation.navigate("CodeEntry", { email })}
      />
    </Screen>
  );
}
