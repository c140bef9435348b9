import assert from "node:assert/strict";
import { describe, it } from "node:test";

import {
  assertError,
  assertFields,
  assertOmits,
  blockMember,
  createMembers,
  createModerator,
  createTestMember,
  deleteAccount,
  dumpTables,
  findQueueItem,
  flushEvents,
  getActions,
  getField,
  getIds,
  getMessage,
  hideMessage,
  postMessage,
  postPhoto,
  reportMessage,
  reviewMessage,
  runMaintenanceAfterDays,
  startSuiteServer,
  waitForJobs,
} from "./support/index.js";

describe("reports", async () => {
  const server = await startSuiteServer();
  const moderator = await createModerator(server);

  it("queues a single report once and shows it only to its reporter", async () => {
    const [author, reporter] = await createMembers(server, 2);
    const socket = await moderator.connectSocket();
    const message = await postMessage(author);
    assert.equal(
      (await reportMessage(reporter, message, { note: " Sells pills " }))
        .status,
      201
    );
    assertError(await reportMessage(reporter, message), "already_reported");
    assertError(await reportMessage(author, message), "forbidden");

    assert.deepEqual(await socket.waitForEvent("moderation:changed"), {});
    const item = await findQueueItem(moderator, message);
    assertFields(item, {
      message,
      report_count: 1,
      room_title: "Main",
      has_self_harm_risk: false,
    });
    assertFields(item.reports[0], { reason: "spam", note: "Sells pills" });
    assertOmits(item, [reporter.id]);
    assert.equal(
      (await getMessage(reporter, message)).viewer_has_reported,
      true
    );
    assert.deepEqual(await getMessage(author, message), message);
  });

  it("accepts a note of 300 code points and only the five reasons", async () => {
    const [author, reporter] = await createMembers(server, 2);
    const message = await postMessage(author);
    assertError(
      await reportMessage(reporter, message, { reason: "rude" }),
      "invalid_request",
      { field: "reason" }
    );
    assertError(
      await reportMessage(reporter, message, { note: "😀".repeat(301) }),
      "invalid_request",
      { field: "note" }
    );
    assert.equal(
      (await reportMessage(reporter, message, { note: "😀".repeat(300) }))
        .status,
      201
    );
  });

  it("hides a message at the third report and names no reporter to its author", async () => {
    const [author, ...reporters] = await createMembers(server, 4);
    const socket = await author.connectSocket();
    const message = await postMessage(author);
    for (const reporter of reporters) {
      assert.equal((await getMessage(reporter, message)).status, "visible");
      await reportMessage(reporter, message);
    }
    assertFields(await socket.waitForEvent("message:hidden"), {
      message_id: message.id,
      is_support_offered: false,
    });
    assertError(
      await reporters[0].request("GET", `/messages/${message.id}`),
      "not_found"
    );
    const item = await findQueueItem(moderator, message);
    assert.equal(item.report_count, 3);
    assertFields(item.message, { status: "hidden", body: "Hello" });
    assertOmits(
      [
        socket.events,
        await getMessage(author, message),
        await author.requestOrThrow("GET", "/me/export"),
      ],
      getIds(reporters)
    );
  });

  it("tells only the author when a report on a hidden message cites self-harm risk", async () => {
    const [author, reporter] = await createMembers(server, 2);
    const authorSocket = await author.connectSocket();
    const otherSocket = await reporter.connectSocket();
    const message = await postMessage(author);
    await hideMessage(server, message);
    await reportMessage(reporter, message, { reason: "self_harm_risk" });

    await authorSocket.waitForEvent(
      "message:hidden",
      (payload) => payload.is_support_offered
    );
    assertFields(await getMessage(author, message), {
      status: "hidden",
      is_support_offered: true,
    });
    await flushEvents(otherSocket);
    assert.deepEqual(otherSocket.getEvents("message:hidden"), [
      {
        conversation_id: message.conversation_id,
        message_id: message.id,
        revision: message.revision + 1,
      },
    ]);
  });

  it("mails the other moderators about self-harm risk only, without content", async () => {
    const author = await createModerator(server);
    const reporter = await createTestMember(server);
    await waitForJobs(server);
    const mailCount = server.mails.length;
    await reportMessage(reporter, await postMessage(author));
    await waitForJobs(server);
    assert.equal(server.mails.length, mailCount);

    const message = await author.sendMessageOrThrow(
      author.rooms.depression,
      "Worrying text"
    );
    await reportMessage(reporter, message, {
      reason: "self_harm_risk",
      note: "Private note",
    });
    await waitForJobs(server);
    const mails = server.mails.slice(mailCount);
    assert.deepEqual(
      mails.map(({ to }) => to),
      [[moderator.email]]
    );
    assertOmits(
      [mails[0].subject, mails[0].text],
      [
        "Worrying",
        "Private note",
        "Depression",
        author.displayName,
        reporter.displayName,
      ]
    );
  });

  it("accepts a report across a block in either direction", async () => {
    const [author, blocker, blocked] = await createMembers(server, 3);
    const message = await postMessage(author);
    await blockMember(blocker, author);
    await blockMember(author, blocked);
    await blockMember(author, moderator);
    await reportMessage(blocker, message);
    await reportMessage(blocked, message);
    assertFields(await findQueueItem(moderator, message), {
      message,
      report_count: 2,
    });
  });

  it("reports the latest message of a sender who blocked the recipient first", async () => {
    const [sender, recipient, silentPeer] = await createMembers(server, 3);
    const threadId = await sender.openThread(recipient);
    await sender.sendMessageOrThrow(threadId, "Earlier");
    const message = await sender.sendMessageOrThrow(threadId, "Latest");
    await recipient.sendMessageOrThrow(threadId, "Stop");
    await recipient.sendMessageOrThrow(
      await recipient.openThread(silentPeer),
      "Hello"
    );
    await blockMember(sender, recipient);

    assert.deepEqual(
      await getField(recipient, "/reportable-conversations", "conversations"),
      [{ id: threadId, display_name: sender.displayName }]
    );
    const reportThread = () =>
      recipient.request("POST", `/conversations/${threadId}/reports`, {
        reason: "harassment",
      });
    assert.equal((await reportThread()).status, 201);
    assertError(await reportThread(), "already_reported");
    assertFields(await findQueueItem(moderator, message), {
      message,
      report_count: 1,
      room_title: null,
    });
  });

  it("reports and reviews a conversation whose sender deleted their message and then blocked", async () => {
    const [sender, recipient] = await createMembers(server, 2);
    const threadId = await sender.openThread(recipient);
    const message = await sender.sendMessageOrThrow(threadId, "Erased insult");
    await sender.requestOrThrow("DELETE", `/messages/${message.id}`);
    await blockMember(sender, recipient);
    const getReportableIds = async () =>
      getIds(
        await getField(recipient, "/reportable-conversations", "conversations")
      );

    assert.deepEqual(await getReportableIds(), [threadId]);
    await recipient.requestOrThrow(
      "POST",
      `/conversations/${threadId}/reports`,
      { reason: "harassment", note: "He insulted me" }
    );
    await runMaintenanceAfterDays(server, 0);
    const item = await findQueueItem(moderator, message);
    assertFields(item.message, {
      status: "deleted",
      body: null,
      sender: message.sender,
    });
    assertFields(item.reports[0], { note: "He insulted me" });
    assert.deepEqual(
      await getField(
        moderator,
        `/moderation/messages/${message.id}/context`,
        "messages"
      ),
      [item.message]
    );

    assert.equal(
      (await reviewMessage(moderator, message, "suspend-author")).status,
      204
    );
    assert.equal((await getField(sender, "/me", "user")).status, "suspended");
    assert.equal(await findQueueItem(moderator, message), undefined);
    assertOmits(
      [
        await getActions(moderator, sender),
        await getField(sender, "/me/notices", "notices"),
      ],
      ["Erased insult"]
    );

    await deleteAccount(sender);
    assert.deepEqual(await getReportableIds(), []);
  });

  it("reports a conversation's visible message before a later deleted one", async () => {
    const [sender, recipient] = await createMembers(server, 2);
    const threadId = await sender.openThread(recipient);
    const visibleMessage = await sender.sendMessageOrThrow(threadId, "First");
    const deletedMessage = await sender.sendMessageOrThrow(threadId, "Second");
    await sender.requestOrThrow("DELETE", `/messages/${deletedMessage.id}`);
    for (const expectedMessage of [visibleMessage, deletedMessage]) {
      await recipient.requestOrThrow(
        "POST",
        `/conversations/${threadId}/reports`,
        { reason: "harassment" }
      );
      assertFields(await findQueueItem(moderator, expectedMessage), {
        report_count: 1,
      });
    }
  });

  it("keeps a reported message that its author deletes readable to moderators", async () => {
    const [author, reporter, lateReporter] = await createMembers(server, 3);
    const message = await postPhoto(author, author.rooms.main, "Evidence");
    const photoUrl = `/moderation/messages/${message.id}/media/${message.photo_path}`;
    await reportMessage(reporter, message);
    await author.requestOrThrow("DELETE", `/messages/${message.id}`);
    await runMaintenanceAfterDays(server, 2);

    assertError(await reportMessage(lateReporter, message), "not_found");
    const item = await findQueueItem(moderator, message);
    assert.equal(item.report_count, 1);
    assertFields(item.message, { status: "deleted", body: "Evidence" });
    assert.equal((await moderator.request("GET", photoUrl)).status, 200);

    await reviewMessage(moderator, message, "dismiss");
    assertError(await moderator.request("GET", photoUrl), "not_found");
    assertFields(await getMessage(reporter, message), {
      status: "deleted",
      body: null,
    });
    await runMaintenanceAfterDays(server, 0);
    assertOmits(await dumpTables(server), ["Evidence", message.photo_path]);
  });
});
