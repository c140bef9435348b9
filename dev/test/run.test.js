import assert from "node:assert/strict";
import { spawn } from "node:child_process";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { readFile } from "node:fs/promises";
import net from "node:net";
import path from "node:path";
import { it } from "node:test";
import { dropDatabase, withMaintenanceClient } from "../server/postgres.js";
import {
  createScratchDirectory,
  createTestClient,
  waitUntil,
} from "../testing/index.js";

const START_TIMEOUT_MS = 90_000;

function spawnDevCommand(t, env) {
  const child = spawn("npm", ["run", "--silent", "dev"], {
    cwd: path.join(import.meta.dirname, "../.."),
    env: {
      ...process.env,
      DEV_HOST: "127.0.0.1",
      DEV_API_PORT: "0",
      DEV_APP_PORT: "0",
      DEV_INBOX_PORT: "0",
      ...env,
    },
  });
  let output = "";
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding("utf8").on("data", (text) => (output += text));
  }
  // "close" waits for every process that inherited the pipes, including Expo.
  const result = once(child, "close").then(([exitCode]) => ({
    exitCode,
    output,
  }));
  function stopProcess() {
    child.kill("SIGTERM");
    return result;
  }
  t.after(stopProcess);

  async function waitForOutput(pattern) {
    const match = await waitUntil(
      () => {
        assert.equal(child.exitCode, null, output);
        return output.match(pattern);
      },
      { timeoutMs: START_TIMEOUT_MS, description: `the output ${pattern}` }
    );
    return match[1];
  }
  return { result, stopProcess, waitForOutput };
}

async function signInWithPrintedCode(command, email) {
  const server = { url: await command.waitForOutput(/API +(\S+)\n/) };
  const client = createTestClient(server);
  await client.requestOrThrow("POST", "/auth/code", { email });
  const code = await command.waitForOutput(new RegExp(`${email}: (\\d+)\n`));
  const { token } = await client.requestOrThrow("POST", "/auth/verify", {
    email,
    code,
  });
  return createTestClient(server, token);
}

const fetchText = async (url) => (await fetch(url)).text();

it("seeds, serves the app and the inbox, stops on SIGTERM and keeps its data", async (t) => {
  const env = { DEV_DATA_DIRECTORY: await createScratchDirectory() };
  let command = spawnDevCommand(t, env);
  t.after(async () => {
    await command.stopProcess();
    const statePath = path.join(env.DEV_DATA_DIRECTORY, "state.json");
    const { databaseName } = JSON.parse(await readFile(statePath));
    await withMaintenanceClient((client) => dropDatabase(client, databaseName));
  });

  const member = await signInWithPrintedCode(command, "maya@example.test");
  const moderator = await signInWithPrintedCode(
    command,
    "moderator@example.test"
  );
  const { rooms } = await member.requestOrThrow("GET", "/rooms");
  assert.equal(rooms.filter((room) => room.last_message).length, 7);
  const queue = await moderator.requestOrThrow("GET", "/moderation/reports");
  assert.deepEqual(
    queue.queue_items.map((item) => item.reports[0].reason),
    ["self_harm_risk", "spam", "harassment"]
  );

  await member.requestOrThrow("PUT", "/me/push-token", {
    token: randomUUID(),
    platform: "web",
  });
  await member.requestOrThrow("PATCH", "/me", {
    shows_notification_previews: true,
  });
  const { id } = await moderator.sendMessageOrThrow(
    rooms[0].conversation_id,
    "<b>Hello</b>"
  );
  const inboxUrl = await command.waitForOutput(/Inbox +(\S+)\n/);
  await waitUntil(async () =>
    (await fetchText(inboxUrl)).includes("&lt;b&gt;Hello&lt;/b&gt;")
  );

  await command.waitForOutput(/Waiting on/);
  const appUrl = await command.waitForOutput(/App +(\S+)\n/);
  assert.match(await fetchText(appUrl), /<title>Porchside<\/title>/);

  await command.stopProcess();
  command = spawnDevCommand(t, env);
  const server = { url: await command.waitForOutput(/API +(\S+)\n/) };
  const { body } = await createTestClient(server, member.token).request(
    "GET",
    `/messages/${id}`
  );
  assert.equal(body.message.body, "<b>Hello</b>");
});

it("prints one line that names DATABASE_URL when PostgreSQL is unreachable", async (t) => {
  const listener = net.createServer((socket) => socket.destroy());
  await once(listener.listen(0, "127.0.0.1"), "listening");
  t.after(() => listener.close());

  const { exitCode, output } = await spawnDevCommand(t, {
    DATABASE_URL: `postgres://user@127.0.0.1:${listener.address().port}/postgres`,
    DEV_DATA_DIRECTORY: await createScratchDirectory(),
  }).result;

  assert.equal(exitCode, 1);
  assert.match(
    output,
    /^Cannot connect to PostgreSQL .* set DATABASE_URL.*\n$/
  );
});
