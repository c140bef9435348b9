import assert from "node:assert/strict";
import { readFile, stat } from "node:fs/promises";
import path from "node:path";
import { after, describe, test } from "node:test";

import {
  createScratchDirectory,
  createTestMember,
  signIn,
  startTestServer,
  waitUntil,
} from "@porchside/dev/testing/index.js";

import { assertCommandFails, runCommand } from "./support/adminCommands.js";

const server = await startTestServer();
after(server.close);

describe("account commands", { concurrency: 3 }, () => {
  test("grants and revokes the moderator role on an open socket", async () => {
    const member = await createTestMember(server);
    const socket = await member.connectSocket();
    const getQueueStatus = async () =>
      (await member.request("GET", "/moderation/reports")).status;

    await runCommand(
      server,
      "grant-moderator",
      ` ${member.email.toUpperCase()} `
    );
    await socket.waitForEvent(
      "user:changed",
      ({ user }) => user.role === "moderator"
    );
    assert.equal(await getQueueStatus(), 200);
    assert.match(
      await runCommand(server, "list-moderators"),
      new RegExp(`${member.displayName} +${member.email} +active`)
    );

    await runCommand(server, "revoke-moderator", member.email);
    await socket.waitForEvent(
      "user:changed",
      ({ user }) => user.role === "member"
    );
    assert.equal(await getQueueStatus(), 403);
  });

  test("finds an account by display name and suspends it", async () => {
    const member = await createTestMember(server, {
      displayName: "Quiet_River",
    });
    const socket = await member.connectSocket();
    assert.match(
      await runCommand(server, "show-account", "@QUIET_river"),
      /E-mail +quiet_river@example\.test/
    );

    assert.match(
      await runCommand(
        server,
        "suspend-account",
        member.email,
        "--duration=7_days",
        "--reason=spam"
      ),
      /suspended until \d{4}-/
    );
    assert.equal((await socket.waitForEvent("notice:new")).reason, "spam");
    const { error } = await socket.sendMessage(member.rooms.main, "Hello");
    assert.equal(error.code, "suspended");
  });

  test("exports the data of GET /me/export to a new private file", async () => {
    const member = await createTestMember(server);
    await member.sendMessageOrThrow(member.rooms.main, "My own words");
    const filePath = path.join(await createScratchDirectory(), "export.json");
    const args = ["export-account", member.email, filePath];

    await runCommand(server, ...args);
    const data = JSON.parse(await readFile(filePath));
    assert.equal(data.messages[0].body, "My own words");
    assert.deepEqual(data, {
      ...(await member.requestOrThrow("GET", "/me/export")),
      exported_at: data.exported_at,
    });
    assert.equal((await stat(filePath)).mode & 0o777, 0o600);
    await assertCommandFails(server, args, /already exists/);
  });

  for (const [options, expectedBody] of [
    [[], "Goodbye"],
    [["--erase-messages"], null],
  ]) {
    test(`deletes an account with options [${options}]`, async () => {
      const member = await createTestMember(server);
      const reader = await createTestMember(server);
      const { id } = await member.sendMessageOrThrow(
        member.rooms.main,
        "Goodbye"
      );
      const memberSocket = await member.connectSocket();
      const readerSocket = await reader.connectSocket();

      await runCommand(server, "delete-account", member.email, ...options);
      await readerSocket.waitForEvent(
        "member:deleted",
        ({ member_id }) => member_id === member.id
      );
      await waitUntil(() => memberSocket.disconnected);
      assert.equal((await member.request("GET", "/me")).status, 401);
      const { message } = await reader.requestOrThrow("GET", `/messages/${id}`);
      assert.equal(message.sender.display_name, "Former member");
      assert.equal(message.body, expectedBody);
    });
  }

  test("exports and deletes an unfinished sign-up, but gives it no role", async () => {
    const email = "unfinished@example.test";
    const { user } = await signIn(server, email);
    const filePath = path.join(await createScratchDirectory(), "export.json");
    await Promise.all([
      assertCommandFails(
        server,
        ["grant-moderator", email],
        /has not finished signing up/
      ),
      runCommand(server, "export-account", email, filePath),
    ]);
    assert.equal(JSON.parse(await readFile(filePath)).profile.email, email);

    await runCommand(server, "delete-account", email);
    const { rowCount } = await server.pool.query(
      "SELECT FROM users WHERE id = $1",
      [user.id]
    );
    assert.equal(rowCount, 0);
  });

  test("refuses an unknown address, and a display name in place of an address", async () => {
    const { displayName } = await createTestMember(server);
    await Promise.all([
      assertCommandFails(
        server,
        ["delete-account", "nobody@example.test"],
        /no account matches "nobody@example\.test"/
      ),
      assertCommandFails(
        server,
        ["delete-account", displayName],
        /Expected one e-mail address/
      ),
    ]);
  });
});
