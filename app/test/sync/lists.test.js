import assert from "node:assert/strict";
import { test } from "node:test";

import { waitUntil } from "../../../dev/testing/index.js";
import { queryKeys } from "../../src/services/api/queryKeys.js";
import { startSuite } from "./support/fixtures.js";

const { moderator, startFixture } = await startSuite();

async function sendAndWaitForPreview(device, sender, conversationId, body) {
  const message = await sender.sendMessageOrThrow(conversationId, body);
  await waitUntil(
    () => device.getSummary(conversationId)?.last_message?.id === message.id
  );
  return message;
}

test("counts duplicated events once and own messages never, without a request", async (t) => {
  const { member, peer, device, transport } = await startFixture(t);
  const roomId = member.rooms.main;
  transport.interceptEvent = (deliver) => [deliver(), deliver()];
  await sendAndWaitForPreview(device, peer, roomId, "One");
  await sendAndWaitForPreview(device, peer, roomId, "Two");
  await sendAndWaitForPreview(device, member, roomId, "Mine");
  assert.equal(device.getSummary(roomId).unread_count, 2);
  assert.equal(
    transport.requests.filter((line) => line === "GET /rooms").length,
    1
  );
});

test("keeps a message that arrives while the list is being fetched", async (t) => {
  const { peer, device, transport } = await startFixture(t);
  const delayedResponse = transport.delayResponse(/rooms/);
  const synchronization = device.runtime.synchronizeState();
  const deliverResponse = await delayedResponse;
  await sendAndWaitForPreview(device, peer, peer.rooms.adhd, "During");
  deliverResponse();
  await synchronization;
  const { last_message, unread_count } = device.getSummary(peer.rooms.adhd);
  assert.deepEqual([last_message.body, unread_count], ["During", 1]);
});

test("lists new threads, orders them by activity and ends a request on reply", async (t) => {
  const { member, peer, threadId, device } = await startFixture(t);
  await sendAndWaitForPreview(device, peer, threadId, "First");
  assert.equal(device.getSummary(threadId).is_request, true);
  await sendAndWaitForPreview(
    device,
    moderator,
    await moderator.openThread(member),
    "Second"
  );
  await sendAndWaitForPreview(device, member, threadId, "Reply");
  const { conversations } = await member.requestOrThrow(
    "GET",
    "/conversations"
  );
  assert.deepEqual(device.getQueryData(queryKeys.threads), conversations);
});

test("sends a cursor of offline reading after a restart", async (t) => {
  const { member, peer, threadId, device, setOnline } = await startFixture(t);
  const { sequence_number } = await sendAndWaitForPreview(
    device,
    peer,
    threadId,
    "One"
  );
  setOnline(false);
  device.runtime.conversations.markRead(threadId, sequence_number);
  await device.restartApp();
  assert.equal(device.getSummary(threadId).unread_count, 0);
  setOnline(true);
  await waitUntil(async () => {
    const { conversation } = await member.requestOrThrow(
      "GET",
      `/conversations/${threadId}`
    );
    return conversation.unread_count === 0;
  });
});

test("updates the unread count after partial reading and reading on another device", async (t) => {
  const { member, peer, device } = await startFixture(t);
  const roomId = member.rooms.ptsd;
  const firstMessage = await sendAndWaitForPreview(device, peer, roomId, "One");
  const { sequence_number } = await sendAndWaitForPreview(
    device,
    peer,
    roomId,
    "Two"
  );
  device.runtime.conversations.markRead(roomId, firstMessage.sequence_number);
  await waitUntil(() => device.getSummary(roomId).unread_count === 1);
  await member.requestOrThrow("PUT", `/conversations/${roomId}/read-cursor`, {
    sequence_number,
  });
  await waitUntil(() => device.getSummary(roomId).unread_count === 0);
});
