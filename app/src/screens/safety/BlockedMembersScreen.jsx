import { useTranslation } from "react-i18next";

import { Screen } from "#components";
import { BlockedMemberList } from "#sections";

/** The BlockedMembers route. */
export function BlockedMembersScreen({ navigation }) {
  const { t } = useTranslation(undefined, {
    keyPrefix: "safety.blockedMembers",
  });
  return (
    <Screen title={t("title")} onBack={navigation.goBack}>
      <BlockedMemberList />
    </Screen>
  );
}
