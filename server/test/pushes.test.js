import assert from "node:assert/strict";
import { describe, it } from "node:test";

import { MINUTE_MS, NOTIFICATION_TARGETS } from "@porchside/common";

import { dispatchPushes } from "../src/controllers/notifications.js";
import {
  createMembers,
  createTestMember,
  getField,
  markRead,
  registerPushToken,
  runConcurrently,
  startSuiteServer,
  startTestServer,
  waitForJobs,
} from "./support/index.js";

function setPreference(member, target, enabled) {
  return member.requestOrThrow(
    "PUT",
    `/me/notification-preferences/${target}`,
    { enabled }
  );
}

function enablePreviews(member) {
  return member.requestOrThrow("PATCH", "/me", {
    shows_notification_previews: true,
  });
}

function getPendingNotifications(member) {
  return getField(member, "/me/notifications", "notifications");
}

async function createSubscribers(server, count) {
  const members = await createMembers(server, count);
  for (const member of members) await registerPushToken(member);
  return members;
}

describe("push delivery", () => {
  it("pushes a post in ADHD through the job queue to others, without the room's name", async (test) => {
    const server = await startTestServer();
    test.after(server.close);
    const [sender, recipient] = await createSubscribers(server, 2);
    const socket = await recipient.connectSocket();
    const { conversation_id, sequence_number } =
      await sender.sendMessageOrThrow(sender.rooms.adhd, "Hello");
    const expectedNotification = {
      title: "Porchside",
      body: "New message in a support room",
      data: { conversation_id, sequence_number },
    };

    assert.deepEqual(
      await socket.waitForEvent("notification:new"),
      expectedNotification
    );
    assert.deepEqual(await getPendingNotifications(recipient), [
      expectedNotification,
    ]);
    await waitForJobs(server);
    assert.deepEqual(
      server.pushes.map(({ userId }) => userId),
      [recipient.id]
    );
  });
});

