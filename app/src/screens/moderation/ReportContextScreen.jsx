import { useTranslation } from "react-i18next";

import { Screen } from "#components";
import { useQueueItem } from "#hooks";
import { ModeratorGuard, ReportContext } from "#sections";

/** The ReportContext route. */
export function ReportContextScreen({ navigation, route }) {
  const { t } = useTranslation(undefined, { keyPrefix: "moderation.context" });
  const { messageId } = route.params;
  const item = useQueueItem(messageId);
  return (
    <Screen
      title={t("title")}
      subtitle={item && (item.room_title ?? t("thread"))}
      onBack={navigation.goBack}
    >
      <ModeratorGuard>
        <ReportContext messageId={messageId} onBack={navigation.goBack} />
      </ModeratorGuard>
    </Screen>
  );
}
