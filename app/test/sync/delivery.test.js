import assert from "node:assert/strict";
import { test } from "node:test";

import { EVENTS } from "@porchside/common";

import { createTestPhoto, waitUntil } from "../../../dev/testing/index.js";
import { startSuite } from "./support/fixtures.js";
import { dropPacket } from "./support/startFaultTransport.js";

const { server, startFixture } = await startSuite();
const waitForEmptyQueue = (device) =>
  waitUntil(() => device.getQueue().length === 0);

test("stores and broadcasts once after a lost acknowledgement and two concurrent resends", async (t) => {
  const { member, peer, threadId, device, transport } = await startFixture(t);
  const peerSocket = await peer.connectSocket();
  transport.interceptEvent = dropPacket;
  transport.interceptAcknowledgement = dropPacket;
  const { client_id } = await device.sendText(threadId, "Once");
  await peerSocket.waitForEvent(EVENTS.messageNew);
  assert.equal(device.getQueue()[0].status, "sending");

  transport.interruptSocket();
  await device.stop();
  transport.clearFaults();
  await Promise.all([
    device.restartApp(),
    member.sendMessageOrThrow(threadId, "Once", { client_id }),
  ]);
  await device.sendText(threadId, "Next");
  await peerSocket.waitForEvent(
    EVENTS.messageNew,
    ({ body }) => body === "Next"
  );
  await device.openConversation(threadId);
  assert.deepEqual(device.getBodies(threadId), ["Once", "Next"]);
  assert.equal(peerSocket.getEvents(EVENTS.messageNew).length, 2);
  assert.deepEqual(device.getQueue(), []);
});

test("ends a pending message on its own echo, and not on another member's client_id", async (t) => {
  const { peer, threadId, device, transport } = await startFixture(t);
  await device.openConversation(threadId);
  const { client_id } = await device.sendText(threadId, "Mine", {
    reply_to_message_id: crypto.randomUUID(),
  });
  await waitUntil(() => device.getQueue()[0].status === "rejected");
  await peer.sendMessageOrThrow(threadId, "Theirs", { client_id });
  await waitUntil(() => device.getBodies(threadId).includes("Theirs"));
  assert.equal(device.getQueue().length, 1);

  transport.interceptAcknowledgement = dropPacket;
  device.runtime.sendQueue.retryMessage(client_id);
  await waitForEmptyQueue(device);
  assert.deepEqual(device.getBodies(threadId), ["Theirs", "Mine"]);
});

test("delivers 20 queued messages in order across the rate limit with one signal", async (t) => {
  const { threadId, device, transport, setOnline } = await startFixture(t);
  const listener = t.mock.fn();
  device.runtime.sendQueue.onRateLimit(listener);
  // The server's clock skips the pause, so the device has nothing left to wait.
  transport.interceptAcknowledgement = ({ message, error }) => {
    if (!error) return { message };
    server.clock.advance(error.retry_after_ms);
    return { error: { ...error, retry_after_ms: 0 } };
  };
  await device.openConversation(threadId);
  setOnline(false);
  const expectedBodies = Array.from(
    { length: 20 },
    (_, index) => `Queued ${index}`
  );
  for (const body of expectedBodies) await device.sendText(threadId, body);
  setOnline(true);
  await waitForEmptyQueue(device);
  assert.deepEqual(device.getBodies(threadId), expectedBodies);
  assert.equal(listener.mock.callCount(), 1);
});

test("uploads a photo queued before a restart and serves it without a token in the URL", async (t) => {
  const { threadId, device, setOnline } = await startFixture(t);
  const { photos } = device.services;
  photos.nextPick = { bytes: await createTestPhoto(), width: 400, height: 300 };
  setOnline(false);
  await device.sendText(threadId, "", {
    photo: await photos.pickPhoto(),
    is_sensitive: true,
  });
  await device.restartApp();
  setOnline(true);
  await waitForEmptyQueue(device);
  await device.openConversation(threadId);

  const [{ photo_path: photoPath, photo_width, is_sensitive }] =
    device.getMessages(threadId);
  assert.deepEqual(
    [photo_width, is_sensitive, photos.files.size],
    [400, true, 0]
  );
  const { token } = device.getState("session");
  const { uri, headers } = device.runtime.api.media.getPhotoSource({
    token,
    photoPath,
    size: "small",
  });
  assert.ok(!uri.includes(token));
  assert.equal(
    (await fetch(uri, { headers })).headers.get("Content-Type"),
    "image/jpeg"
  );
});
