import { useTranslation } from "react-i18next";

import { Screen } from "#components";

/** The ReportContext route. */
export function ReportContextScreen({ navigation }) {
  const { t } = useTranslation(undefined, {
    keyPrefix: "moderation.reportContext",
  });
  return <Screen title={t("title")} onBack={navigation.goBack} />;
}
