import { useTranslation } from "react-i18next";

import { Screen } from "#components";
import { WelcomeIntroduction } from "#sections";

/** The first screen of a signed-out device. */
export function WelcomeScreen({ navigation }) {
  const { t } = useTranslation(undefined, { keyPrefix: "shell" });
  return (
    <Screen title={t("appName")} isHeaderTransparent>
      <WelcomeIntroduction onStart={() => navigation.navigate("SignIn")} />
    </Screen>
  );
}
