import { FlashList } from "@shopify/flash-list";
import { useCallback, useMemo, useRef } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import {
  DaySeparator,
  HistoryStatus,
  JumpToLatestButton,
  JumpToUnreadButton,
  ListCell,
} from "#components";
import {
  useAutoScroll,
  useHighlight,
  useRuntime,
  useUnreadDivider,
  useViewportReporting,
} from "#hooks";
import { SIZES, SPACING } from "#styles";
import {
  getSizeClass,
  isDayStart,
  isOwnItem,
  isPendingItem,
  isSameGroup,
  selectUnreadMessages,
} from "#utils";

import { getBubbleProps } from "./MessageBubble.jsx";
import { MessageRow } from "./MessageRow.jsx";
import { PendingRow } from "./PendingRow.jsx";

const SCROLL_ANCHORING = { startRenderingFromBottom: true };

/** The messages of `messageWindow`, oldest first, then the send queue's `entries`. */
export function MessageList({ chat, messageWindow, entries }) {
  const { t } = useTranslation(undefined, { keyPrefix: "chat.list" });
  const runtime = useRuntime();
  const listRef = useRef(null);
  const { conversationId, conversation, viewerId, viewActions } = chat;
  const { messages, isLoaded, hasOlder } = messageWindow;

  const items = useMemo(() => messages.concat(entries), [messages, entries]);
  // An entry and its stored Message share a client_id, and so share a cell.
  const getItemKey = (item) =>
    isOwnItem(item, viewerId) ? item.client_id : item.id;

  const { isAtLatest, scrollToLatest, scrollToIndex, scrollProps } =
    useAutoScroll(listRef, {
      lastItemKey: getItemKey(items.at(-1)),
      pendingCount: entries.length,
    });
  const divider = useUnreadDivider({
    conversation,
    messageWindow,
    viewerId,
    scrollToIndex,
  });
  const { anchorId, isAtStart, seenSequenceNumber, reportViewport } =
    useViewportReporting(listRef, {
      conversationId,
      messageWindow,
      isAtLatest,
      onChange: divider.handleViewportChange,
    });
  const [highlightedId, setHighlightedId] = useHighlight();
  const unseenCount = selectUnreadMessages(
    messages,
    seenSequenceNumber,
    viewerId
  ).length;

  function jumpToLatest() {
    if (unseenCount > 0) divider.moveDivider(seenSequenceNumber);
    scrollToLatest();
  }

  const showOriginal = useCallback(
    (messageId) => {
      const { data } = listRef.current.props;
      const index = data.findLastIndex(({ id }) => id === messageId);
      if (index === -1) {
        viewActions.openOverlay("original", messageId);
        return;
      }
      setHighlightedId(messageId);
      scrollToIndex(index);
    },
    [scrollToIndex, setHighlightedId, viewActions]
  );

  // The first row keeps its layout when an older page arrives above it, since a
  // change of its height would move the list. For the same reason, a day
  // separator belongs to the cell before the day's first message.
  const isAnchor = (item) => item === items[0] || item?.id === anchorId;

  function renderItem({ item, index }) {
    const previous = items[index - 1];
    const next = items[index + 1];
    const isGroupBoundary = (earlier, later) =>
      later === divider.firstUnread ||
      isAnchor(later) ||
      !isSameGroup(earlier, later, viewerId);
    const rowProps = {
      isGroupStart: isGroupBoundary(previous, item),
      isGroupEnd: isGroupBoundary(item, next),
      onQuotePress: showOriginal,
    };
    const row = isPendingItem(item) ? (
      <PendingRow
        {...rowProps}
        entry={item}
        canPost={chat.canPost}
        viewActions={viewActions}
      />
    ) : (
      <MessageRow
        {...rowProps}
        {...getBubbleProps(item, chat)}
        isFirstUnread={item === divider.firstUnread}
        isHighlighted={[highlightedId, chat.view.overlay?.subject].includes(
          item.id
        )}
        canPost={chat.canPost}
      />
    );
    const isConversationStart = !previous && !hasOlder;
    const clearsStatus =
      isAnchor(item) && !isConversationStart && isOwnItem(item, viewerId);
    return (
      <View
        style={[
          clearsStatus && styles.statusClearance,
          !next && styles.lastRow,
        ]}
      >
        {isConversationStart && <DaySeparator timestamp={item.created_at} />}
        {row}
        {next && isDayStart(item, next) && (
          <DaySeparator timestamp={next.created_at} />
        )}
      </View>
    );
  }

  const [historyError, loadHistory] = isLoaded
    ? [messageWindow.olderError, runtime.messages.loadOlderMessages]
    : [messageWindow.error, runtime.messages.catchUp];
  const canJumpUp = !(isAtStart && (historyError || chat.isReconnecting));

  return (
    <View style={styles.fill}>
      <FlashList
        ref={listRef}
        role="region"
        aria-label={t("name")}
        data={items}
        keyExtractor={getItemKey}
        // After an older page, FlashList briefly uses the type's average height for
        // the top row, and the list can move by what that row exceeds it.
        getItemType={getSizeClass}
        renderItem={renderItem}
        CellRendererComponent={ListCell}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        {...scrollProps}
        onScroll={(event) => {
          scrollProps.onScroll(event);
          reportViewport();
        }}
        onCommitLayoutEffect={reportViewport}
        contentContainerStyle={styles.content}
      />
      {isAtStart && (hasOlder || !isLoaded) && !chat.isReconnecting && (
        <HistoryStatus
          hasFailed={Boolean(historyError)}
          onRetry={() => loadHistory(conversationId)}
        />
      )}
      {divider.isSkipped && canJumpUp && (
        <JumpToUnreadButton
          count={divider.unreadCount}
          isBusy={divider.isJumping}
          isBelowStatus={isAtStart || chat.isReconnecting}
          onPress={divider.jumpToDivider}
        />
      )}
      {!isAtLatest && (
        <JumpToLatestButton count={unseenCount} onPress={jumpToLatest} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // FlashList anchors on the row at the top edge. If that edge could rise above
  // the first row, an unmeasured row of the next page would become the anchor.
  content: { marginTop: -2, paddingBottom: 2 },
  // FlashList ignores container padding when it aligns a short list to the bottom.
  lastRow: { paddingBottom: SPACING.md },
  // An own row has no header to lie beneath the connection or history status.
  statusClearance: { paddingTop: SIZES.touchTarget },
});
