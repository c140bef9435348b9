import Info from "lucide-react-native/icons/info";
import Flag from "lucide-react-native/icons/flag";
import { useTranslation } from "react-i18next";

import { Banner, Card, EmptyState, MemberRow, QueryList } from "#components";
import { useReportableConversations, useScreenOverlay } from "#hooks";
import { ReportConversationSheet } from "#sheets";

/** The names of everyone who has messaged the user. Each opens the report form. */
export function ReportableConversationList() {
  const { t } = useTranslation(undefined, {
    keyPrefix: "safety.reportConversation",
  });
  const query = useReportableConversations();
  const [conversation, openSheet, closeSheet] = useScreenOverlay();
  return (
    <>
      <QueryList
        query={query}
        empty={
          <EmptyState
            icon={Flag}
            title={t("empty.title")}
            message={t("empty.message")}
          />
        }
        ListHeaderComponent={<Banner icon={Info} message={t("introduction")} />}
        renderItem={({ item }) => (
          <Card isList>
            <MemberRow
              name={item.display_name}
              aria-label={t("reportName", { name: item.display_name })}
              hasChevron
              onPress={() => openSheet(item)}
            />
          </Card>
        )}
      />
      <ReportConversationSheet
        conversation={conversation}
        onClose={closeSheet}
      />
    </>
  );
}
