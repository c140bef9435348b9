import { useTranslation } from "react-i18next";

import { Screen } from "#components";

/** The Rooms route. */
export function RoomsScreen() {
  const { t } = useTranslation(undefined, { keyPrefix: "conversations.rooms" });
  return <Screen title={t("title")} />;
}
