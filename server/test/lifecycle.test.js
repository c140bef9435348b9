import assert from "node:assert/strict";
import path from "node:path";
import { after, describe, it } from "node:test";

import pg from "pg";

import {
  assertFields,
  createModerator,
  createTestClient,
  createTestMember,
  getHistory,
  holdLocks,
  startServerProcess,
  startTcpProxy,
  startTestServer,
  waitUntil,
} from "./support/index.js";

describe("the server process", async () => {
  const server = await startServerProcess();
  after(server.close);

  for (const [description, name, value] of [
    ["missing", "APP_SECRET", undefined],
    [
      "a missing database",
      "DATABASE_URL",
      server.env.DATABASE_URL.replace("porchside_test", "porchside_missing"),
    ],
    [
      "malformed",
      "DATABASE_URL",
      "postgres://user:pass#word@127.0.0.1/porchside",
    ],
    [
      "inside a file",
      "MEDIA_DIRECTORY",
      path.join(import.meta.filename, "media"),
    ],
    ["in use", "PORT", new URL(server.url).port],
  ]) {
    it(`exits with one line that names ${name} when it is ${description}`, async () => {
      await assert.rejects(
        startServerProcess({
          environment: server.environment,
          env: { [name]: value },
        }),
        {
          exitCode: 1,
          stderr: new RegExp(`^.*${name}.*\n$`),
        }
      );
    });
  }

  it("finishes a send and a request in progress on SIGTERM, and keeps them after a restart", async () => {
    const member = await createTestMember(server);
    const socket = await member.connectSocket();
    const disconnectReason = new Promise((resolve) =>
      socket.once("disconnect", resolve)
    );
    const lock = await holdLocks(
      server,
      "SELECT FROM users WHERE id = $1 FOR NO KEY UPDATE",
      [member.id]
    );
    const results = Promise.all([
      socket.sendMessage(member.rooms.main, "In progress"),
      member.request("PATCH", "/me", { allows_direct_messages: false }),
    ]);
    await lock.waitForBlockedQueries(2);
    const exit = server.stop();
    await waitUntil(() =>
      server.logs.some(({ msg }) => msg === "server stopping")
    ).finally(lock.commit);

    const [{ message }, response] = await results;
    assert.equal(response.status, 200);
    // A client reconnects by itself after this reason, unlike after "io server disconnect".
    assert.equal(await disconnectReason, "transport close");
    assertFields(await exit, { exitCode: 0, stderr: "" });
    assert.deepEqual(
      server.logs.filter(({ err }) => err),
      []
    );

    await server.start();
    assert.deepEqual(await getHistory(member, member.rooms.main), [message]);
  });

  it("exits cleanly on SIGINT while a connected client is unreachable", async (test) => {
    const { token } = await createTestMember(server);
    const proxy = await startTcpProxy(server);
    test.after(proxy.close);
    await createTestClient(proxy, token).connectSocket();
    proxy.pause();
    assertFields(await server.stop("SIGINT"), { exitCode: 0, stderr: "" });
  });
});

describe("the broadcast connection", () => {
  it("returns its pool slot when LISTEN fails, as on a standby server", async (test) => {
    const { query } = pg.Client.prototype;
    const listenProcessIds = [];
    test.mock.method(
      pg.Client.prototype,
      "query",
      function (text, ...queryArguments) {
        const isFirstListen =
          /^LISTEN/.test(text) && listenProcessIds.push(this.processID) === 1;
        return query.call(
          this,
          isFirstListen ? "SELECT 1 / 0" : text,
          ...queryArguments
        );
      }
    );
    const server = await startTestServer();
    test.after(server.close);
    await waitUntil(async () => {
      const { rows } = await server.pool.query(
        "SELECT pid FROM pg_stat_activity WHERE pid = ANY($1)",
        [listenProcessIds]
      );
      return rows.length === 1 && rows[0].pid === listenProcessIds[1];
    });
    assert.equal(listenProcessIds.length, 2);
  });
});

describe("the job queue", () => {
  it("finishes a job that a worker is fetching when the server stops", async (test) => {
    const server = await startTestServer();
    test.after(server.close);
    const moderator = await createModerator(server);
    const { pool, jobQueue } = server.context;
    const query = pool.query.bind(pool);
    await new Promise((resolve) => {
      const { mock } = test.mock.method(pool, "query", async (text, values) => {
        if (values?.[0] === "alert-moderator") {
          mock.restore();
          resolve(server.stop());
          await jobQueue.enqueueJob(
            server.pool,
            "alert-moderator",
            moderator.id
          );
        }
        return query(text, values);
      });
    });

    assert.match(server.mails.at(-1).subject, /urgent/);
    const { rows } = await server.pool.query(
      "SELECT state FROM pgboss.job WHERE name = 'alert-moderator'"
    );
    assert.deepEqual(rows, [{ state: "completed" }]);
  });
});
