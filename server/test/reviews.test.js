import assert from "node:assert/strict";
import { describe, it } from "node:test";

import { DAY_MS } from "@porchside/common";

import {
  assertError,
  assertFields,
  countOutcomes,
  createMembers,
  createModerator,
  createTestMember,
  fillConversation,
  findQueueItem,
  getActions,
  getField,
  getMessage,
  hideMessage,
  postMessage,
  postPhoto,
  reportMessage,
  reviewMessage,
  runConcurrently,
  startSuiteServer,
  undoAction,
} from "./support/index.js";

describe("moderator decisions", async () => {
  const server = await startSuiteServer();
  const moderator = await createModerator(server);

  it("restores a dismissed message, which only three new reporters can hide again", async () => {
    const [author, ...newReporters] = await createMembers(server, 4);
    const socket = await newReporters[0].connectSocket();
    const message = await postMessage(author);
    const earlierReporters = await hideMessage(server, message);
    assert.equal(
      (await reviewMessage(moderator, message, "dismiss")).status,
      204
    );

    assert.deepEqual(await socket.waitForEvent("message:restored"), {
      ...message,
      revision: message.revision + 2,
    });
    assert.equal(await findQueueItem(moderator, message), undefined);
    assert.deepEqual(await getField(author, "/me/notices", "notices"), []);
    assertFields((await getActions(moderator, author))[0], {
      kind: "dismiss",
      can_undo: false,
    });
    for (const reporter of earlierReporters)
      assertError(await reportMessage(reporter, message), "already_reported");
    for (const reporter of newReporters) {
      assert.equal((await getMessage(author, message)).status, "visible");
      await reportMessage(reporter, message);
    }
    assert.equal((await getMessage(author, message)).status, "hidden");
  });

  for (const [action, fields, expectedStatus] of [
    ["remove", {}, "removed"],
    ["suspend-author", {}, "removed"],
    ["suspend-author", { remove_message: false }, "visible"],
  ]) {
    it(`closes the reports and leaves a hidden message ${expectedStatus} after ${action}`, async () => {
      const author = await createTestMember(server);
      const message = await postMessage(author);
      await hideMessage(server, message);
      await reviewMessage(moderator, message, action, fields);
      assert.equal((await getMessage(author, message)).status, expectedStatus);
      assert.equal(await findQueueItem(moderator, message), undefined);
      assertError(
        await reviewMessage(moderator, message, action, fields),
        "already_reviewed"
      );
    });
  }

  it("removes a dismissed room message only with expects_open_report false", async () => {
    const [author, reporter] = await createMembers(server, 2);
    const message = await postMessage(author);
    await reportMessage(reporter, message);
    await reviewMessage(moderator, message, "dismiss");
    assertError(
      await reviewMessage(moderator, message, "remove"),
      "already_reviewed"
    );
    assert.equal(
      (
        await reviewMessage(moderator, message, "remove", {
          expects_open_report: false,
        })
      ).status,
      204
    );
  });

  it("sends a removal notice with the reason, and keeps it until it is read", async () => {
    const [author, otherMember] = await createMembers(server, 2);
    const socket = await author.connectSocket();
    const message = await postMessage(author);
    assertError(
      await reviewMessage(moderator, message, "remove", { reason: undefined }),
      "invalid_request",
      { field: "reason" }
    );
    await reviewMessage(moderator, message, "remove", { reason: "harassment" });

    const notice = await socket.waitForEvent("notice:new");
    assert.deepEqual(notice, {
      id: notice.id,
      kind: "removal",
      reason: "harassment",
      body: null,
      suspended_until: null,
      room_title: "Main",
      message_created_at: message.created_at,
      created_at: server.clock.now().toISOString(),
      support_email: server.env.SUPPORT_EMAIL,
    });
    await otherMember.requestOrThrow("DELETE", `/me/notices/${notice.id}`);
    assert.deepEqual(await getField(author, "/me/notices", "notices"), [
      notice,
    ]);
    await runConcurrently(2, () =>
      author.requestOrThrow("DELETE", `/me/notices/${notice.id}`)
    );
    assert.deepEqual(await getField(author, "/me/notices", "notices"), []);
  });

  it("logs a removal and undoes it once", async () => {
    const author = await createTestMember(server);
    const message = await postPhoto(
      author,
      author.rooms.main,
      "Removed by mistake"
    );
    await reviewMessage(moderator, message, "remove");
    assertError(
      await author.request("DELETE", `/messages/${message.id}`),
      "forbidden"
    );
    const [removal] = await getActions(moderator, author);
    assertFields(removal, {
      kind: "remove",
      reason: "spam",
      can_undo: true,
      undone_at: null,
    });
    assert.equal(removal.moderator.id, moderator.id);
    assert.equal(removal.message.body, "Removed by mistake");

    const responses = await runConcurrently(2, () =>
      undoAction(moderator, removal)
    );
    assert.deepEqual(countOutcomes(responses), { ok: 1, already_reviewed: 1 });
    assert.deepEqual(await getMessage(author, message), {
      ...message,
      revision: message.revision + 2,
    });
    const [restoration, undoneRemoval] = await getActions(moderator, author);
    assertFields(restoration, { kind: "restore", can_undo: false });
    assertFields(undoneRemoval, {
      can_undo: false,
      undone_at: server.clock.now().toISOString(),
    });
    assert.equal(
      (await getField(author, "/me/notices", "notices")).at(-1).kind,
      "restoration"
    );
  });

  it("never republishes a message that its author deleted", async () => {
    const [author, reporter] = await createMembers(server, 2);
    const message = await postMessage(author);
    await reportMessage(reporter, message);
    await author.requestOrThrow("DELETE", `/messages/${message.id}`);
    await reviewMessage(moderator, message, "remove");
    const [removal] = await getActions(moderator, author);
    assertError(await undoAction(moderator, removal), "already_reviewed");
    assertFields(await getMessage(reporter, message), {
      status: "deleted",
      body: null,
    });
  });

  it("sends support without a penalty and leaves the report open", async () => {
    const [author, reporter] = await createMembers(server, 2);
    const message = await postMessage(author);
    const body = "We’re thinking of you. Call or text 988 any time.";
    await reportMessage(reporter, message, { reason: "self_harm_risk" });
    for (const invalidBody of [" ", "a".repeat(1001)]) {
      assertError(
        await reviewMessage(moderator, message, "support", {
          body: invalidBody,
        }),
        "invalid_request",
        { field: "body" }
      );
    }
    await reviewMessage(moderator, message, "support", { body });

    assertFields((await getField(author, "/me/notices", "notices"))[0], {
      kind: "support",
      reason: null,
      body,
    });
    const item = await findQueueItem(moderator, message);
    assertFields(item, { message, is_support_sent: true });
    assertFields(item.author, {
      is_suspended: false,
      removal_count: 0,
      suspension_count: 0,
    });
    assertFields((await getActions(moderator, author))[0], {
      kind: "support",
      can_undo: false,
    });
  });

  it("removes the author's room messages of the last 24 hours with a suspension", async () => {
    const [author, peer] = await createMembers(server, 2);
    const oldMessage = await postMessage(author);
    server.clock.advance(DAY_MS + 1);
    const directMessage = await author.sendMessageOrThrow(
      await author.openThread(peer),
      "Hello"
    );
    const peerMessage = await postMessage(peer);
    const recentMessages = await Promise.all(
      Object.values(author.rooms).map((id) =>
        author.sendMessageOrThrow(id, "Spam")
      )
    );
    await hideMessage(server, recentMessages[1]);
    await reviewMessage(moderator, recentMessages[0], "suspend-author", {
      remove_recent_messages: true,
    });

    for (const message of recentMessages)
      assert.equal((await getMessage(peer, message)).status, "removed");
    for (const message of [oldMessage, directMessage, peerMessage])
      assert.deepEqual(await getMessage(peer, message), message);
    assert.equal(await findQueueItem(moderator, recentMessages[1]), undefined);
  });

  it("pages the audit log by 50, newest first", async () => {
    const author = await createTestMember(server);
    const [message] = await fillConversation(server, author.rooms.adhd, {
      senders: [author],
      count: 55,
    });
    await reviewMessage(moderator, message, "suspend-author", {
      remove_recent_messages: true,
    });
    const firstPage = await moderator.requestOrThrow(
      "GET",
      "/moderation/actions"
    );
    const secondPage = await moderator.requestOrThrow(
      "GET",
      `/moderation/actions?before=${firstPage.actions.at(-1).id}`
    );
    assert.deepEqual(
      [firstPage.actions.length, firstPage.has_more, secondPage.has_more],
      [50, true, false]
    );
    const actions = [...firstPage.actions, ...secondPage.actions].filter(
      ({ member }) => member.id === author.id
    );
    assert.deepEqual(
      actions.map(({ kind }) => kind),
      ["suspend", ...Array(55).fill("remove")]
    );
  });
});
