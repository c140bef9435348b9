import assert from "node:assert/strict";
import { test } from "node:test";

import { MINUTE_MS } from "@porchside/common";

import {
  flushPromises,
  startMemoryDevice,
} from "./support/startMemoryDevice.js";

const ROOM_ID = "conversation-1";

test("ends a suspension at suspended_until while offline", async (t) => {
  const { device, advanceTime } = await startMemoryDevice(t);
  device.controls.setOnline(false);
  await device.runtime.session.setUser({
    ...device.getState("session").user,
    status: "suspended",
    suspended_until: new Date(Date.now() + 2 * MINUTE_MS).toISOString(),
  });
  await device.restartApp();
  await advanceTime(MINUTE_MS);
  assert.equal(device.getState("session").user.status, "suspended");
  await advanceTime(MINUTE_MS);
  assert.equal(device.getState("session").user.status, "active");
});

test("catches up the open conversation each minute and on foreground, not in the background", async (t) => {
  const { device, advanceTime } = await startMemoryDevice(t);
  const { mock } = t.mock.method(
    device.runtime.api.messages,
    "getPage",
    async () => ({
      messages: [],
      has_more: false,
      revision: 0,
    })
  );
  t.mock.method(
    device.runtime.api.account,
    "getUser",
    async () => device.getState("session").user
  );
  t.mock.method(
    device.runtime.api.notifications,
    "registerPushToken",
    async () => {}
  );
  await device.runtime.synchronizeState();
  await device.openConversation(ROOM_ID);
  await advanceTime(MINUTE_MS);
  assert.equal(mock.callCount(), 2);

  device.controls.setAppState("background");
  await advanceTime(MINUTE_MS);
  assert.equal(mock.callCount(), 2);
  device.controls.setAppState("active");
  await flushPromises();
  assert.equal(mock.callCount(), 3);
});

test("sends at most one read cursor a second", async (t) => {
  const { device, advanceTime } = await startMemoryDevice(t);
  const sentCursors = [];
  device.runtime.api.conversations.setReadCursor = async (id, cursor) =>
    sentCursors.push(cursor);
  for (const sequenceNumber of [1, 2, 4, 3]) {
    device.runtime.conversations.markRead(ROOM_ID, sequenceNumber);
    await advanceTime(100);
  }
  await advanceTime(1000);
  assert.deepEqual(sentCursors, [1, 4]);
});
