import { useTranslation } from "react-i18next";

import { Screen } from "#components";

/** The NewMessage route. */
export function NewMessageScreen({ navigation }) {
  const { t } = useTranslation(undefined, {
    keyPrefix: "conversations.newMessage",
  });
  return <Screen title={t("title")} onBack={navigation.goBack} />;
}
