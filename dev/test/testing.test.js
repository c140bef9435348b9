import assert from "node:assert/strict";
import { spawnSync } from "node:child_process";
import { existsSync } from "node:fs";
import { it } from "node:test";
import { hasDatabase } from "../server/postgres.js";
import {
  createTestMember,
  fillConversation,
  startTestServer,
  waitUntil,
} from "../testing/index.js";

it("removes the scratch database and directory of a killed process", async () => {
  const script = `
    import * as scratch from "${new URL("../testing/scratch.js", import.meta.url)}";
    const { name } = await scratch.createScratchDatabase();
    const directory = await scratch.createScratchDirectory();
    process.stdout.write(JSON.stringify({ name, directory }), () =>
      process.kill(process.pid, "SIGKILL")
    );`;
  const { stdout, signal } = spawnSync(process.execPath, [
    "--input-type=module",
    "--eval",
    script,
  ]);
  const { name, directory } = JSON.parse(stdout);
  assert.equal(signal, "SIGKILL");

  await waitUntil(() => !existsSync(directory));
  assert.equal(await hasDatabase(name), false);
});

it("fills a conversation with history that a real send continues", async (t) => {
  const server = await startTestServer();
  t.after(server.close);
  const member = await createTestMember(server);
  const { main } = member.rooms;

  await fillConversation(server, main, { senders: [member], count: 60 });
  await member.sendMessageOrThrow(main, "Live");

  const { body } = await member.request(
    "GET",
    `/conversations/${main}/messages?limit=3`
  );
  assert.deepEqual(
    body.messages.map((message) => message.body),
    ["Message 59", "Message 60", "Live"]
  );
});
