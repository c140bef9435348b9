import { useTranslation } from "react-i18next";

import { Screen } from "#components";
import { CodeForm } from "#sections";

/** The code step of sign-in. Route parameters: {email}. */
export function CodeEntryScreen({ navigation, route }) {
  const { t } = useTranslation(undefined, { keyPrefix: "auth.code" });

  function showRefusal({ code, message }) {
    navigation.reset({
      routes: [{ name: "Blocked", params: { reason: code, message } }],
    });
  }

  return (
    <Screen title={t("title")} onBack={navigation.goBack}>
      <CodeForm email={route.params.email} onRefused={showRefusal} />
    </Screen>
  );
}
