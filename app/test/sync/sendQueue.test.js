import assert from "node:assert/strict";
import { test } from "node:test";

import {
  createFailingRequest,
  flushPromises,
  startMemoryDevice,
} from "./support/startMemoryDevice.js";

const ROOM_ID = "conversation-1";
const getBodies = (messages) => messages.map(({ body }) => body);
const getStatuses = (device) => device.getQueue().map(({ status }) => status);

async function sendTexts(device, texts, fields) {
  for (const text of texts) await device.sendText(ROOM_ID, text, fields);
  await flushPromises();
}

async function retryFirstEntry(device) {
  device.runtime.sendQueue.retryMessage(device.getQueue()[0].client_id);
  await flushPromises();
}

test("keeps offline messages waiting across a restart, then sends them in order", async (t) => {
  const { server, device } = await startMemoryDevice(t);
  device.controls.setOnline(false);
  await sendTexts(device, [" one ", "two", "three"]);
  await device.restartApp();
  assert.deepEqual(getStatuses(device), ["waiting", "waiting", "waiting"]);

  device.controls.setOnline(true);
  await flushPromises();
  assert.deepEqual(getBodies(server.sends), ["one", "two", "three"]);
  assert.doesNotMatch(await device.readStorage(), /three/);
});

test("emits one message at a time and fails it after 15 s without acknowledgement", async (t) => {
  const { server, device, advanceTime } = await startMemoryDevice(t);
  server.isSilent = true;
  await sendTexts(device, ["one", "two"]);
  await advanceTime(14_999);
  assert.deepEqual(getStatuses(device), ["sending", "waiting"]);

  server.isSilent = false;
  await advanceTime(1);
  assert.deepEqual(getStatuses(device), ["failed"]);
  await retryFirstEntry(device);
  assert.deepEqual(getBodies(server.messages), ["one", "two"]);
  assert.deepEqual(device.getQueue(), []);
});

test("returns a message to waiting on a server-side disconnect and reconnects", async (t) => {
  const { server, device, advanceTime } = await startMemoryDevice(t);
  server.isSilent = true;
  await sendTexts(device, ["one"]);
  server.disconnectSockets();
  await flushPromises();
  assert.deepEqual(getStatuses(device), ["waiting"]);
  assert.equal(device.getState("connection").status, "reconnecting");

  server.isSilent = false;
  await advanceTime(1000);
  assert.equal(server.sends.length, 2);
  assert.equal(server.messages.length, 1);
  assert.deepEqual(device.getQueue(), []);
});

test("pauses for retry_after_ms and signals once until the queue drains", async (t) => {
  const { server, device, advanceTime } = await startMemoryDevice(t);
  const listener = t.mock.fn();
  device.runtime.sendQueue.onRateLimit(listener);
  server.findSendError = () =>
    server.sends.length % 2 === 1
      ? { code: "rate_limited", retry_after_ms: 5000 }
      : null;
  await sendTexts(device, ["one", "two"]);
  await advanceTime(4999);
  assert.equal(server.sends.length, 1);

  await advanceTime(1);
  await advanceTime(5000);
  assert.deepEqual(getBodies(server.messages), ["one", "two"]);
  assert.equal(listener.mock.callCount(), 1);
  await sendTexts(device, ["three"]);
  assert.equal(listener.mock.callCount(), 2);
});

test("keeps a rejected message until it is discarded and sends the rest", async (t) => {
  const { server, device } = await startMemoryDevice(t);
  server.findSendError = ({ body }) =>
    body === "one" ? { code: "blocked" } : null;
  await sendTexts(device, ["one", "two"]);
  await device.restartApp();
  await flushPromises();
  const [{ client_id, body, status, error }] = device.getQueue();
  assert.deepEqual([body, status, error.code], ["one", "rejected", "blocked"]);
  assert.deepEqual(getBodies(server.sends), ["one", "two"]);

  device.runtime.sendQueue.discardMessage(client_id);
  await device.restartApp();
  assert.deepEqual(device.getQueue(), []);
});

