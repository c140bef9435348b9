import assert from "node:assert/strict";
import { test } from "node:test";

import { createTestMember, waitUntil } from "../../../dev/testing/index.js";
import { queryKeys } from "../../src/services/api/queryKeys.js";
import { startSuite } from "./support/fixtures.js";

const { server, startFixture } = await startSuite();

const getThreads = (device) => device.getQueryData(queryKeys.threads);
const getThreadIds = (device) => getThreads(device).map(({ id }) => id);

const fetchConversation = (device, conversationId) =>
  device.runtime.queryClient.fetchQuery({
    queryKey: queryKeys.conversation(conversationId),
    staleTime: 0,
  });

const waitForRejection = (device) =>
  waitUntil(() =>
    device.getQueue().find(({ status }) => status === "rejected")
  );

test("lists a new thread first while its only message is queued, but not for a draft", async (t) => {
  const { member, peer, threadId, device, transport, setOnline } =
    await startFixture(t);
  const otherPeer = await createTestMember(server);
  const otherThreadId = await otherPeer.openThread(member);
  await otherPeer.sendMessageOrThrow(otherThreadId, "Earlier");
  await waitUntil(() => device.getSummary(otherThreadId));
  await fetchConversation(device, threadId);
  setOnline(false);
  await device.runtime.drafts.updateDraft(threadId, { text: "Hello" });
  await device.sendText(member.rooms.main, "In a room");
  assert.deepEqual(getThreadIds(device), [otherThreadId]);

  await device.runtime.drafts.sendDraft(threadId);
  await device.restartApp();
  assert.deepEqual(getThreadIds(device), [threadId, otherThreadId]);
  assert.equal(device.getSummary(threadId).member.id, peer.id);

  const threadCounts = new Set();
  device.runtime.queryClient
    .getQueryCache()
    .subscribe(() => threadCounts.add(getThreads(device)?.length));
  // This response predates the delivery and arrives after it.
  transport.isHttpDown = false;
  const delayedResponse = transport.delayResponse(/GET \/conversations$/);
  device.runtime.synchronizeState();
  const deliverResponse = await delayedResponse;
  setOnline(true);
  await waitUntil(() => device.getQueue().length === 0);
  deliverResponse();
  await device.runtime.synchronizeState();
  assert.deepEqual(
    getThreads(device),
    await device.runtime.api.conversations.getThreads()
  );
  assert.deepEqual([...threadCounts], [2]);
});

test("lists a new thread across refetches until its rejected message is discarded", async (t) => {
  const { peer, threadId, device } = await startFixture(t);
  await fetchConversation(device, threadId);
  await device.sendText(threadId, "Hello", {
    reply_to_message_id: crypto.randomUUID(),
  });
  const { client_id } = await waitForRejection(device);
  await device.runtime.synchronizeState();
  assert.equal(device.getSummary(threadId).member.id, peer.id);

  device.runtime.sendQueue.discardMessage(client_id);
  assert.deepEqual(getThreads(device), []);
});

for (const blocker of ["member", "peer"]) {
  test(`keeps unsent text reachable without the peer's name or text after a block by the ${blocker}`, async (t) => {
    const { member, peer, threadId, device, setOnline } = await startFixture(t);
    await peer.sendMessageOrThrow(threadId, "Peer text");
    await waitUntil(() => device.getSummary(threadId));
    await device.openConversation(threadId);
    // Only the socket closes, so the member's block request still succeeds.
    device.controls.setOnline(false);
    await device.sendText(threadId, "Unsent text");
    await (blocker === "peer"
      ? peer.requestOrThrow("PUT", `/blocks/${member.id}`)
      : device.runtime.blocks.blockMember(peer.id));
    setOnline(true);
    const { client_id } = await waitForRejection(device);
    await device.runtime.synchronizeState();

    assert.deepEqual(getThreadIds(device), [threadId]);
    assert.equal((await fetchConversation(device, threadId)).member.id, null);
    assert.doesNotMatch(
      await device.readStorage(),
      new RegExp(`Peer text|"${peer.displayName}"|${peer.id}`)
    );

    // Edit moves the text to the draft.
    const { drafts, sendQueue } = device.runtime;
    drafts.updateDraft(threadId, { text: "Edited text" });
    sendQueue.discardMessage(client_id);
    assert.deepEqual(getThreads(device), []);
    assert.notEqual(await fetchConversation(device, threadId), null);

    await drafts.sendDraft(threadId);
    sendQueue.discardMessage((await waitForRejection(device)).client_id);
    assert.deepEqual(getThreads(device), []);
    assert.equal(device.getQueryData(queryKeys.conversation(threadId)), null);
  });
}

for (const blocker of ["member", "peer"]) {
  test(`keeps an unlisted placeholder for a draft after a block by the ${blocker}`, async (t) => {
    const { member, peer, threadId, device } = await startFixture(t);
    await peer.sendMessageOrThrow(threadId, "Peer text");
    await waitUntil(() => device.getSummary(threadId));
    await device.openConversation(threadId);
    device.runtime.drafts.updateDraft(threadId, { text: "Draft text" });
    await (blocker === "peer"
      ? peer.requestOrThrow("PUT", `/blocks/${member.id}`)
      : device.runtime.blocks.blockMember(peer.id));
    await device.runtime.synchronizeState();

    assert.equal(
      (await fetchConversation(device, threadId)).is_placeholder,
      true
    );
    assert.deepEqual(getThreads(device), []);
  });
}
