import { useTranslation } from "react-i18next";

import { Screen } from "#components";
import { ThreadList } from "#sections";

/** The Messages route. */
export function MessagesScreen({ navigation }) {
  const { t } = useTranslation(undefined, {
    keyPrefix: "conversations.messages",
  });
  return (
    <Screen title={t("title")}>
      <ThreadList onNewMessage={() => navigation.navigate("NewMessage")} />
    </Screen>
  );
}