test("repeats a send twice after service_unavailable before failing it", async (t) => {
  const { server, device, advanceTime } = await startMemoryDevice(t);
  server.findSendError = ({ body }) =>
    body === "one" ? { code: "service_unavailable" } : null;
  await sendTexts(device, ["one", "two"]);
  await advanceTime(1000);
  await advanceTime(2000);
  assert.deepEqual(getBodies(server.sends), ["one", "one", "one", "two"]);
  assert.deepEqual(getStatuses(device), ["failed"]);
});

test("retries a reply without its quote when the original is gone", async (t) => {
  const { server, device } = await startMemoryDevice(t);
  server.findSendError = ({ reply_to_message_id }) =>
    reply_to_message_id && {
      code: "invalid_request",
      field: "reply_to_message_id",
    };
  await sendTexts(device, ["reply"], { reply_to_message_id: "message-1" });
  assert.deepEqual(getStatuses(device), ["rejected"]);
  await retryFirstEntry(device);
  assert.deepEqual(getBodies(server.messages), ["reply"]);
});

test("uploads a photo once across retries, and again only after it expired", async (t) => {
  const { server, device, pickPhoto } = await startMemoryDevice(t);
  let uploadCount = 0;
  device.runtime.api.media.uploadPhoto = async (part, { onProgress }) => {
    onProgress(0.5);
    assert.equal(device.getQueue()[0].upload_progress, 0.5);
    uploadCount += 1;
    return { photo_path: `upload-${uploadCount}` };
  };
  server.findSendError = () => ({ code: "suspended" });
  await sendTexts(device, [""], { photo: await pickPhoto() });
  await retryFirstEntry(device);
  assert.equal(uploadCount, 1);
  assert.equal(device.services.photos.files.size, 1);

  server.findSendError = ({ photo_path }) =>
    photo_path === "upload-1"
      ? { code: "invalid_request", field: "photo_path" }
      : null;
  await retryFirstEntry(device);
  assert.equal(server.messages[0].photo_path, "upload-2");
  assert.equal(device.services.photos.files.size, 0);
});

test("fails only the photo message when its upload is rate limited", async (t) => {
  const { server, device, pickPhoto } = await startMemoryDevice(t);
  device.runtime.api.media.uploadPhoto = createFailingRequest("rate_limited");
  await device.sendText(ROOM_ID, "photo", { photo: await pickPhoto() });
  await sendTexts(device, ["text"]);
  assert.deepEqual(getStatuses(device), ["failed"]);
  assert.deepEqual(getBodies(server.messages), ["text"]);
});

test("keeps a photo message waiting when its upload fails just before the disconnect", async (t) => {
  const { server, device, pickPhoto, advanceTime } = await startMemoryDevice(t);
  const { media } = device.runtime.api;
  media.uploadPhoto = createFailingRequest("unreachable");
  await device.sendText(ROOM_ID, "photo", { photo: await pickPhoto() });
  await sendTexts(device, ["text"]);
  device.controls.setOnline(false);
  await advanceTime(1000);
  assert.deepEqual(getStatuses(device), ["waiting", "waiting"]);

  media.uploadPhoto = async () => ({ photo_path: "upload-1" });
  device.controls.setOnline(true);
  await flushPromises();
  assert.deepEqual(getBodies(server.messages), ["photo", "text"]);
});

test("does not send a message that is discarded during its upload", async (t) => {
  const { server, device, pickPhoto } = await startMemoryDevice(t);
  device.runtime.api.media.uploadPhoto = async () => {
    device.runtime.sendQueue.discardMessage(device.getQueue()[0].client_id);
    return { photo_path: "upload-1" };
  };
  await sendTexts(device, ["photo"], { photo: await pickPhoto() });
  assert.deepEqual(server.sends, []);
  assert.equal(device.services.photos.files.size, 0);
});

test("applies reaction, hide and removal events to a delivered message", async (t) => {
  const { server, device } = await startMemoryDevice(t);
  await device.openConversation(ROOM_ID);
  await sendTexts(device, ["one"]);
  const [message] = server.messages;
  server.setReactionCounts(message, { hug: 2 });
  assert.deepEqual(device.getMessages(ROOM_ID)[0].reaction_counts, { hug: 2 });
  server.hideMessage(message);
  assert.equal(device.getMessages(ROOM_ID)[0].status, "hidden");
  server.removeMessage(message);
  assert.deepEqual(device.getBodies(ROOM_ID), [null]);
});
