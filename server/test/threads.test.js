import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { describe, it } from "node:test";

import {
  assertError,
  assertFields,
  blockMember,
  createMembers,
  createModerator,
  createTestMember,
  deleteAccount,
  getConversation,
  getField,
  getIds,
  getOutcome,
  runConcurrently,
  signIn,
  startSuiteServer,
} from "./support/index.js";

const BLOCKED_BODY = {
  error: { code: "blocked", message: "You can't message this member" },
};

function getThreads(member) {
  return getField(member, "/conversations", "conversations");
}

function refuseDirectMessages(member) {
  return member.requestOrThrow("PATCH", "/me", {
    allows_direct_messages: false,
  });
}

describe("direct messages", async () => {
  const server = await startSuiteServer();

  it("opens one thread for concurrent requests from both members", async () => {
    const members = await createMembers(server, 2);
    const threadIds = await runConcurrently(8, (index) =>
      members[index % 2].openThread(members[1 - (index % 2)])
    );
    assert.equal(new Set(threadIds).size, 1);
  });

  it("refuses a thread with the caller, an unknown id or an unfinished sign-up", async () => {
    const member = await createTestMember(server);
    const { user } = await signIn(server, "unfinished@example.test");
    const requestThread = (member_id) =>
      member.request("POST", "/conversations", { member_id });
    assertError(await requestThread(member.id), "invalid_request");
    assertError(await requestThread(randomUUID()), "not_found");
    assertError(await requestThread(user.id), "not_found");
  });

  it("lists only threads with a message, latest activity first", async () => {
    const [member, ...peers] = await createMembers(server, 4);
    const threadIds = await Promise.all(peers.map(member.openThread));
    assert.deepEqual(await getThreads(member), []);
    for (const index of [0, 1, 0]) {
      server.clock.advance(1000);
      await peers[index].sendMessageOrThrow(threadIds[index], "Hello");
    }
    const threads = await getThreads(member);
    assert.deepEqual(getIds(threads), threadIds.slice(0, 2));
    assertFields(threads[0], {
      kind: "dm",
      member: {
        id: peers[0].id,
        display_name: peers[0].displayName,
        role: "member",
      },
      unread_count: 2,
    });
    assert.deepEqual(await getThreads(peers[2]), []);
  });

  it("marks a thread as a request until its recipient replies", async () => {
    const [sender, recipient] = await createMembers(server, 2);
    const threadId = await sender.openThread(recipient);
    await sender.sendMessageOrThrow(threadId, "Hello");
    assert.equal((await getConversation(sender, threadId)).is_request, false);
    assert.equal((await getConversation(recipient, threadId)).is_request, true);
    await recipient.sendMessageOrThrow(threadId, "Hi");
    assert.equal(
      (await getConversation(recipient, threadId)).is_request,
      false
    );
  });

  for (const [cause, applyCause] of Object.entries({
    "the sender blocks the recipient": (sender, recipient) =>
      blockMember(sender, recipient),
    "the recipient blocks the sender": (sender, recipient) =>
      blockMember(recipient, sender),
    "the recipient's account is deleted": (sender, recipient) =>
      deleteAccount(recipient),
    "the recipient takes no new direct messages": (sender, recipient) =>
      refuseDirectMessages(recipient),
  })) {
    it(`gives the same refusal when ${cause}`, async () => {
      const [sender, recipient] = await createMembers(server, 2);
      const threadId = await sender.openThread(recipient);
      await applyCause(sender, recipient);
      assert.deepEqual(
        await sender.sendMessage(threadId, "Hello"),
        BLOCKED_BODY
      );
      assertFields(
        await sender.request("POST", "/conversations", {
          member_id: recipient.id,
        }),
        { status: 403, body: BLOCKED_BODY }
      );
    });
  }

  it("keeps started threads open for a member who takes no new direct messages", async () => {
    const [member, earlierPeer, laterPeer] = await createMembers(server, 3);
    await earlierPeer.sendMessageOrThrow(
      await earlierPeer.openThread(member),
      "Hello"
    );
    const socket = await member.connectSocket();
    const account = await refuseDirectMessages(member);
    assert.deepEqual(await socket.waitForEvent("user:changed"), account);
    await member.sendMessageOrThrow(
      await member.openThread(laterPeer),
      "Hello"
    );
    for (const peer of [earlierPeer, laterPeer]) {
      assert.equal(
        getOutcome(
          await peer.sendMessage(await peer.openThread(member), "Again")
        ),
        "ok"
      );
    }
  });

  it("answers an outsider or moderator as if the thread did not exist", async () => {
    const [sender, recipient, outsider] = await createMembers(server, 3);
    const threadId = await sender.openThread(recipient);
    const { id } = await sender.sendMessageOrThrow(threadId, "Private");
    for (const client of [outsider, await createModerator(server)]) {
      assertError(await client.sendMessage(threadId, "Hello"), "not_found");
      for (const [method, path, body] of [
        ["GET", `/conversations/${threadId}`],
        [
          "PUT",
          `/conversations/${threadId}/read-cursor`,
          { sequence_number: 1 },
        ],
        ["POST", `/conversations/${threadId}/reports`, { reason: "spam" }],
        ["POST", `/messages/${id}/reports`, { reason: "spam" }],
        ["DELETE", `/messages/${id}`],
      ]) {
        assertError(await client.request(method, path, body), "not_found");
      }
    }
  });
});
