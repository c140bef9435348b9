import ShieldCheck from "lucide-react-native/icons/shield-check";
import { useTranslation } from "react-i18next";

import { EmptyState, QueryList, QueueSkeleton, Text } from "#components";
import { useModerationQueue, useScreenOverlay } from "#hooks";

import { ConnectionNotice } from "../conversations/ConnectionNotice.jsx";
import { QueueCard } from "./QueueCard.jsx";
import { ReviewOverlays } from "./ReviewOverlays.jsx";

/** The open reports in the server's order, with ages as of `now`. */
export function ReportQueue({ now, onOpenContext }) {
  const { t } = useTranslation(undefined, { keyPrefix: "moderation.queue" });
  const query = useModerationQueue();
  const [selection, openOverlay, closeOverlay] = useScreenOverlay();
  const items = query.data?.queue_items ?? [];
  const unlistedCount = (query.data?.open_count ?? 0) - items.length;
  return (
    <>
      {query.data && <ConnectionNotice />}
      <QueryList
        query={query}
        items={items}
        skeleton={<QueueSkeleton />}
        empty={
          <EmptyState
            icon={ShieldCheck}
            tone="success"
            title={t("empty.title")}
            message={t("empty.message")}
          />
        }
        keyExtractor={({ message }) => message.id}
        renderItem={({ item }) => (
          <QueueCard
            item={item}
            now={now}
            onSelect={openOverlay}
            onOpenContext={onOpenContext}
          />
        )}
        ListFooterComponent={
          unlistedCount > 0 && (
            <Text variant="secondary" color="textMuted" align="center">
              {t("unlisted", { count: unlistedCount })}
            </Text>
          )
        }
      />
      <ReviewOverlays selection={selection} onClose={closeOverlay} />
    </>
  );
}
