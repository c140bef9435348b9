import { useTranslation } from "react-i18next";

import { Screen } from "#components";
import { RoomList } from "#sections";

/** The Rooms route. */
export function RoomsScreen() {
  const { t } = useTranslation(undefined, { keyPrefix: "conversations.rooms" });
  return (
    <Screen title={t("title")}>
      <RoomList />
    </Screen>
  );
}
