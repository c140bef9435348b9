import assert from "node:assert/strict";
import { test } from "node:test";

import {
  createTestMember,
  fillConversation,
  waitUntil,
} from "../../../dev/testing/index.js";
import { findQuote } from "../../src/sync/messages/messageWindow.js";
import { startSuite } from "./support/fixtures.js";
import { dropPacket } from "./support/startFaultTransport.js";

const { server, startFixture, removeMessage } = await startSuite();
const insertMessages = (conversationId, sender, count) =>
  fillConversation(server, conversationId, { senders: [sender], count });

test("shows 120 missed messages and one sent during catch-up once each, in order", async (t) => {
  const { peer, threadId, device, transport, setOnline } =
    await startFixture(t);
  await peer.sendMessageOrThrow(threadId, "Before");
  await device.openConversation(threadId);
  setOnline(false);
  const missedRows = await insertMessages(threadId, peer, 120);
  const delayedResponse = transport.delayResponse(/messages\?before/);
  setOnline(true);
  const deliverResponse = await delayedResponse;
  await peer.sendMessageOrThrow(threadId, "During");
  await waitUntil(() => device.getBodies(threadId).includes("During"));
  deliverResponse();

  await waitUntil(() => device.getWindow(threadId).ranges.length === 3);
  assert.deepEqual(device.getBodies(threadId), [
    "Before",
    ...missedRows.map(({ body }) => body),
    "During",
  ]);
});

test("replaces a message removed while offline and erases its text from storage", async (t) => {
  const { peer, device, setOnline } = await startFixture(t);
  const roomId = peer.rooms.anxiety;
  const message = await peer.sendMessageOrThrow(roomId, "abusive text");
  (await device.openConversation(roomId))();
  setOnline(false);
  await device.restartApp();
  assert.match(await device.readStorage(), /abusive text/);
  await removeMessage(message);
  setOnline(true);

  await waitUntil(
    async () => !(await device.readStorage()).includes("abusive text")
  );
  assert.equal(device.getMessages(roomId)[0].status, "removed");
  assert.equal(device.getSummary(roomId).last_message.status, "removed");
});

test("does not restore a message from an older page that predates its removal", async (t) => {
  const { peer, device, transport } = await startFixture(t);
  const roomId = peer.rooms.ptsd;
  const rows = await insertMessages(roomId, peer, 60);
  await device.openConversation(roomId);
  const delayedResponse = transport.delayResponse(/messages\?before/);
  const loading = device.runtime.messages.loadOlderMessages(roomId);
  const deliverResponse = await delayedResponse;
  await removeMessage(rows[0]);
  await removeMessage(rows[59]);
  await waitUntil(() => device.getBodies(roomId).at(-1) === null);
  deliverResponse();
  await loading;
  assert.deepEqual(device.getBodies(roomId), [
    null,
    ...rows.slice(1, 59).map(({ body }) => body),
    null,
  ]);
});

test("keeps the identity of unchanged messages across catch-up", async (t) => {
  const { peer, threadId, device, setOnline } = await startFixture(t);
  const rows = await insertMessages(threadId, peer, 10);
  await device.openConversation(threadId);
  const previousMessages = device.getMessages(threadId);
  await device.runtime.messages.catchUp(threadId);
  assert.equal(device.getMessages(threadId), previousMessages);

  setOnline(false);
  await peer.requestOrThrow("PUT", `/messages/${rows[3].id}/reactions/hug`);
  setOnline(true);
  await device.runtime.messages.catchUp(threadId);
  const changedRows = device
    .getMessages(threadId)
    .filter((row) => !previousMessages.includes(row));
  assert.deepEqual(
    changedRows.map(({ id }) => id),
    [rows[3].id]
  );
});

test("pages back to the row on screen, discards older pages and stores 50 messages", async (t) => {
  const { peer, threadId, device, setOnline } = await startFixture(t);
  const rows = await insertMessages(threadId, peer, 160);
  const { loadOlderMessages, setViewport, catchUp } = device.runtime.messages;
  await device.openConversation(threadId);
  for (let index = 0; index < 4; index += 1) await loadOlderMessages(threadId);
  assert.equal(device.getMessages(threadId).length, 160);

  setViewport(threadId, {
    oldestSequenceNumber: rows[70].sequence_number,
    isAtLatest: false,
  });
  await catchUp(threadId);
  const expectedBodies = rows.slice(60).map(({ body }) => body);
  assert.deepEqual(device.getBodies(threadId), expectedBodies);

  setOnline(false);
  await device.restartApp();
  assert.deepEqual(device.getBodies(threadId), expectedBodies.slice(50));
});

