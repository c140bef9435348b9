import { useTranslation } from "react-i18next";

import { Screen } from "#components";
import { RefusalNotice } from "#sections";

/** A refused sign-up. Needs no session. Route parameters: {reason, message?}. */
export function BlockedScreen({ navigation, route }) {
  const { t } = useTranslation(undefined, { keyPrefix: "shell" });
  return (
    <Screen title={t("appName")}>
      <RefusalNotice
        {...route.params}
        onLeave={() => navigation.replace("Welcome")}
      />
    </Screen>
  );
}
