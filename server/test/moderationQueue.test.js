import assert from "node:assert/strict";
import { describe, it } from "node:test";

import {
  assertError,
  assertFields,
  blockMember,
  createMembers,
  createModerator,
  createTestMember,
  fillConversation,
  findQueueItem,
  flushEvents,
  getActions,
  getIds,
  hideMessage,
  postMessage,
  postPhoto,
  reportMessage,
  reviewMessage,
  runConcurrently,
  startSuiteServer,
  undoAction,
} from "./support/index.js";

describe("moderation queue", async () => {
  const server = await startSuiteServer();
  const moderator = await createModerator(server);
  const getQueue = () => moderator.requestOrThrow("GET", "/moderation/reports");

  it("orders items by self-harm risk, then hidden, then age", async () => {
    const [author, reporter] = await createMembers(server, 2);
    const [newer, urgent, older, hidden] = await runConcurrently(4, () =>
      postMessage(author)
    );
    const oldest_reported_at = server.clock.now().toISOString();
    for (const createReports of [
      () => reportMessage(reporter, older),
      () => reportMessage(reporter, newer),
      () => hideMessage(server, hidden),
      () => reportMessage(reporter, urgent, { reason: "self_harm_risk" }),
    ]) {
      await createReports();
      server.clock.advance(1000);
    }
    const queue = await getQueue();
    assert.deepEqual(
      queue.queue_items.map(({ message }) => message.id),
      getIds([urgent, hidden, older, newer])
    );
    assertFields(queue, { open_count: 4, oldest_reported_at });
  });

  it("shows the author's join month and earlier actions", async () => {
    const [author, reporter] = await createMembers(server, 2);
    const message = await postMessage(author);
    await reviewMessage(moderator, await postMessage(author), "remove");
    await reviewMessage(moderator, await postMessage(author), "suspend-author");
    await reportMessage(reporter, message);
    assert.deepEqual((await findQueueItem(moderator, message)).author, {
      joined_month: author.user.agreed_at.slice(0, 7),
      is_suspended: true,
      removal_count: 2,
      suspension_count: 1,
    });
  });

  it("opens five messages on each side of a reported direct message, and no more", async () => {
    const [author, reporter] = await createMembers(server, 2);
    const threadId = await author.openThread(reporter);
    const earlierPhoto = await postPhoto(author, threadId);
    const contextPhoto = await postPhoto(author, threadId);
    const rows = await fillConversation(server, threadId, {
      senders: [author],
      count: 10,
    });
    const laterPhoto = await postPhoto(author, threadId);
    const message = rows[4];
    const getContext = ({ id }) =>
      moderator.request("GET", `/moderation/messages/${id}/context`);
    const getPhoto = ({ photo_path }) =>
      moderator.request(
        "GET",
        `/moderation/messages/${message.id}/media/${photo_path}`
      );
    assertError(await getContext(message), "not_found");

    await reportMessage(reporter, message);
    await blockMember(moderator, author);
    assert.deepEqual(
      getIds((await getContext(message)).body.messages),
      getIds([contextPhoto, ...rows])
    );
    assert.equal((await getPhoto(contextPhoto)).status, 200);
    assertError(await getPhoto(earlierPhoto), "not_found");
    assertError(await getPhoto(laterPhoto), "not_found");
    assertError(await getContext(contextPhoto), "not_found");
    assertError(await reportMessage(moderator, contextPhoto), "not_found");
    assertError(
      await reviewMessage(moderator, contextPhoto, "remove", {
        expects_open_report: false,
      }),
      "not_found"
    );

    await reviewMessage(moderator, message, "remove");
    assertError(await getContext(message), "not_found");
    assertError(await getPhoto(contextPhoto), "not_found");
  });

  it("keeps reports and actions about a moderator from that moderator", async () => {
    const author = await createModerator(server);
    const authorSocket = await author.connectSocket();
    const moderatorSocket = await moderator.connectSocket();
    const message = await postMessage(author);
    const queueBeforeReport = await author.requestOrThrow(
      "GET",
      "/moderation/reports"
    );
    await reportMessage(await createTestMember(server), message);
    await moderatorSocket.waitForEvent("moderation:changed");
    await flushEvents(authorSocket);

    assert.deepEqual(authorSocket.getEvents("moderation:changed"), []);
    assert.deepEqual(
      await author.requestOrThrow("GET", "/moderation/reports"),
      queueBeforeReport
    );
    assertError(
      await author.request("GET", `/moderation/messages/${message.id}/context`),
      "not_found"
    );
    for (const action of ["dismiss", "remove", "suspend-author", "support"]) {
      assertError(
        await reviewMessage(author, message, action, { body: "Hello" }),
        "not_found"
      );
    }
    await reviewMessage(moderator, message, "remove");
    const [removal] = await getActions(moderator, author);
    assert.deepEqual(await getActions(author, author), []);
    assertError(await undoAction(author, removal), "not_found");
  });

  it("returns 50 items with the count of the whole queue", async () => {
    const { open_count } = await getQueue();
    const [author, ...reporters] = await createMembers(server, 4);
    const rows = await fillConversation(server, author.rooms.adhd, {
      senders: [author],
      count: 51,
    });
    await Promise.all(
      rows.map((row, index) => reportMessage(reporters[index % 3], row))
    );
    const queue = await getQueue();
    assert.equal(queue.queue_items.length, 50);
    assert.equal(queue.open_count, open_count + 51);
  });
});
