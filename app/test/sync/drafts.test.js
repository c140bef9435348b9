import assert from "node:assert/strict";
import { test } from "node:test";

import {
  flushPromises,
  startMemoryDevice,
} from "./support/startMemoryDevice.js";

const ROOM_ID = "conversation-1";

test("restores a draft after a restart and discards a whitespace-only one", async (t) => {
  const { device, pickPhoto } = await startMemoryDevice(t);
  const fields = {
    text: "Hard night ",
    photo: await pickPhoto(),
    reply_to_message_id: "message-1",
    is_sensitive: true,
  };
  device.runtime.drafts.updateDraft(ROOM_ID, fields);
  device.runtime.drafts.updateDraft("conversation-2", { text: "a" });
  device.runtime.drafts.updateDraft("conversation-2", { text: " \n" });
  await device.restartApp();
  assert.deepEqual(device.getState("drafts"), {
    [ROOM_ID]: { ...fields, updated_at: new Date().toISOString() },
  });
});

test("sends a draft once on a double tap", async (t) => {
  const { server, device } = await startMemoryDevice(t);
  const { updateDraft, sendDraft } = device.runtime.drafts;
  updateDraft(ROOM_ID, { text: "Hard night" });
  await Promise.all([sendDraft(ROOM_ID), sendDraft(ROOM_ID)]);
  await flushPromises();
  assert.equal(server.sends.length, 1);
  assert.doesNotMatch(await device.readStorage(), /Hard night/);
});

test("keeps the 21st message and an overlong one in the draft", async (t) => {
  const { device } = await startMemoryDevice(t);
  const { updateDraft, sendDraft } = device.runtime.drafts;
  updateDraft(ROOM_ID, { text: "🙂".repeat(2001) });
  await assert.rejects(sendDraft(ROOM_ID), { code: "message_too_long" });

  device.controls.setOnline(false);
  for (let index = 0; index < 20; index += 1)
    await device.sendText(ROOM_ID, "🙂".repeat(2000));
  updateDraft(ROOM_ID, { text: "21st" });
  await assert.rejects(sendDraft(ROOM_ID), { code: "queue_full" });
  assert.equal(device.getState("drafts")[ROOM_ID].text, "21st");
});

test("keeps the draft and its photo, and sends nothing, when storage fails", async (t) => {
  const { server, device, pickPhoto } = await startMemoryDevice(t);
  const photo = await pickPhoto();
  await device.runtime.drafts.updateDraft(ROOM_ID, {
    text: "Hard night",
    photo,
  });
  device.services.storage.setItem = () =>
    Promise.reject(new Error("disk is full"));
  await assert.rejects(device.runtime.drafts.sendDraft(ROOM_ID), {
    code: "storage_failed",
  });
  await flushPromises();
  assert.equal(device.getState("drafts")[ROOM_ID].text, "Hard night");
  assert.match(await device.readStorage(), /Hard night/);
  assert.ok(device.services.photos.files.has(photo.uri));
  assert.deepEqual([...device.getQueue(), ...server.sends], []);
});

test("deletes the file of a replaced draft photo and keeps a queued one", async (t) => {
  const { device, pickPhoto } = await startMemoryDevice(t);
  const { updateDraft, sendDraft } = device.runtime.drafts;
  device.controls.setOnline(false);
  updateDraft(ROOM_ID, { photo: await pickPhoto() });
  const photo = await pickPhoto();
  updateDraft(ROOM_ID, { photo });
  await sendDraft(ROOM_ID);
  await flushPromises();
  assert.deepEqual([...device.services.photos.files.keys()], [photo.uri]);
});

test("restores a sent draft only in the queue after a crash between the two writes", async (t) => {
  const { device } = await startMemoryDevice(t);
  device.controls.setOnline(false);
  await device.runtime.drafts.updateDraft(ROOM_ID, { text: "Hard night " });
  device.services.storage.removeItem = async () => {};
  await device.runtime.drafts.sendDraft(ROOM_ID);
  await device.restartApp();
  assert.equal(device.getQueue()[0].body, "Hard night");
  assert.deepEqual(device.getState("drafts"), {});
});

test("deletes a photo whose picker returns after the session has ended", async (t) => {
  const { device, pickPhoto } = await startMemoryDevice(t);
  await device.runtime.session.expireSession();
  const photo = await pickPhoto();
  await device.runtime.drafts.updateDraft(ROOM_ID, { photo });
  assert.equal(device.services.photos.files.size, 0);
});
