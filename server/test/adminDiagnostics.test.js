import assert from "node:assert/strict";
import { after, describe, test } from "node:test";

import { DAY_MS } from "@porchside/common";
import {
  createTestMember,
  runAdminCommand,
  startTestServer,
} from "@porchside/dev/testing/index.js";

import { getServiceStatus } from "../src/controllers/diagnostics.js";
import { assertCommandFails, runCommand } from "./support/adminCommands.js";

const server = await startTestServer();
after(server.close);

describe("with an empty database", { concurrency: 3 }, () => {
  test("prints help without configuration, and names a missing variable", async () => {
    const unconfigured = { env: { DATABASE_URL: undefined } };
    const [help] = await Promise.all([
      runCommand(unconfigured, "--help"),
      assertCommandFails(
        unconfigured,
        ["show-status"],
        /DATABASE_URL is required/
      ),
    ]);
    assert.match(help, /grant-moderator <email>/);
  });

  test("reports a database that it cannot open in one line", async () => {
    const url = new URL(server.env.DATABASE_URL);
    url.pathname += "_missing";
    await assertCommandFails(
      { env: { ...server.env, DATABASE_URL: url.href } },
      ["show-status"],
      /Cannot connect to PostgreSQL/
    );
  });

  test("sends a test e-mail, and reports an SMTP refusal", async () => {
    const args = ["send-test-email", "Operator@Example.test"];
    await runCommand(server, ...args);
    const mail = await server.waitForMail(({ subject }) =>
      subject.includes("test e-mail")
    );
    assert.deepEqual(mail.to, ["operator@example.test"]);

    server.setMailRejecting(true);
    await assertCommandFails(server, args, /SMTP delivery failed/);
    server.setMailRejecting(false);
  });

  test("exits with 0 when no erasure is overdue", async () => {
    const output = await runCommand(server, "show-status");
    assert.match(output, /Oldest open report +none/);
    assert.match(output, /Overdue erasures +0/);
  });
});

test("exits with 2 for an overdue erasure, and allows a held one 23 days", async () => {
  server.clock.advance(-2 * DAY_MS);
  const author = await createTestMember(server);
  const reporter = await createTestMember(server);
  const { id } = await author.sendMessageOrThrow(author.rooms.main, "Hello");
  await reporter.requestOrThrow("POST", `/messages/${id}/reports`, {
    reason: "self_harm_risk",
  });
  for (const member of [author, reporter]) {
    await member.requestOrThrow("POST", "/me/deletion", {
      confirmation: "DELETE",
    });
  }
  await server.stop();
  // The scheduled erasure job may have run before the stop.
  await server.pool.query("UPDATE deletion_requests SET completed_at = NULL");

  const { exitCode, stdout } = await runAdminCommand(server, "show-status");
  assert.equal(exitCode, 2);
  assert.match(stdout, /Open self-harm reports +1\nOldest open report +48 h/);
  assert.match(
    stdout,
    /Pending erasures +2\nErasures held by a report +1\nOverdue erasures +1/
  );

  const countOverdueErasures = async () =>
    Number((await getServiceStatus(server)).overdue_erasure_count);
  server.clock.advance(22.5 * DAY_MS);
  assert.equal(await countOverdueErasures(), 1);
  server.clock.advance(DAY_MS);
  assert.equal(await countOverdueErasures(), 2);
});
