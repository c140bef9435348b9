import { useTranslation } from "react-i18next";

import { Screen } from "#components";

/** The Messages route. */
export function MessagesScreen() {
  const { t } = useTranslation(undefined, {
    keyPrefix: "conversations.messages",
  });
  return <Screen title={t("title")} />;
}