describe("push rules", async () => {
  const server = await startSuiteServer();
  // The tests dispatch after each send instead of waiting for the worker's poll.
  await server.context.jobQueue.stop();
  const getPushes = (member) =>
    server.pushes.filter(({ userId }) => userId === member.id);

  async function sendAndDispatch(
    member,
    conversationId,
    { body = "Hello", ...fields } = {}
  ) {
    const message = await member.sendMessageOrThrow(
      conversationId,
      body,
      fields
    );
    await dispatchPushes(server.context, conversationId);
    return message;
  }

  function assertPushedMessages(member, messages) {
    assert.deepEqual(
      getPushes(member).map(({ data }) => data),
      messages.map(({ conversation_id, sequence_number }) => ({
        conversation_id,
        sequence_number,
      }))
    );
  }

  it("coalesces per member and room until a read or for 10 minutes", async () => {
    const [sender, reader, idleMember] = await createSubscribers(server, 3);
    const postInMain = () => sendAndDispatch(sender, sender.rooms.main);
    const first = await postInMain();
    const otherRoomPost = await sendAndDispatch(sender, sender.rooms.ptsd);
    server.clock.advance(10 * MINUTE_MS - 1);
    await markRead(reader, await postInMain());
    const postAfterRead = await postInMain();
    server.clock.advance(1);
    const postAfterInterval = await postInMain();

    assertPushedMessages(reader, [first, otherRoomPost, postAfterRead]);
    assertPushedMessages(idleMember, [first, otherRoomPost, postAfterInterval]);
    assertPushedMessages(sender, []);
  });

  it("pushes a reply once, even while coalescing, if the room is switched on", async () => {
    const [author, replier] = await createSubscribers(server, 2);
    const { main } = author.rooms;
    const { id } = await sendAndDispatch(author, main);
    const sendReply = (member) =>
      sendAndDispatch(member, main, { reply_to_message_id: id });
    const replies = [await sendReply(replier), await sendReply(replier)];
    await sendAndDispatch(replier, main);
    await sendReply(author);
    await setPreference(author, "main", false);
    await sendReply(replier);
    assertPushedMessages(author, replies);
  });

  it("pushes each direct message as only “New direct message”, even with previews", async () => {
    const [sender, recipient] = await createSubscribers(server, 2);
    await enablePreviews(recipient);
    const threadId = await sender.openThread(recipient);
    await sendAndDispatch(sender, threadId);
    await sender.sendMessageOrThrow(threadId, "Again");
    await runConcurrently(3, () => dispatchPushes(server.context, threadId));
    assert.deepEqual(
      getPushes(recipient).map(({ title, body }) => [title, body]),
      Array(2).fill(["Porchside", "New direct message"])
    );
  });

  it("previews a room post after opting in, unless it is sensitive", async () => {
    const [sender, recipient] = await createSubscribers(server, 2);
    const { rooms, displayName } = sender;
    await enablePreviews(recipient);
    await sendAndDispatch(sender, rooms.anxiety, {
      body: `Hi\n${"😀".repeat(200)}`,
    });
    await sendAndDispatch(sender, rooms.ptsd, { is_sensitive: true });
    await sendAndDispatch(sender, rooms.adhd, {
      body: "",
      ...(await sender.uploadPhoto()).body,
    });
    assert.deepEqual(
      getPushes(recipient).map(({ title, body }) => [title, body]),
      [
        ["Anxiety", `${displayName}: Hi ${"😀".repeat(136)}…`],
        ["PTSD", `${displayName}: Sensitive message`],
        ["ADHD", `${displayName}: Photo`],
      ]
    );
  });

  it("starts with every switch on, and keeps the choices under the master switch", async () => {
    const [sender, member] = await createSubscribers(server, 2);
    const defaults = Object.fromEntries(
      NOTIFICATION_TARGETS.map((target) => [target, true])
    );
    assert.deepEqual(
      await getField(member, "/me/notification-preferences", "preferences"),
      defaults
    );
    for (const target of ["dm", "ptsd", "all"])
      await setPreference(member, target, false);
    await sendAndDispatch(sender, sender.rooms.main);
    assert.deepEqual(await getPendingNotifications(member), []);

    const { preferences } = await setPreference(member, "all", true);
    assert.deepEqual(preferences, { ...defaults, dm: false, ptsd: false });
    await sendAndDispatch(sender, sender.rooms.ptsd);
    await sendAndDispatch(sender, await sender.openThread(member));
    const message = await sendAndDispatch(sender, sender.rooms.main);
    assertPushedMessages(member, [message]);
    assert.equal((await getPendingNotifications(member)).length, 1);
    await markRead(member, message);
    assert.deepEqual(await getPendingNotifications(member), []);
  });

  it("stops pushing when the token moves to another account, is unregistered or is signed out", async () => {
    const [sender, previousOwner, newOwner, unregistered, signedOut] =
      await createMembers(server, 5);
    await registerPushToken(previousOwner, "shared-device");
    await registerPushToken(newOwner, "shared-device");
    await registerPushToken(unregistered);
    await unregistered.requestOrThrow("DELETE", "/me/push-token");
    await registerPushToken(signedOut);
    await signedOut.requestOrThrow("POST", "/auth/sign-out");

    assertPushedMessages(newOwner, [
      await sendAndDispatch(sender, sender.rooms.main),
    ]);
    for (const member of [previousOwner, unregistered, signedOut])
      assertPushedMessages(member, []);
  });

  it("pushes once to each of more members than one batch holds", async () => {
    const sender = await createTestMember(server);
    const { rows } = await server.pool.query(
      `WITH members AS (
         INSERT INTO users (email, display_name, birth_date, us_confirmed, agreed_at, created_at)
         SELECT n || '@example.test', 'bulk_' || n, '1990-01-01', true, now(), now()
         FROM generate_series(1, 2100) n RETURNING id
       ), cursors AS (
         INSERT INTO read_cursors SELECT id, $1, 0 FROM members
       ), devices AS (
         INSERT INTO sessions (user_id, token_hash, created_at)
         SELECT id, id, now() FROM members RETURNING *
       )
       INSERT INTO push_tokens SELECT id, user_id, id, 'ios', now() FROM devices
       RETURNING user_id AS id`,
      [sender.rooms.autism]
    );
    await sendAndDispatch(sender, sender.rooms.autism);
    assert.deepEqual(
      rows.filter((member) => getPushes(member).length !== 1),
      []
    );
  });
});