test("postpones a catch-up of more than 20 pages until the member scrolls back", async (t) => {
  const { peer, threadId, device } = await startFixture(t);
  const [{ sequence_number: oldestSequenceNumber }] = await insertMessages(
    threadId,
    peer,
    30
  );
  const { setViewport, catchUp } = device.runtime.messages;
  await device.openConversation(threadId);
  const previousMessages = device.getMessages(threadId);
  setViewport(threadId, { oldestSequenceNumber, isAtLatest: false });
  await insertMessages(threadId, peer, 1001);
  await catchUp(threadId);
  assert.equal(device.getMessages(threadId), previousMessages);

  setViewport(threadId, { oldestSequenceNumber, isAtLatest: true });
  await waitUntil(() => device.getBodies(threadId).at(-1) === "Message 1001");
  assert.equal(device.getMessages(threadId).length, 1000);
});

test("runs a postponed catch-up when the member leaves the conversation", async (t) => {
  const { peer, threadId, device, transport } = await startFixture(t);
  const message = await peer.sendMessageOrThrow(threadId, "removed text");
  const closeConversation = await device.openConversation(threadId);
  device.runtime.messages.setViewport(threadId, {
    oldestSequenceNumber: message.sequence_number,
    isAtLatest: false,
  });
  transport.interceptEvent = dropPacket;
  await peer.requestOrThrow("DELETE", `/messages/${message.id}`);
  await insertMessages(threadId, peer, 1001);
  await device.runtime.synchronizeState();

  closeConversation();
  await waitUntil(() => device.getBodies(threadId).at(-1) === "Message 1001");
  assert.doesNotMatch(await device.readStorage(), /removed text/);
});

test("keeps a fetched quote offline and drops it after a missed removal", async (t) => {
  const { peer, device, setOnline } = await startFixture(t);
  const roomId = peer.rooms.autism;
  const original = await peer.sendMessageOrThrow(roomId, "quoted text");
  await insertMessages(roomId, peer, 60);
  await peer.sendMessageOrThrow(roomId, "Reply", {
    reply_to_message_id: original.id,
  });
  await device.openConversation(roomId);
  const getQuote = () => findQuote(device.getWindow(roomId), original.id);
  assert.equal(getQuote(), undefined);
  await device.runtime.messages.loadQuote(roomId, original.id);
  setOnline(false);
  await device.restartApp();
  assert.equal(getQuote().body, "quoted text");

  await removeMessage(original);
  setOnline(true);
  await waitUntil(() => getQuote() === null);
  assert.doesNotMatch(await device.readStorage(), /quoted text/);
});

test("stores the windows of the 20 latest threads only", async (t) => {
  const { peer, threadId, device } = await startFixture(t);
  await peer.sendMessageOrThrow(threadId, "Hello");
  await device
    .openConversation(peer.rooms.main)
    .then((closeConversation) => closeConversation());
  const page = await device.runtime.api.messages.getPage(threadId);
  device.runtime.api.messages.getPage = async (id) => ({
    ...page,
    messages: [
      { ...page.messages[0], created_at: new Date(Number(id)).toISOString() },
    ],
  });
  const threadIds = Array.from({ length: 22 }, (_, index) =>
    String(122 - index)
  );
  for (const id of threadIds) (await device.openConversation(id))();
  device.controls.setOnline(false);
  await device.restartApp();
  assert.deepEqual(
    Object.keys(device.getState("messages").windows).sort(),
    [peer.rooms.main, ...threadIds.slice(0, 20)].sort()
  );
});

test("shows the placeholder when a hidden message is removed", async (t) => {
  const { peer, device } = await startFixture(t);
  const roomId = peer.rooms.bipolar;
  const message = await peer.sendMessageOrThrow(roomId, "Buy now");
  await device.openConversation(roomId);
  for (let index = 0; index < 3; index += 1) {
    const reporter = await createTestMember(server);
    await reporter.requestOrThrow("POST", `/messages/${message.id}/reports`, {
      reason: "spam",
    });
  }
  await waitUntil(() => device.getMessages(roomId).length === 0);
  await removeMessage(message);
  await waitUntil(() => device.getMessages(roomId)[0]?.status === "removed");
});
