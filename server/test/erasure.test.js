import assert from "node:assert/strict";
import { describe, it } from "node:test";

import { FORMER_MEMBER } from "@porchside/common";

import {
  assertFields,
  assertOmits,
  blockMember,
  createMembers,
  createModerator,
  createTestMember,
  deleteAccount,
  dumpTables,
  findQueueItem,
  getMessage,
  hasPhotoFiles,
  hideMessage,
  postMessage,
  postPhoto,
  registerPushToken,
  reportMessage,
  requestSignInCode,
  reviewMessage,
  runConcurrently,
  runMaintenanceAfterDays,
  startSuiteServer,
  waitForJobs,
} from "./support/index.js";

// Tables that hold no row about the member of the first test.
const UNUSED_TABLES = ["public.filtered_terms", "public.socket_io_attachments"];

describe("erasure", async () => {
  const server = await startSuiteServer();
  const moderator = await createModerator(server);

  async function isErasureComplete({ id }) {
    const { rows } = await server.pool.query(
      "SELECT completed_at FROM deletion_requests WHERE user_id = $1",
      [id]
    );
    return rows[0].completed_at !== null;
  }

  async function assertErased(member, message) {
    assert.equal(await isErasureComplete(member), true);
    assertOmits(await dumpTables(server), [message.body, message.photo_path]);
    assert.equal(await hasPhotoFiles(server, message), false);
  }

  it("leaves no personal data in any table, the media directory or the logs", async () => {
    const identity = {
      displayName: "erased_name",
      email: "erased.address@example.test",
      birthDate: "1969-07-20",
    };
    const member = await createTestMember(server, {
      ...identity,
      role: "moderator",
    });
    const [peer, blocked] = await createMembers(server, 2);
    await registerPushToken(member, "erased-device");
    await registerPushToken(peer);
    await peer.requestOrThrow("PATCH", "/me", {
      shows_notification_previews: true,
    });
    await member.requestOrThrow("PUT", "/me/notification-preferences/ptsd", {
      enabled: false,
    });
    await blockMember(member, blocked);
    await requestSignInCode(server, member.email);

    const peerMessage = await postMessage(peer);
    await member.requestOrThrow(
      "PUT",
      `/messages/${peerMessage.id}/reactions/hug`
    );
    await reportMessage(member, peerMessage, {
      reason: "self_harm_risk",
      note: "erased note",
    });
    await reviewMessage(member, peerMessage, "dismiss");
    const removedMessage = await postPhoto(
      member,
      member.rooms.main,
      "erased removed post"
    );
    await reportMessage(peer, removedMessage, { note: "About erased_name" });
    await reviewMessage(moderator, removedMessage, "support", {
      body: "Dear erased_name",
    });
    const photos = [
      removedMessage,
      await postPhoto(member, member.rooms.adhd, "erased post"),
      await postPhoto(
        member,
        await member.openThread(peer),
        "erased direct message"
      ),
      (await member.uploadPhoto()).body,
    ];
    await reviewMessage(moderator, removedMessage, "suspend-author");
    await waitForJobs(server);
    for (const photo of photos)
      assert.equal(await hasPhotoFiles(server, photo), true);

    const tablesBeforeDeletion = await dumpTables(server);
    await deleteAccount(member, { erase_messages: true });
    await runMaintenanceAfterDays(server, 0.5);
    const tables = await dumpTables(server);
    const tableNames = Object.keys(tables)
      .filter((name) => name.startsWith("public."))
      .sort();
    assert.deepEqual(
      tableNames.filter(
        (name) => tablesBeforeDeletion[name].length + tables[name].length === 0
      ),
      UNUSED_TABLES
    );
    assert.notDeepEqual(tables["pgboss.job"], []);

    assert.equal(await isErasureComplete(member), true);
    assertOmits(
      [tables, server.logs],
      [
        "erased",
        identity.birthDate,
        member.token,
        ...photos.map(({ photo_path }) => photo_path),
      ]
    );
    for (const photo of photos)
      assert.equal(await hasPhotoFiles(server, photo), false);
    assert.deepEqual(
      tableNames.filter((name) => tables[name].join().includes(member.id)),
      [
        "blocks",
        "conversations",
        "deletion_requests",
        "messages",
        "moderation_actions",
        "reports",
        "users",
      ].map((name) => `public.${name}`)
    );
    assert.deepEqual((await getMessage(peer, peerMessage)).reaction_counts, {});
  });

  it("keeps reported content for moderators only, until the report closes", async () => {
    const [member, reporter] = await createMembers(server, 2);
    const message = await postPhoto(member, member.rooms.main, "Held text");
    const unreportedMessage = await postPhoto(member, member.rooms.main);
    await reportMessage(reporter, message);
    await deleteAccount(member, { erase_messages: true });
    await runMaintenanceAfterDays(server, 1);

    assert.equal(await isErasureComplete(member), false);
    assert.equal(await hasPhotoFiles(server, unreportedMessage), false);
    assertFields(await getMessage(reporter, message), {
      body: null,
      photo_path: null,
    });
    assertFields((await findQueueItem(moderator, message)).message, {
      body: "Held text",
      sender: FORMER_MEMBER,
    });
    assert.equal(
      (
        await moderator.request(
          "GET",
          `/moderation/messages/${message.id}/media/${message.photo_path}`
        )
      ).status,
      200
    );

    assert.equal(
      (await reviewMessage(moderator, message, "remove")).status,
      204
    );
    await runMaintenanceAfterDays(server, 0);
    await assertErased(member, message);
  });

  it("completes within 30 days without a review, and does not republish a hidden message", async () => {
    const member = await createTestMember(server);
    const message = await postPhoto(
      member,
      member.rooms.main,
      "Unreviewed text"
    );
    await hideMessage(server, message);
    await deleteAccount(member);
    await runMaintenanceAfterDays(server, 28);
    assert.equal(await isErasureComplete(member), false);
    await runMaintenanceAfterDays(server, 1);
    await assertErased(member, message);
    assert.equal(await findQueueItem(moderator, message), undefined);
  });

  it("keeps a deleted member's open report in the queue and erases its note after the review", async () => {
    const [author, reporter] = await createMembers(server, 2);
    const message = await postMessage(author);
    await reportMessage(reporter, message, { note: "Reporter’s words" });
    await deleteAccount(reporter);
    await runMaintenanceAfterDays(server, 1);
    assert.equal(
      (await findQueueItem(moderator, message)).reports[0].note,
      "Reporter’s words"
    );
    await reviewMessage(moderator, message, "dismiss");
    await runMaintenanceAfterDays(server, 0);
    assertOmits(await dumpTables(server), ["Reporter’s words"]);
  });

  it("keeps a former member's posts hidden from the members whom they blocked", async () => {
    const [member, blocked] = await createMembers(server, 2);
    const message = await postMessage(member);
    await blockMember(member, blocked);
    await deleteAccount(member);
    await runMaintenanceAfterDays(server, 1);
    assert.equal(await isErasureComplete(member), true);
    const { status } = await blocked.request("GET", `/messages/${message.id}`);
    assert.equal(status, 404);
  });

  it("finishes an interrupted run when it is repeated, also concurrently", async ({
    mock,
  }) => {
    const member = await createTestMember(server);
    const message = await postPhoto(
      member,
      member.rooms.main,
      "Interrupted text"
    );
    const deletePhoto = mock.method(
      server.context.mediaStore,
      "deletePhoto",
      () => Promise.reject(new Error("injected failure"))
    );
    await deleteAccount(member, { erase_messages: true });
    await assert.rejects(
      runMaintenanceAfterDays(server, 0),
      /injected failure/
    );
    assert.equal(await isErasureComplete(member), false);

    deletePhoto.mock.restore();
    await runConcurrently(3, () => runMaintenanceAfterDays(server, 0));
    await assertErased(member, message);
  });
});
