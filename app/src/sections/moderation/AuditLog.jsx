import ScrollText from "lucide-react-native/icons/scroll-text";
import { useTranslation } from "react-i18next";

import { Button, EmptyState, QueryList, SkeletonList } from "#components";
import { UndoDialog } from "#dialogs";
import { useAuditLog, useScreenOverlay } from "#hooks";

import { ActionCard } from "./ActionCard.jsx";

/** Every moderator action, newest first. Older pages load on scroll. */
export function AuditLog() {
  const { t } = useTranslation(undefined, { keyPrefix: "moderation.history" });
  const query = useAuditLog();
  const [action, openDialog, closeDialog] = useScreenOverlay();
  const footer = query.isFetchingNextPage ? (
    <SkeletonList rowCount={1} />
  ) : (
    <Button
      label={t(query.isFetchNextPageError ? "retryOlder" : "loadOlder")}
      variant="outline"
      isCompact
      onPress={loadOlderActions}
    />
  );

  // Cancelling a refetch in progress would leave the loaded pages stale.
  function loadOlderActions() {
    if (query.hasNextPage) query.fetchNextPage({ cancelRefetch: false });
  }

  return (
    <>
      <QueryList
        query={query}
        empty={
          <EmptyState
            icon={ScrollText}
            title={t("empty.title")}
            message={t("empty.message")}
          />
        }
        renderItem={({ item }) => (
          <ActionCard action={item} onUndo={openDialog} />
        )}
        onEndReached={loadOlderActions}
        ListFooterComponent={query.hasNextPage && footer}
        role="region"
        aria-label={t("name")}
        tabIndex={0}
      />
      <UndoDialog action={action} onClose={closeDialog} />
    </>
  );
}
