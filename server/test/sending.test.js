import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { describe, it } from "node:test";

import {
  assertError,
  assertFields,
  assertOmits,
  countOutcomes,
  createMembers,
  createModerator,
  createTestMember,
  dumpTables,
  getHistory,
  getMessage,
  getOutcome,
  postMessage,
  runConcurrently,
  signIn,
  startSuiteServer,
  suspendMember,
} from "./support/index.js";

describe("message:send", async () => {
  const server = await startSuiteServer();

  it("acknowledges, stores and broadcasts the same message", async () => {
    const [sender, reader] = await createMembers(server, 2);
    const socket = await reader.connectSocket();
    const client_id = randomUUID();
    const message = await sender.sendMessageOrThrow(
      sender.rooms.anxiety,
      "Hello",
      { client_id, sender_id: reader.id, status: "hidden" }
    );
    assert.deepEqual(message, {
      id: message.id,
      conversation_id: sender.rooms.anxiety,
      client_id,
      sequence_number: 1,
      revision: 1,
      created_at: server.clock.now().toISOString(),
      sender: {
        id: sender.id,
        display_name: sender.displayName,
        role: "member",
      },
      status: "visible",
      body: "Hello",
      photo_path: null,
      photo_width: null,
      photo_height: null,
      reply_to_message_id: null,
      is_sensitive: false,
      reaction_counts: {},
      viewer_reactions: [],
      viewer_has_reported: false,
      is_support_offered: false,
    });
    assert.deepEqual(await socket.waitForEvent("message:new"), message);
    assert.deepEqual(await getHistory(reader, reader.rooms.anxiety), [message]);
  });

  it("counts length in code points", async () => {
    const member = await createTestMember(server);
    const body = "😀".repeat(2000);
    assert.equal((await postMessage(member, body)).body, body);
    assertError(
      await member.sendMessage(member.rooms.main, `${body}😀`),
      "invalid_request",
      { field: "body" }
    );
  });

  it("stores text as typed, without outer spaces, NUL and bidirectional overrides", async () => {
    const member = await createTestMember(server);
    for (const [body, expectedBody = body] of [
      [
        "<b>Tom & Jerry</b> '); -- \\u0000 $1 {#label} https://example.test/?a=1&b=2",
      ],
      ["one\n\n  two\t👩‍👩‍👧 שלום e\u0301\u0301"],
      ["  a\0b\u202ec\n", "abc"],
      ["a\ud800b", "a\ufffdb"],
    ]) {
      const message = await postMessage(member, body);
      assert.equal((await getMessage(member, message)).body, expectedBody);
    }
  });

  it("refuses text with no visible character", async () => {
    const member = await createTestMember(server);
    for (const body of [
      "",
      " \n\t",
      "\u200b\u200d",
      "\u3164",
      "\0",
      null,
      undefined,
    ]) {
      assertError(
        await member.sendMessage(member.rooms.main, body),
        "invalid_request"
      );
    }
  });

  it("answers not_found for an unknown conversation", async () => {
    const member = await createTestMember(server);
    assertError(await member.sendMessage(randomUUID(), "Hello"), "not_found");
  });

  it("allows 10 messages in a sliding 60 s across conversations and devices", async () => {
    const [member, peer] = await createMembers(server, 2);
    const otherDevice = await signIn(server, member.email);
    const threadId = await member.openThread(peer);
    const { id } = await member.sendMessageOrThrow(threadId, "First");
    await member.requestOrThrow("DELETE", `/messages/${id}`);
    server.clock.advance(45_000);
    await runConcurrently(9, () => postMessage(member));
    const sendNext = () => otherDevice.sendMessage(member.rooms.ptsd, "Next");

    assertError(await sendNext(), "rate_limited", {
      message: "Slow down a little",
      retry_after_ms: 15_000,
    });
    server.clock.advance(14_999);
    assertError(await sendNext(), "rate_limited", { retry_after_ms: 1 });
    server.clock.advance(1);
    assert.equal(getOutcome(await sendNext()), "ok");
    assertError(await sendNext(), "rate_limited", { retry_after_ms: 45_000 });
  });

  it("stores 20 queued messages in order for a client that obeys retry_after_ms", async () => {
    const member = await createTestMember(server);
    const bodies = Array.from({ length: 20 }, (_, index) => `Queued ${index}`);
    for (const body of bodies) {
      const { error } = await member.sendMessage(member.rooms.adhd, body);
      if (!error) continue;
      server.clock.advance(error.retry_after_ms);
      await member.sendMessageOrThrow(member.rooms.adhd, body);
    }
    const history = await getHistory(member, member.rooms.adhd);
    assert.deepEqual(
      history.map(({ body }) => body),
      bodies
    );
  });

  it("returns the stored message for a repeated client_id at no cost", async () => {
    const member = await createTestMember(server);
    const message = await postMessage(member, "Original");
    const repeatSend = () =>
      postMessage(member, "Changed", {
        client_id: message.client_id.toUpperCase(),
      });
    assert.deepEqual(
      await runConcurrently(12, repeatSend),
      Array(12).fill(message)
    );
    await runConcurrently(8, () => postMessage(member));
    await suspendMember(await createModerator(server), member);
    assert.deepEqual(await repeatSend(), message);
  });

  it("scopes client_id to its sender", async () => {
    const [first, second] = await createMembers(server, 2);
    const { client_id } = await postMessage(first, "First");
    assert.equal(
      (await postMessage(second, "Second", { client_id })).body,
      "Second"
    );
  });

  it("stores a reply as the id of a message in the same conversation", async () => {
    const [author, replier] = await createMembers(server, 2);
    const { id } = await postMessage(author, "Quoted text");
    const reply = await postMessage(replier, "Same here", {
      reply_to_message_id: id,
    });
    assert.equal(reply.reply_to_message_id, id);
    assertOmits(reply, ["Quoted text", author.id]);
    for (const reply_to_message_id of [id, randomUUID()]) {
      assertError(
        await replier.sendMessage(replier.rooms.ptsd, "Hi", {
          reply_to_message_id,
        }),
        "invalid_request",
        { field: "reply_to_message_id" }
      );
    }
  });

  it("lets only the author delete a message, and erases its text at once", async () => {
    const author = await createTestMember(server);
    const moderator = await createModerator(server);
    const message = await postMessage(author, "Regretted text");
    const path = `/messages/${message.id}`;
    assertError(await moderator.request("DELETE", path), "forbidden");
    const responses = await runConcurrently(2, () =>
      author.request("DELETE", path)
    );
    assert.deepEqual(countOutcomes(responses), { ok: 2 });
    assertFields(await getMessage(author, message), {
      status: "deleted",
      revision: message.revision + 1,
    });
    assertOmits(await dumpTables(server), ["Regretted text"]);
  });
});
