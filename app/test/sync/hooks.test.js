import assert from "node:assert/strict";
import { test } from "node:test";

import { QueryClientProvider } from "@tanstack/react-query";
import { createElement } from "react";
import { create } from "react-test-renderer";

import { fillConversation, waitUntil } from "../../../dev/testing/index.js";
import {
  useConversation,
  useThreads,
} from "../../src/hooks/runtime/useConversations.js";
import { useDraft } from "../../src/hooks/runtime/useDraft.js";
import { useMessageWindow } from "../../src/hooks/runtime/useMessageWindow.js";
import { useOpenConversation } from "../../src/hooks/runtime/useOpenConversation.js";
import { useQuote } from "../../src/hooks/runtime/useQuote.js";
import { RuntimeContext } from "../../src/hooks/runtime/useRuntime.js";
import { usePendingMessages } from "../../src/hooks/runtime/useSendQueue.js";
import { startSuite } from "./support/fixtures.js";

// react-test-renderer logs a deprecation warning outside React Native tests.
globalThis.IS_REACT_NATIVE_TEST_ENVIRONMENT = true;

const { server, startFixture, removeMessage } = await startSuite();

/** Renders `useHook` and returns the live list of its results, one per render. */
function renderHook(testContext, { runtime }, useHook) {
  const results = [];
  function Probe() {
    results.push(useHook());
    return null;
  }
  const renderer = create(
    createElement(
      RuntimeContext,
      { value: runtime },
      createElement(
        QueryClientProvider,
        { client: runtime.queryClient },
        createElement(Probe)
      )
    ),
    { unstable_isConcurrent: true }
  );
  testContext.after(() => renderer.unmount());
  return results;
}

function useChat(conversationId) {
  useOpenConversation(conversationId, true);
  return {
    ...useMessageWindow(conversationId),
    entries: usePendingMessages(conversationId),
  };
}

test("renders no chat on a keystroke, and a sent message exactly once in every render", async (t) => {
  const { peer, threadId, device } = await startFixture(t);
  await fillConversation(server, threadId, { senders: [peer], count: 60 });
  const chats = renderHook(t, device, () => useChat(threadId));
  const drafts = renderHook(t, device, () => useDraft(threadId));
  await waitUntil(() => chats.at(-1)?.hasOlder);
  const { messages: previousMessages } = chats.splice(0).at(-1);

  device.runtime.drafts.updateDraft(threadId, { text: "Hello" });
  await waitUntil(() => drafts.at(-1).text === "Hello");
  assert.deepEqual(chats, []);

  await device.runtime.drafts.sendDraft(threadId);
  await waitUntil(() => chats.at(-1)?.messages.length === 51);
  for (const { messages, entries } of chats) {
    const newRows = [...messages, ...entries].filter(
      (row) => !previousMessages.includes(row)
    );
    assert.deepEqual(
      newRows.map(({ body }) => body),
      ["Hello"]
    );
  }
});

test("resolves a quote outside the window until its original is removed", async (t) => {
  const { peer, device } = await startFixture(t);
  const roomId = peer.rooms.main;
  const [original] = await fillConversation(server, roomId, {
    senders: [peer],
    count: 60,
  });
  renderHook(t, device, () => useChat(roomId));
  const quotes = renderHook(t, device, () => useQuote(roomId, original.id));
  await waitUntil(() => quotes.at(-1)?.message?.body === original.body);

  // No stored message refers to this quote, as with the reply target of a draft.
  await device.runtime.messages.catchUp(roomId);
  await waitUntil(() => device.getWindow(roomId).quotes[original.id]);
  await removeMessage(original);
  await waitUntil(() => quotes.at(-1).status === "unavailable");
});

test("keeps a conversation and the thread list live until a block", async (t) => {
  const { peer, threadId, device } = await startFixture(t);
  const conversations = renderHook(
    t,
    device,
    () => useConversation(threadId).data
  );
  const threadLists = renderHook(t, device, () => useThreads().data);
  await waitUntil(() => conversations.at(-1)?.member.id === peer.id);
  await peer.sendMessageOrThrow(threadId, "Hello");
  await waitUntil(
    () => conversations.at(-1).is_request && threadLists.at(-1).length === 1
  );

  await device.runtime.blocks.blockMember(peer.id);
  await waitUntil(
    () => conversations.at(-1) === null && threadLists.at(-1).length === 0
  );
  await device.runtime.blocks.unblockMember(peer.id);
  await waitUntil(() => conversations.at(-1)?.id === threadId);
});
