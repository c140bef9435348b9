import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { describe, it } from "node:test";

import {
  assertFields,
  countOutcomes,
  createMembers,
  createModerator,
  createTestMember,
  deleteAccount,
  findQueueItem,
  flushEvents,
  getActions,
  getField,
  getHistory,
  getOutcome,
  postMessage,
  reportMessage,
  reviewMessage,
  runConcurrently,
  runMaintenanceAfterDays,
  startSuiteServer,
} from "./support/index.js";

describe("concurrent requests", async () => {
  const server = await startSuiteServer();
  const moderators = await runConcurrently(2, () => createModerator(server));

  // 15 transactions outnumber the pool's connections.
  for (const [reportCount, reason] of [
    [3, "spam"],
    [15, "self_harm_risk"],
  ]) {
    it(`hides a message once for ${reportCount} ${reason} reports, each sent twice`, async () => {
      const [author, ...reporters] = await createMembers(
        server,
        reportCount + 1
      );
      const socket = await reporters[0].connectSocket();
      const message = await postMessage(author);
      const responses = await Promise.all(
        [...reporters, ...reporters].map((reporter) =>
          reportMessage(reporter, message, { reason })
        )
      );

      assert.deepEqual(countOutcomes(responses), {
        ok: reportCount,
        already_reported: reportCount,
      });
      const item = await findQueueItem(moderators[0], message);
      assert.deepEqual(
        [item.message.status, item.report_count],
        ["hidden", reportCount]
      );
      await socket.waitForEvent("message:hidden");
      await flushEvents(socket);
      assert.equal(socket.getEvents("message:hidden").length, 1);
    });
  }

  for (const actions of [
    ["dismiss", "remove"],
    ["remove", "remove"],
    ["suspend-author", "dismiss"],
    ["suspend-author", "suspend-author"],
  ]) {
    it(`applies one of ${actions.join(" and ")} by two moderators`, async () => {
      const [author, reporter] = await createMembers(server, 2);
      const message = await postMessage(author);
      await reportMessage(reporter, message);
      const responses = await runConcurrently(2, (index) =>
        reviewMessage(moderators[index], message, actions[index], {
          remove_message: false,
        })
      );
      assert.deepEqual(countOutcomes(responses), {
        ok: 1,
        already_reviewed: 1,
      });
      assert.equal((await getActions(moderators[0], author)).length, 1);
    });
  }

  for (const roomCount of [1, 7]) {
    it(`stores 10 of 30 sends from one member to ${roomCount} of the rooms`, async () => {
      const member = await createTestMember(server);
      const conversationIds = Object.values(member.rooms);
      const sockets = await runConcurrently(3, member.connectSocket);
      const results = await runConcurrently(30, (index) =>
        sockets[index % 3].sendMessage(
          conversationIds[index % roomCount],
          "Hello"
        )
      );
      assert.deepEqual(countOutcomes(results), { ok: 10, rate_limited: 20 });
      assert.equal(
        (await getField(member, "/me/export", "messages")).length,
        10
      );
    });
  }

  it("stores and broadcasts once for an unacknowledged send and two resends", async () => {
    const member = await createTestMember(server);
    const [firstSocket, ...otherSockets] = await runConcurrently(
      3,
      member.connectSocket
    );
    const payload = {
      conversation_id: member.rooms.main,
      client_id: randomUUID(),
      body: "Once",
    };
    firstSocket.emit("message:send", payload);
    const [first, second] = await Promise.all(
      otherSockets.map((socket) => socket.emitWithAck("message:send", payload))
    );
    const { message: marker } = await firstSocket.sendMessage(
      member.rooms.main,
      "Marker"
    );
    await firstSocket.waitForEvent("message:new", ({ id }) => id === marker.id);

    assert.deepEqual(second, first);
    for (const messages of [
      firstSocket.getEvents("message:new"),
      await getHistory(member, member.rooms.main),
    ]) {
      assert.deepEqual(
        messages.filter(({ body }) => body === "Once"),
        [first.message]
      );
    }
  });

  it("keeps each sender's order, broadcasts in history order and fails only the refused sends", async () => {
    const members = await createMembers(server, 6);
    const sockets = await Promise.all(
      members.map((member) => member.connectSocket())
    );
    const conversationId = members[0].rooms.autism;
    const resultsBySender = await Promise.all(
      sockets.map((socket) =>
        runConcurrently(7, (index) =>
          socket.sendMessage(conversationId, `Message ${index}`, {
            reply_to_message_id: index === 3 ? randomUUID() : null,
          })
        )
      )
    );
    assert.deepEqual(countOutcomes(resultsBySender.flat()), {
      ok: 36,
      invalid_request: 6,
    });

    const history = (await getHistory(members[0], conversationId)).slice(-36);
    for (const [index, results] of resultsBySender.entries()) {
      assert.deepEqual(
        history.filter(({ sender }) => sender.id === members[index].id),
        results.flatMap(({ message }) => message ?? [])
      );
    }
    await sockets[0].waitForEvent(
      "message:new",
      ({ id }) => id === history.at(-1).id
    );
    assert.deepEqual(
      sockets[0]
        .getEvents("message:new")
        .filter((message) => message.conversation_id === conversationId),
      history
    );
  });

  it("runs mixed operations on the same rows without a deadlock", async () => {
    const members = await createMembers(server, 6);
    const conversationIds = Object.values(members[0].rooms);
    const messages = await runConcurrently(6, (index) =>
      members[index].sendMessageOrThrow(conversationIds[index % 3], "Target")
    );
    const threadIds = await runConcurrently(6, (index) =>
      members[index].openThread(members[5 - index])
    );
    const leavingMembers = await createMembers(server, 6);
    const operations = [
      (member, index) =>
        member.sendMessage(conversationIds[index % 3], "Reply", {
          reply_to_message_id: messages[index].id,
        }),
      (member, index) => member.sendMessage(threadIds[index], "Direct"),
      (member, index) =>
        member.request("PUT", `/messages/${messages[index].id}/reactions/hug`),
      (member, index) => member.request("PUT", `/blocks/${members[index].id}`),
      (member, index) =>
        member.request("DELETE", `/blocks/${members[index].id}`),
      (member, index) =>
        member.request(
          "PUT",
          `/conversations/${conversationIds[index % 3]}/read-cursor`,
          { sequence_number: 1000 }
        ),
      (member, index) =>
        reportMessage(member, messages[index], { reason: "self_harm_risk" }),
    ];

    async function runMemberOperations(memberIndex) {
      const results = [];
      for (const offset of [1, 5, 2, 4, 3, 0]) {
        results.push(
          ...(await Promise.all(
            operations.map((operation) =>
              operation(members[memberIndex], (memberIndex + offset) % 6)
            )
          ))
        );
      }
      return results;
    }

    async function reportAndLeave(index) {
      const member = leavingMembers[index];
      await postMessage(member);
      const results = await Promise.all(
        messages.map(({ id }) =>
          member.request("PUT", `/messages/${id}/reactions/heart`)
        )
      );
      results.push(
        await reportMessage(member, messages[index], { note: "Note" })
      );
      await deleteAccount(member, { erase_messages: true });
      const [review] = await Promise.all([
        reviewMessage(
          moderators[index % 2],
          messages[index],
          "suspend-author",
          { remove_recent_messages: true }
        ),
        runMaintenanceAfterDays(server, 0),
      ]);
      assert.equal(getOutcome(review), "ok");
      return results;
    }

    const results = await Promise.all([
      runConcurrently(6, runMemberOperations),
      runConcurrently(6, reportAndLeave),
    ]);
    assertFields(countOutcomes(results.flat(2)), {
      internal_error: undefined,
      service_unavailable: undefined,
    });
    assert.deepEqual(
      server.logs.filter(({ err }) => err),
      []
    );
  });
});
