import { FlashList } from "@shopify/flash-list";
import { useCallback, useMemo, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { HistoryStatus, JumpButton, ListCell } from "#components";
import {
  useAutoScroll,
  useHighlight,
  useRuntime,
  useViewportReporting,
} from "#hooks";
import { SPACING } from "#styles";
import {
  formatDay,
  isDayStart,
  isOwnItem,
  isPendingItem,
  isSameGroup,
} from "#utils";

import { getBubbleProps } from "./MessageBubble.jsx";
import { MessageRow } from "./MessageRow.jsx";
import { PendingRow } from "./PendingRow.jsx";

const SCROLL_ANCHORING = { startRenderingFromBottom: true };

/** The messages of `messageWindow`, oldest first, then the send queue's entries. */
export function MessageList({ chat, messageWindow }) {
  const { t } = useTranslation(undefined, { keyPrefix: "chat.list" });
  const runtime = useRuntime();
  const listRef = useRef(null);
  const { conversationId, conversation, entries, viewerId, viewActions } = chat;
  const { messages, isLoaded, hasOlder } = messageWindow;

  // A row's name and date depend on its predecessor. Until that is loaded, the
  // row is omitted; otherwise an older page would resize it and move the list.
  const firstIndex = hasOlder && messages.length > 1 ? 1 : 0;
  const items = useMemo(
    () => messages.slice(firstIndex).concat(entries),
    [messages, firstIndex, entries]
  );
  // An entry and its stored Message share a client_id, and so share a cell.
  const getItemKey = (item) =>
    isOwnItem(item, viewerId) ? item.client_id : item.id;

  const { isAtLatest, scrollToLatest, scrollToIndex, scrollProps } =
    useAutoScroll(listRef, {
      lastItemKey: getItemKey(items.at(-1)),
      pendingCount: entries.length,
    });
  const { isAtStart, seenSequenceNumber, reportViewport } =
    useViewportReporting(listRef, {
      conversationId,
      messageWindow,
      firstIndex,
      isAtLatest,
    });
  const [highlightedId, setHighlightedId] = useHighlight();
  const [dividerSequenceNumber, setDividerSequenceNumber] = useState(
    conversation.unread_count > 0 ? conversation.read_sequence_number : Infinity
  );

  const selectUnread = (sequenceNumber) =>
    messages.filter(
      (message) =>
        message.sequence_number > sequenceNumber &&
        message.status === "visible" &&
        !isOwnItem(message, viewerId)
    );
  const [firstUnread] = selectUnread(dividerSequenceNumber);
  const unseenCount = selectUnread(seenSequenceNumber).length;

  function jumpToLatest() {
    if (unseenCount > 0) setDividerSequenceNumber(seenSequenceNumber);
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

  function renderItem({ item, index }) {
    const previous = items[index - 1] ?? messages[firstIndex - 1];
    const next = items[index + 1];
    const isGroupBoundary = (earlier, later) =>
      later === firstUnread || !isSameGroup(earlier, later, viewerId);
    const rowProps = {
      dayLabel: isDayStart(previous, item) ? formatDay(item.created_at) : null,
      isGroupStart: isGroupBoundary(previous, item),
      isGroupEnd: isGroupBoundary(item, next),
      onQuotePress: showOriginal,
    };
    const row = isPendingItem(item) ? (
      <PendingRow {...rowProps} entry={item} viewActions={viewActions} />
    ) : (
      <MessageRow
        {...rowProps}
        {...getBubbleProps(item, chat)}
        isFirstUnread={item === firstUnread}
        isHighlighted={[highlightedId, chat.view.overlay?.subject].includes(
          item.id
        )}
        canPost={chat.canPost}
      />
    );
    return <View style={!next && styles.lastRow}>{row}</View>;
  }

  const [historyError, loadHistory] = isLoaded
    ? [messageWindow.olderError, runtime.messages.loadOlderMessages]
    : [messageWindow.error, runtime.messages.catchUp];
  return (
    <View style={styles.fill}>
      <FlashList
        ref={listRef}
        role="region"
        aria-label={t("name")}
        data={items}
        keyExtractor={getItemKey}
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
      {!isAtLatest && <JumpButton count={unseenCount} onPress={jumpToLatest} />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // FlashList anchors on the row at the top edge. If that edge could rise above
  // the first row, an unmeasured row of the next page would become the anchor.
  content: { marginTop: -2, paddingBottom: 2 },
  // FlashList ignores container padding when it aligns a short list to the bottom.
  lastRow: { paddingBottom: SPACING.sm },
});
