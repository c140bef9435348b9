import assert from "node:assert/strict";
import { execFile } from "node:child_process";
import { mkdir, readdir, readFile, utimes, writeFile } from "node:fs/promises";
import path from "node:path";
import { test } from "node:test";
import { promisify } from "node:util";

import { BACKUP_RETENTION_DAYS, DAY_MS } from "@porchside/common";
import {
  createScratchDirectory,
  createTestClient,
  createTestEnvironment,
  createTestMember,
  startServerProcess,
  startTestServer,
} from "@porchside/dev/testing/index.js";

const GUIDE_URL = new URL("../../docs/operations.md", import.meta.url);

/** Runs the first shell block under `heading` in the operations guide. */
async function runDocumentedScript(heading, env) {
  const guide = await readFile(GUIDE_URL, "utf8");
  const [, script] = guide
    .split(`\n## ${heading}\n`)[1]
    .match(/```sh\n(.+?)```/s);
  await promisify(execFile)("sh", ["-c", script], {
    env: { ...process.env, ...env },
  });
}

function setFileAge(filePath, dayCount) {
  const modifiedAt = new Date(Date.now() - dayCount * DAY_MS);
  return utimes(filePath, modifiedAt, modifiedAt);
}

test("a backup restored by the documented steps serves the same history and photos", async (t) => {
  const server = await startTestServer();
  t.after(server.close);
  const author = await createTestMember(server);
  const reader = await createTestMember(server);
  const roomId = author.rooms.anxiety;
  const threadId = await author.openThread(reader);
  const { photo_path } = (await author.uploadPhoto()).body;
  const message = await author.sendMessageOrThrow(roomId, "Sunrise 🌅", {
    photo_path,
  });
  await author.sendMessageOrThrow(threadId, "Just between us");
  await reader.requestOrThrow("PUT", `/messages/${message.id}/reactions/hug`);
  const readContent = (client) =>
    Promise.all(
      [
        `/conversations/${roomId}/messages`,
        `/conversations/${threadId}/messages`,
        `/media/${photo_path}`,
        `/media/${photo_path}?size=small`,
        "/rooms",
        "/resources",
      ].map((url) => client.requestOrThrow("GET", url))
    );
  const expectedContent = await readContent(reader);
  const expectedFileNames = await readdir(server.mediaDirectory);

  // Represents a photo uploaded after the dump has started.
  const lateFilePath = path.join(server.mediaDirectory, "full-late.jpg");
  await writeFile(lateFilePath, "");
  await setFileAge(lateFilePath, -1);
  // The first would pass the retention period before the next daily run.
  const backupDirectory = await createScratchDirectory();
  for (const [name, dayCount] of [
    ["porchside-expiredZ", BACKUP_RETENTION_DAYS - 0.5],
    ["porchside-recentZ", BACKUP_RETENTION_DAYS - 1.5],
  ]) {
    await mkdir(path.join(backupDirectory, name));
    await setFileAge(path.join(backupDirectory, name), dayCount);
  }

  await runDocumentedScript("Backup", {
    ...server.env,
    BACKUP_DIRECTORY: backupDirectory,
  });
  await server.stop();
  const [backupName, ...otherNames] = (await readdir(backupDirectory)).sort();
  assert.deepEqual(otherNames, ["porchside-recentZ"]);

  const environment = await createTestEnvironment();
  let restoredServer = null;
  t.after(async () => {
    await restoredServer?.close();
    await environment.close();
  });
  await runDocumentedScript("Restore", {
    ...environment.env,
    BACKUP: path.join(backupDirectory, backupName),
  });
  restoredServer = await startServerProcess({ environment });

  const restoredReader = createTestClient(restoredServer, reader.token);
  assert.deepEqual(await readContent(restoredReader), expectedContent);
  assert.deepEqual(
    await readdir(environment.mediaDirectory),
    expectedFileNames
  );
  const reply = await restoredReader.sendMessageOrThrow(roomId, "Still here");
  assert.ok(reply.sequence_number > message.sequence_number);
});
