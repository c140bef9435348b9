import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ViewTabs } from "#components";

import { AuditLog } from "./AuditLog.jsx";
import { ReportQueue } from "./ReportQueue.jsx";
import { SuspensionList } from "./SuspensionList.jsx";

const VIEWS = ["queue", "history", "suspensions"];

/** The queue, the audit log and the suspended members, one at a time. */
export function ModerationViews({ now, onOpenContext }) {
  const { t } = useTranslation(undefined, { keyPrefix: "moderation.views" });
  const [view, setView] = useState("queue");
  return (
    <>
      <ViewTabs
        label={t("name")}
        tabs={VIEWS.map((value) => ({ value, label: t(value) }))}
        value={view}
        onChange={setView}
      />
      {view === "queue" && (
        <ReportQueue now={now} onOpenContext={onOpenContext} />
      )}
      {view === "history" && <AuditLog />}
      {view === "suspensions" && <SuspensionList />}
    </>
  );
}
