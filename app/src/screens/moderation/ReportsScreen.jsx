import { MINUTE_MS } from "@porchside/common";
import { useTranslation } from "react-i18next";

import { Screen } from "#components";
import { useCurrentTime, useModerationQueue } from "#hooks";
import { ModerationViews, ModeratorGuard } from "#sections";
import { formatRelativeTime } from "#utils";

function formatSummary(t, queue, now) {
  const { open_count: count, oldest_reported_at: oldestReportedAt } = queue;
  if (count === 0) return t("noneOpen");
  return now - Date.parse(oldestReportedAt) < MINUTE_MS
    ? t("open", { count })
    : t("openSince", { count, age: formatRelativeTime(oldestReportedAt, now) });
}

/** The Reports route. */
export function ReportsScreen({ navigation }) {
  const { t } = useTranslation(undefined, { keyPrefix: "moderation.reports" });
  const { data: queue } = useModerationQueue();
  const now = useCurrentTime();
  return (
    <Screen title={t("title")} subtitle={queue && formatSummary(t, queue, now)}>
      <ModeratorGuard>
        <ModerationViews
          now={now}
          onOpenContext={(messageId) =>
            navigation.navigate("ReportContext", { messageId })
          }
        />
      </ModeratorGuard>
    </Screen>
  );
}
