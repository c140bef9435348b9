import assert from "node:assert/strict";
import { createHash, randomUUID } from "node:crypto";
import { readdir, readFile } from "node:fs/promises";
import path from "node:path";
import { after, test } from "node:test";

import {
  createScratchDirectory,
  createTestMember,
  fillConversation,
  startTestServer,
} from "@porchside/dev/testing/index.js";

import {
  collectEvidence,
  eraseMessage,
  searchMessages,
} from "../src/controllers/operatorMessages.js";
import { runCommand } from "./support/adminCommands.js";

const server = await startTestServer();
after(server.close);
const moderator = await createTestMember(server, { role: "moderator" });

async function sendDirectPhoto(body) {
  const author = await createTestMember(server);
  const recipient = await createTestMember(server);
  const { photo_path } = (await author.uploadPhoto()).body;
  const message = await author.sendMessageOrThrow(
    await author.openThread(recipient),
    body,
    { photo_path }
  );
  const photo = await recipient.requestOrThrow("GET", `/media/${photo_path}`);
  const photoHash = createHash("sha256").update(photo).digest("hex");
  return { author, recipient, message, photo, photoHash };
}

async function searchBodies(filters) {
  const { messages } = await searchMessages(server.context, {
    withPhoto: false,
    reported: false,
    page: 1,
    ...filters,
  });
  return messages.map(({ body }) => body);
}

test("finds and erases a photo in an unreported direct message", async () => {
  const { author, recipient, message, photoHash } =
    await sendDirectPhoto("Private caption");
  const textMessage = await author.sendMessageOrThrow(
    message.conversation_id,
    "No photo"
  );
  const socket = await recipient.connectSocket();

  const listing = await runCommand(
    server,
    "list-messages",
    `--recipient=${recipient.email}`,
    "--with-photo"
  );
  assert.match(
    listing,
    new RegExp(
      `${message.id}.+${author.displayName}.+${photoHash.slice(0, 12)}`
    )
  );
  assert.doesNotMatch(listing, new RegExp(`Private caption|${textMessage.id}`));
  assert.deepEqual(await searchBodies({ text: "Private caption" }), []);

  await runCommand(server, "erase-message", message.id, "--reason=explicit");
  assert.equal(
    (await socket.waitForEvent("message:removed")).message_id,
    message.id
  );
  const fileNames = await readdir(server.mediaDirectory);
  assert.deepEqual(
    fileNames.filter((name) => name.endsWith(message.photo_path)),
    []
  );
  const { notices } = await author.requestOrThrow("GET", "/me/notices");
  assert.equal(notices[0].reason, "explicit");
  const { actions } = await moderator.requestOrThrow(
    "GET",
    "/moderation/actions"
  );
  assert.equal(actions[0].moderator, null);
  assert.equal(actions[0].message.body, null);
  assert.equal(actions[0].can_undo, false);
  await assert.rejects(
    collectEvidence(server.context, message.id),
    /already erased/
  );
});

test("exports a removed message with its photo and author, without the reporter", async () => {
  const { author, recipient, message, photo, photoHash } =
    await sendDirectPhoto("Reported caption");
  await recipient.requestOrThrow("POST", `/messages/${message.id}/reports`, {
    reason: "explicit",
    note: "Unwanted",
  });
  await moderator.requestOrThrow(
    "POST",
    `/moderation/messages/${message.id}/remove`,
    { reason: "explicit" }
  );
  assert.deepEqual(await searchBodies({ reported: true }), [
    "Reported caption",
  ]);

  const directory = path.join(await createScratchDirectory(), "case");
  await runCommand(server, "export-message", message.id, directory);
  const record = JSON.parse(
    await readFile(path.join(directory, "message.json"))
  );
  assert.equal(record.body, "Reported caption");
  assert.equal(record.author.email, author.email);
  assert.equal(record.photo_sha256, photoHash);
  assert.deepEqual(Object.keys(record.reports[0]), [
    "reason",
    "note",
    "status",
    "created_at",
  ]);
  assert.deepEqual(await readFile(path.join(directory, "photo.jpg")), photo);

  await eraseMessage(server.context, message.id, "explicit");
  const { notices } = await author.requestOrThrow("GET", "/me/notices");
  assert.equal(notices.length, 1);
  await assert.rejects(
    collectEvidence(server.context, message.id),
    /already erased/
  );
});

test("erases a reported message of a deleted account and closes its reports", async () => {
  const { author, recipient, message } = await sendDirectPhoto("Held");
  await recipient.requestOrThrow("POST", `/messages/${message.id}/reports`, {
    reason: "explicit",
  });
  await author.requestOrThrow("POST", "/me/deletion", {
    confirmation: "DELETE",
    erase_messages: true,
  });

  await eraseMessage(server.context, message.id, "explicit");
  const queue = await moderator.requestOrThrow("GET", "/moderation/reports");
  assert.equal(queue.open_count, 0);
  await assert.rejects(
    collectEvidence(server.context, message.id),
    /already erased/
  );
  await assert.rejects(
    eraseMessage(server.context, randomUUID(), "spam"),
    /no message has the id/
  );
});

test("filters and pages the list, and prints no control character", async () => {
  const author = await createTestMember(server);
  await fillConversation(server, author.rooms.adhd, {
    senders: [author],
    count: 51,
    createBody: (index) => `It’s number ${index}\u001b[2J`,
    endTime: new Date("2026-03-10T23:00:00Z"),
  });

  const listing = await runCommand(
    server,
    "list-messages",
    `--author=${author.displayName}`,
    "--room=adhd",
    "--text=IT'S NUMBER",
    "--since=2026-03-10",
    "--until=2026-03-10",
    "--page=2"
  );
  assert.match(listing, /^ID .+\n.+It’s number 0 \[2J\n$/);
  for (const filters of [
    { room: "ptsd" },
    { since: new Date("2026-03-11") },
    { until: new Date("2026-03-09") },
  ]) {
    assert.deepEqual(
      await searchBodies({ author: author.email, ...filters }),
      []
    );
  }
});
