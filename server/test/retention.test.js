import assert from "node:assert/strict";
import { describe, it } from "node:test";

import { DAY_MS } from "@porchside/common";

import {
  assertError,
  assertFields,
  assertOmits,
  createAgreement,
  createMembers,
  createModerator,
  createTestMember,
  dumpTables,
  getActions,
  getMessage,
  hasPhotoFiles,
  postMessage,
  postPhoto,
  reportMessage,
  requestSignInCode,
  reviewMessage,
  runMaintenanceAfterDays,
  signIn,
  startSuiteServer,
  undoAction,
  waitUntil,
} from "./support/index.js";

describe("retention", async () => {
  const server = await startSuiteServer();
  const moderator = await createModerator(server);

  it("erases an abandoned sign-up after 7 days", async () => {
    const client = await signIn(server, "abandoned@example.test");
    await runMaintenanceAfterDays(server, 6.5);
    assert.equal((await client.request("GET", "/me")).status, 200);
    await runMaintenanceAfterDays(server, 0.5);
    assertError(await client.request("GET", "/me"), "unauthorized");
    assertOmits(await dumpTables(server), ["abandoned@example.test"]);
  });

  it("erases an unattached upload after a day and keeps an attached one", async () => {
    const member = await createTestMember(server);
    const message = await postPhoto(member, member.rooms.main);
    const { body: upload } = await member.uploadPhoto();
    await runMaintenanceAfterDays(server, 0.75);
    assert.equal(await hasPhotoFiles(server, upload), true);
    await runMaintenanceAfterDays(server, 0.25);
    assert.equal(await hasPhotoFiles(server, upload), false);
    assertError(
      await member.sendMessage(member.rooms.main, "", upload),
      "invalid_request",
      { field: "photo_path" }
    );
    assert.equal(
      (await member.request("GET", `/media/${message.photo_path}`)).status,
      200
    );
  });

  it("keeps removed content for moderators for 30 days, then erases it", async () => {
    const [author, reporter] = await createMembers(server, 2);
    const restoredMessage = await postMessage(author, "Restored text");
    await reviewMessage(moderator, restoredMessage, "remove");
    await undoAction(moderator, (await getActions(moderator, author))[0]);
    const message = await postPhoto(author, author.rooms.main, "Removed text");
    await reportMessage(reporter, message, { note: "Quotes: Removed text" });
    await reviewMessage(moderator, message, "remove");

    await runMaintenanceAfterDays(server, 29.5);
    const [removal] = await getActions(moderator, author);
    assert.equal(removal.message.body, "Removed text");
    assert.equal(
      (
        await moderator.request(
          "GET",
          `/moderation/messages/${message.id}/media/${message.photo_path}`
        )
      ).status,
      200
    );

    await runMaintenanceAfterDays(server, 0.5);
    assertOmits(await dumpTables(server), ["Removed text", message.photo_path]);
    assert.equal(await hasPhotoFiles(server, message), false);
    assertError(await undoAction(moderator, removal), "already_reviewed");
    assert.equal((await getMessage(reporter, message)).status, "removed");
    assert.equal(
      (await getMessage(reporter, restoredMessage)).body,
      "Restored text"
    );
  });

  it("erases every keyed hash of an address after 30 days", async () => {
    const client = await signIn(server, "refused@example.test");
    await client.request(
      "POST",
      "/me/agreement",
      createAgreement({ us_confirmed: false })
    );
    await requestSignInCode(server, "refused@example.test");
    await runMaintenanceAfterDays(server, 30);
    assertFields(await dumpTables(server), {
      "public.email_restrictions": [],
      "public.sign_in_codes": [],
      "public.rate_limits": [],
    });
  });

  it("schedules maintenance every 10 minutes and runs a job left by a stopped server", async () => {
    const { rows } = await server.pool.query(
      "SELECT name, cron FROM pgboss.schedule"
    );
    assert.deepEqual(rows, [{ name: "run-maintenance", cron: "*/10 * * * *" }]);
    const { body: upload } = await moderator.uploadPhoto();
    await server.stop();
    await server.context.jobQueue.enqueueJob(server.pool, "run-maintenance");
    server.clock.advance(DAY_MS);
    await server.start();
    await waitUntil(async () => !(await hasPhotoFiles(server, upload)));
  });
});
