import assert from "node:assert/strict";
import { after, test } from "node:test";

import {
  createAgreement,
  createTestMember,
  signIn,
  startTestServer,
} from "@porchside/dev/testing/index.js";

import {
  addFilteredTerm,
  removeFilteredTerm,
} from "../src/controllers/filteredTerms.js";
import { runCommand } from "./support/adminCommands.js";

const server = await startTestServer();
after(server.close);
await addFilteredTerm(server.context, "scam");
await addFilteredTerm(server.context, "free money");

test("applies an added or removed term to the next message", async () => {
  const member = await createTestMember(server);
  const sendText = () =>
    member.sendMessage(member.rooms.main, "a miracle cure");

  await runCommand(server, "add-filtered-term", " Miracle  CURE! ");
  assert.equal((await sendText()).error.code, "filtered_content");
  assert.equal(
    await runCommand(server, "list-filtered-terms"),
    "free money\nmiracle cure\nscam\n"
  );

  await runCommand(server, "remove-filtered-term", "MIRACLE cure");
  assert.equal((await sendText()).message.body, "a miracle cure");
});

test("refuses whole words in rooms and threads, and stores nothing", async () => {
  const member = await createTestMember(server);
  const threadId = await member.openThread(await createTestMember(server));
  for (const conversationId of [member.rooms.ptsd, threadId]) {
    for (const body of [
      "scam",
      "What a SCAM!",
      "scám",
      "ｓｃａｍ",
      "sc\u200bam",
      "🙂scam🙂",
      "Free\nmoney",
      "free-money",
    ]) {
      const { error } = await member.sendMessage(conversationId, body);
      assert.deepEqual(
        [error?.code, error?.field],
        ["filtered_content", "body"],
        body
      );
    }
    const page = await member.requestOrThrow(
      "GET",
      `/conversations/${conversationId}/messages`
    );
    assert.deepEqual(page.messages, []);
  }
});

test("accepts a term inside a longer word, and a phrase's separate words", async () => {
  const member = await createTestMember(server);
  for (const body of [
    "I made scampi",
    "carefree money",
    "free of money worries",
  ]) {
    const message = await member.sendMessageOrThrow(member.rooms.main, body);
    assert.equal(message.body, body);
  }
});

test("splits display names at underscores, digits and capitals", async () => {
  const client = await signIn(server, "new@example.test");
  const submitName = (display_name) =>
    client.request("POST", "/me/agreement", createAgreement({ display_name }));
  for (const name of [
    "sCaM",
    "big_scam",
    "scam42",
    "BigScam",
    "bigSCAM",
    "SCAMKing",
    "FreeMoney",
  ]) {
    const { error } = (await submitName(name)).body;
    assert.deepEqual(
      [error?.code, error?.field],
      ["filtered_content", "display_name"],
      name
    );
  }
  assert.equal((await submitName("Scampi_fan")).status, 200);
});

test("refuses terms of distress and terms without words", async () => {
  const { context } = server;
  for (const term of ["Suicide", "self-harm", "kill", "want to die", "988"]) {
    await assert.rejects(addFilteredTerm(context, term), /message of distress/);
  }
  for (const term of ["", "🙂", "a$$"]) {
    await assert.rejects(addFilteredTerm(context, term), /at least 2 letters/);
  }
  await assert.rejects(
    removeFilteredTerm(context, "absent"),
    /not a filtered term/
  );
  assert.equal(
    await addFilteredTerm(context, "Kill yourself"),
    "kill yourself"
  );
});
