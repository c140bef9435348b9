import assert from "node:assert/strict";
import { test } from "node:test";

import { waitUntil } from "../../../dev/testing/index.js";
import { applyPendingReactions } from "../../src/sync/messages/pendingReactions.js";
import { startSuite } from "./support/fixtures.js";
import { dropPacket } from "./support/startFaultTransport.js";

const { startFixture } = await startSuite();

async function startWithMessage(testContext) {
  const fixture = await startFixture(testContext);
  const { peer, threadId, device } = fixture;
  const message = await peer.sendMessageOrThrow(threadId, "peer text");
  await device.openConversation(threadId);
  await waitUntil(() => device.getSummary(threadId));
  function getShownReactions() {
    const { reaction_counts, viewer_reactions } = applyPendingReactions(
      device.getMessages(threadId)[0],
      device.getState("messages").pendingReactions
    );
    return [reaction_counts, viewer_reactions];
  }
  return { ...fixture, message, getShownReactions };
}

test("keeps the last of rapid reaction toggles beneath concurrent events", async (t) => {
  const { member, peer, device, transport, message, getShownReactions } =
    await startWithMessage(t);
  const toggleHug = () =>
    device.runtime.messages.toggleReaction(message, "hug");
  const delayedResponse = transport.delayResponse(/reactions/);
  const toggles = [toggleHug()];
  assert.deepEqual(getShownReactions(), [{ hug: 1 }, ["hug"]]);
  const deliverResponse = await delayedResponse;
  toggles.push(toggleHug(), toggleHug(), toggleHug());
  await peer.requestOrThrow("PUT", `/messages/${message.id}/reactions/heart`);
  await waitUntil(() => getShownReactions()[0].heart);
  assert.deepEqual(getShownReactions(), [{ heart: 1 }, []]);

  deliverResponse();
  await Promise.all(toggles);
  assert.deepEqual(getShownReactions(), [{ heart: 1 }, []]);
  const response = await member.requestOrThrow(
    "GET",
    `/messages/${message.id}`
  );
  assert.deepEqual(response.message.reaction_counts, { heart: 1 });
  assert.equal(
    transport.requests.filter((line) => line.includes("reactions")).length,
    2
  );
});

test("rolls back a reaction that cannot be sent", async (t) => {
  const { device, setOnline, message, getShownReactions } =
    await startWithMessage(t);
  setOnline(false);
  const toggle = device.runtime.messages.toggleReaction(message, "hug");
  assert.deepEqual(getShownReactions(), [{ hug: 1 }, ["hug"]]);
  await assert.rejects(toggle, { code: "unreachable" });
  assert.deepEqual(getShownReactions(), [{}, []]);
});

test("applies the member's deletion and report without any event", async (t) => {
  const { member, threadId, device, transport, message } =
    await startWithMessage(t);
  const ownMessage = await member.sendMessageOrThrow(threadId, "own text");
  await waitUntil(() => device.getBodies(threadId).includes("own text"));
  transport.interceptEvent = dropPacket;
  const { catchUp, deleteMessage, reportMessage } = device.runtime.messages;
  const delayedResponse = transport.delayResponse(/messages\?/);
  const outdatedCatchUp = catchUp(threadId);
  const deliverResponse = await delayedResponse;
  await deleteMessage(ownMessage);
  await reportMessage(message, { reason: "spam" });
  await reportMessage(message, { reason: "spam" });
  deliverResponse();
  await outdatedCatchUp;

  const [reported, deleted] = device.getMessages(threadId);
  assert.deepEqual(
    [reported.viewer_has_reported, deleted.status],
    [true, "deleted"]
  );
  assert.doesNotMatch(await device.readStorage(), /own text/);
});

test("erases a blocked member's content at once and restores it on unblock", async (t) => {
  const { peer, threadId, device, transport } = await startWithMessage(t);
  const roomId = peer.rooms.main;
  await device.openConversation(roomId);
  await peer.sendMessageOrThrow(roomId, "peer text");
  await waitUntil(() => device.getSummary(roomId).last_message);
  transport.interceptEvent = dropPacket;

  await device.runtime.blocks.blockMember(peer.id);
  assert.deepEqual(
    [...device.getMessages(roomId), ...device.getMessages(threadId)],
    []
  );
  assert.equal(device.getSummary(threadId), undefined);
  assert.doesNotMatch(
    await device.readStorage(),
    new RegExp(`peer text|${peer.id}`)
  );

  await device.runtime.blocks.unblockMember(peer.id);
  for (const id of [roomId, threadId]) {
    await waitUntil(() => device.getBodies(id).includes("peer text"));
    await waitUntil(() => device.getSummary(id)?.unread_count === 1);
  }
});

test("restores content after a missed unblock on another device", async (t) => {
  const { member, peer, threadId, device, setOnline } =
    await startWithMessage(t);
  await device.runtime.blocks.blockMember(peer.id);
  setOnline(false);
  await member.requestOrThrow("DELETE", `/blocks/${peer.id}`);
  setOnline(true);
  await waitUntil(() => device.getBodies(threadId).includes("peer text"));
});

test("erases a thread at catch-up when the other member has blocked", async (t) => {
  const { member, peer, threadId, device } = await startWithMessage(t);
  await peer.requestOrThrow("PUT", `/blocks/${member.id}`);
  await device.runtime.messages.catchUp(threadId);
  assert.equal(device.getWindow(threadId).error.code, "not_found");
  await waitUntil(async () => !(await device.readStorage()).includes(threadId));
});

for (const erase_messages of [false, true]) {
  test(`applies member:deleted as the server does, with erase_messages ${erase_messages}`, async (t) => {
    const { member, peer, threadId, device } = await startWithMessage(t);
    await peer.requestOrThrow("POST", "/me/deletion", {
      confirmation: "DELETE",
      erase_messages,
    });
    await waitUntil(() => device.getSummary(threadId).is_read_only);
    const page = await member.requestOrThrow(
      "GET",
      `/conversations/${threadId}/messages`
    );
    assert.deepEqual(device.getMessages(threadId), page.messages);
    assert.doesNotMatch(await device.readStorage(), new RegExp(peer.id));
  });
}

test("erases a closed thread on foreground when the other member has blocked", async (t) => {
  const { member, peer, threadId, device } = await startFixture(t);
  await peer.sendMessageOrThrow(threadId, "blocked text");
  const closeConversation = await device.openConversation(threadId);
  closeConversation();
  await peer.requestOrThrow("PUT", `/blocks/${member.id}`);
  device.controls.setAppState("background");
  device.controls.setAppState("active");
  await waitUntil(async () => !/blocked text/.test(await device.readStorage()));
  assert.deepEqual(device.getMessages(threadId), []);
});
