import { useTranslation } from "react-i18next";

import { Screen } from "#components";

/** The Chat route. */
export function ChatScreen({ navigation }) {
  const { t } = useTranslation(undefined, { keyPrefix: "chat.chat" });
  return <Screen title={t("title")} onBack={navigation.goBack} />;
}
