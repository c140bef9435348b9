import { MINUTE_MS, SECOND_MS } from "@porchside/common";

import { queryKeys } from "../services/api/queryKeys.js";
import { subscribeToValue } from "../stores/subscribeToValue.js";
import {
  combineCleanups,
  createTimer,
  ignoreError,
} from "../utils/data/tasks.js";

const RETRY_DELAY_MS = 5 * SECOND_MS;
// Queries whose events may have been missed while disconnected.
const EVENT_DRIVEN_KEYS = [
  queryKeys.notices,
  queryKeys.moderation,
  queryKeys.blockedMembers,
  queryKeys.members,
  queryKeys.quotes,
];

/** Decides when to refetch: on opening, on connect, on foreground and each minute. */
export function createSynchronizer(context) {
  const {
    api,
    stores,
    queryClient,
    memberStorage,
    session,
    connection,
    pushGateway,
  } = context;
  const { changeLog, windowCache, history, lists, readCursors, drafts } =
    context;
  const retryTimer = createTimer(synchronizeState);

  const getOpenConversationId = () =>
    stores.messages.getState().openConversationId;

  // A recorded block filters every page, so an unblock on another device must not be missed.
  async function verifyBlocks() {
    const blocks = changeLog.getBlocks();
    if (blocks.length === 0) return;
    const members = await api.blocks.getBlockedMembers();
    for (const block of changeLog.getBlocks()) {
      const isInForce = members.some(({ id }) => id === block.memberId);
      if (!isInForce && blocks.includes(block))
        changeLog.recordUnblock(block.memberId);
    }
  }

  async function catchUpWindows(conversationIds) {
    const results = [];
    for (const conversationId of new Set(conversationIds)) {
      results.push(await history.catchUp(conversationId));
    }
    if (results.includes(false)) throw new Error("Catch-up of a window failed");
  }

  async function refreshConversations(otherConversationIds) {
    await verifyBlocks();
    await Promise.all([
      readCursors.sendCursors().then(lists.refreshSummaries),
      catchUpWindows([getOpenConversationId(), ...otherConversationIds]),
    ]);
  }

  // A block by the other member has no event; its thread only leaves the list.
  function catchUpUnlistedWindows() {
    return catchUpWindows(
      windowCache.getConversationIds().filter((conversationId) => {
        if (conversationId === getOpenConversationId()) return false;
        const conversation = lists.findConversation(conversationId);
        return !conversation || conversation.is_placeholder;
      })
    );
  }

  /** Refetches everything that events keep current, and repeats after a failure. */
  async function synchronizeState() {
    retryTimer.cancelCall();
    const { installationId, platform } = stores.device.getState();
    EVENT_DRIVEN_KEYS.forEach((queryKey) =>
      queryClient.invalidateQueries({ queryKey })
    );
    const results = await Promise.allSettled([
      refreshConversations(windowCache.getConversationIds()),
      session.refreshUser(),
      pushGateway.register(installationId, platform),
    ]);
    if (
      results.some(({ status }) => status === "rejected") &&
      connection.isConnected()
    ) {
      retryTimer.scheduleCall(RETRY_DELAY_MS * (1 + Math.random()));
    }
  }

  function handleForegroundChange(isForeground) {
    if (!isForeground) memberStorage.flushWrites();
    else if (canRefresh()) {
      session.refreshUser().catch(ignoreError);
      refreshConversations([]).then(catchUpUnlistedWindows).catch(ignoreError);
    }
  }

  function canRefresh() {
    const { isForeground, isOnline } = stores.device.getState();
    return (
      isForeground &&
      isOnline &&
      stores.session.getState().status === "signed_in"
    );
  }

  async function refreshOpenConversation() {
    if (!canRefresh()) return;
    readCursors.sendCursors();
    if (!getOpenConversationId()) return;
    await verifyBlocks().catch(ignoreError);
    await history.catchUp(getOpenConversationId());
  }

  return {
    synchronizeState,

    start() {
      const intervalId = setInterval(refreshOpenConversation, MINUTE_MS);
      return combineCleanups([
        connection.subscribeToStatus((isConnected) =>
          isConnected ? synchronizeState() : retryTimer.cancelCall()
        ),
        subscribeToValue(
          stores.device,
          ({ isForeground }) => isForeground,
          handleForegroundChange
        ),
        () => clearInterval(intervalId),
        retryTimer.cancelCall,
      ]);
    },

    /** Marks a conversation as the one on screen, until the returned function is called. */
    openConversation(conversationId) {
      const releaseWindow = history.retainWindow(conversationId);
      stores.messages.setState({ openConversationId: conversationId });
      history.catchUp(conversationId);
      return () => {
        if (getOpenConversationId() === conversationId) {
          stores.messages.setState({ openConversationId: null });
        }
        drafts.discardBlankDraft(conversationId);
        releaseWindow();
      };
    },
  };
}
