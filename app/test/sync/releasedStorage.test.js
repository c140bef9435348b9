import assert from "node:assert/strict";
import { readFile } from "node:fs/promises";
import { test } from "node:test";

import { queryKeys } from "../../src/services/api/queryKeys.js";
import { createDevice } from "./support/startDevice.js";

// AsyncStorage as release 1.0.0 wrote it. Never regenerate this file.
const SNAPSHOT_URL = new URL("data/storage-1.0.0.json", import.meta.url);

test("opens the device storage of release 1.0.0 offline", async (testContext) => {
  const device = createDevice();
  const { storage, tokenStore } = device.services;
  const snapshot = JSON.parse(await readFile(SNAPSHOT_URL));
  for (const [key, value] of Object.entries(snapshot))
    await storage.setItem(key, value);
  await tokenStore.setToken("token");
  device.controls.setOnline(false);

  await device.start();
  testContext.after(device.stop);

  const [thread] = device.getQueryData(queryKeys.threads);
  const draft = device.getState("drafts")[thread.id];
  const { theme, isAppLockEnabled } = device.getState("preferences");
  assert.equal(device.getState("session").user.display_name, "quiet_river");
  assert.equal(device.getQueryData(queryKeys.rooms).length, 7);
  assert.deepEqual(device.getBodies(thread.id), ["Cached text"]);
  assert.deepEqual(
    device.getQueue().map(({ body, status }) => [body, status]),
    [["Queued text", "waiting"]]
  );
  assert.deepEqual([draft.text, draft.is_sensitive], ["Draft text", true]);
  assert.deepEqual([theme, isAppLockEnabled], ["dark", true]);
});
