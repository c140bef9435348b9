import { useTranslation } from "react-i18next";

import { Screen } from "#components";
import { ReportableConversationList } from "#sections";

/** The ReportConversation route. */
export function ReportConversationScreen({ navigation }) {
  const { t } = useTranslation(undefined, {
    keyPrefix: "safety.reportConversation",
  });
  return (
    <Screen title={t("title")} onBack={navigation.goBack}>
      <ReportableConversationList />
    </Screen>
  );
}
