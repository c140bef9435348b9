import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import http from "node:http";
import { describe, it } from "node:test";

import {
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  REQUEST_TIMEOUT_MS,
} from "@porchside/common";

import {
  assertError,
  attemptConnection,
  blockMember,
  countOutcomes,
  createMembers,
  createTestClient,
  createTestMember,
  createTestPhoto,
  fillConversation,
  getField,
  getOutcome,
  reportMessage,
  runConcurrently,
  signIn,
  startSuiteServer,
  startTestServer,
  waitUntil,
} from "./support/index.js";

// Limit, window in milliseconds, and a request that counts toward it.
const MEMBER_LIMITS = {
  reactions: [
    60,
    MINUTE_MS,
    (member, messages, index) =>
      member.request(
        index % 2 ? "PUT" : "DELETE",
        `/messages/${messages[index].id}/reactions/hug`
      ),
  ],
  reports: [
    20,
    HOUR_MS,
    (member, messages, index) => reportMessage(member, messages[index]),
  ],
  uploads: [
    20,
    10 * MINUTE_MS,
    async (member) =>
      member.uploadPhoto(await createTestPhoto({ width: 8, height: 8 })),
  ],
  exports: [10, HOUR_MS, (member) => member.request("GET", "/me/export")],
};

function assertOneRefusal(responses, windowMs) {
  assert.deepEqual(countOutcomes(responses), {
    ok: responses.length - 1,
    rate_limited: 1,
  });
  const { body, headers } = responses.find(({ status }) => status === 429);
  const { retry_after_ms } = body.error;
  assert.ok(
    retry_after_ms > 0 && retry_after_ms <= windowMs,
    `received retry_after_ms ${retry_after_ms}`
  );
  assert.equal(
    Number(headers.get("Retry-After")),
    Math.ceil(retry_after_ms / 1000)
  );
}

function requestCodeFrom(server, ipAddress) {
  return createTestClient(server).request(
    "POST",
    "/auth/code",
    { email: `${randomUUID()}@example.test` },
    { "X-Forwarded-For": ipAddress }
  );
}

describe("limits", async () => {
  const server = await startSuiteServer();
  const author = await createTestMember(server);
  const messages = await fillConversation(server, author.rooms.main, {
    senders: [author],
    count: 61,
  });
  const countRequests = (limitName, key, count) =>
    runConcurrently(count, () =>
      server.context.rateLimiter.countRequest(limitName, key)
    );

  for (const [name, [limit, windowMs, sendRequest]] of Object.entries(
    MEMBER_LIMITS
  )) {
    it(`allows each member ${limit} ${name}`, async () => {
      const [member, otherMember] = await createMembers(server, 2);
      assertOneRefusal(
        await runConcurrently(limit + 1, (index) =>
          sendRequest(member, messages, index)
        ),
        windowMs
      );
      assert.equal(
        getOutcome(await sendRequest(otherMember, messages, 0)),
        "ok"
      );
    });
  }

  it("allows 20 new threads, not counting refused or existing ones, and 20 search results", async () => {
    const [member, blocker, ...peers] = await createMembers(server, 23);
    const requestThread = ({ id }) =>
      member.request("POST", "/conversations", { member_id: id });
    await blockMember(blocker, member);
    assertError(await requestThread(blocker), "blocked");
    const firstResponse = await requestThread(peers[0]);
    assertOneRefusal(
      [
        firstResponse,
        ...(await Promise.all(peers.slice(1).map(requestThread))),
      ],
      DAY_MS
    );
    assert.equal((await requestThread(peers[0])).status, 200);
    assert.equal(
      (await getField(member, "/members?query=member", "members")).length,
      20
    );
  });

  it("allows 5 sign-in codes per address", async () => {
    const responses = await runConcurrently(6, (index) =>
      createTestClient(server).request("POST", "/auth/code", {
        email: index % 2 ? "limit@example.test" : " LIMIT@example.test",
      })
    );
    assertOneRefusal(responses, 15 * MINUTE_MS);
  });

  for (const [description, getAddress, otherAddress] of [
    [
      "IPv4 address, whatever the client prepends",
      (index) => `198.51.100.${index}, ${index % 2 ? "::ffff:" : ""}192.0.2.1`,
      "::ffff:192.0.2.2",
    ],
    [
      "IPv6 /64 prefix",
      (index) =>
        index % 2 ? `2001:db8::${index}` : `2001:0DB8:0:0:${index}:1:2:3`,
      "2001:db8:0:1::1",
    ],
  ]) {
    it(`allows 30 sign-in codes per ${description}`, async () => {
      assertOneRefusal(
        await runConcurrently(31, (index) =>
          requestCodeFrom(server, getAddress(index))
        ),
        15 * MINUTE_MS
      );
      assert.equal((await requestCodeFrom(server, otherAddress)).status, 204);
    });
  }

  it("ignores X-Forwarded-For when TRUST_PROXY is 0", async (test) => {
    const directServer = await startTestServer({
      environment: server.environment,
      env: { TRUST_PROXY: "0" },
    });
    test.after(directServer.close);
    assertOneRefusal(
      await runConcurrently(31, (index) =>
        requestCodeFrom(directServer, `203.0.113.${index}`)
      ),
      15 * MINUTE_MS
    );
  });

  it("allows each member 1,200 requests, connections and events", async () => {
    const member = await signIn(server, author.email);
    // Sign-up made 2 requests.
    await countRequests("requestsPerMember", author.id, 1195);
    const socket = await member.connectSocket();
    const sendRequests = async () => [
      await member.request("GET", "/me"),
      await socket.sendMessage(author.rooms.adhd, "Hello"),
    ];
    assert.deepEqual(countOutcomes(await sendRequests()), { ok: 2 });
    assert.deepEqual(
      countOutcomes([
        ...(await sendRequests()),
        await attemptConnection(member),
      ]),
      { rate_limited: 3 }
    );
  });

  it("allows each IP address 3,000 requests and connections without a valid token", async () => {
    const client = createTestClient(server, "unknown-token");
    await countRequests("requestsPerIpAddress", client.ipAddress, 2998);
    assert.equal((await client.request("GET", "/health")).status, 200);
    assertError(await attemptConnection(client), "unauthorized");

    assertError(await attemptConnection(client), "rate_limited");
    assertError(await client.request("GET", "/health"), "rate_limited");
    assertError(await client.request("GET", "/me"), "rate_limited");
    assertError(
      await attemptConnection(createTestClient(server)),
      "unauthorized"
    );
    const member = await createTestMember(server);
    assert.equal(
      (
        await member.request("GET", "/me", undefined, {
          "X-Forwarded-For": client.ipAddress,
        })
      ).status,
      200
    );
  });

  it("allows 10 of a member's 15 concurrent connections, and another after a disconnect", async () => {
    const member = await createTestMember(server);
    const results = await runConcurrently(15, () => attemptConnection(member));
    assert.deepEqual(countOutcomes(results), { ok: 10, rate_limited: 5 });
    results.find(({ socket }) => socket).socket.disconnect();
    await waitUntil(async () => (await attemptConnection(member)).socket);
  });

  it("allows a JSON body of 32 KB", async () => {
    const member = await createTestMember(server);
    const sendBody = (length) =>
      member.request(
        "PATCH",
        "/me",
        '{"allows_direct_messages":true}'.padEnd(length),
        { "Content-Type": "application/json" }
      );
    assert.equal((await sendBody(32 * 1024)).status, 200);
    assertError(await sendBody(32 * 1024 + 1), "payload_too_large");
  });

  it("refuses a body declared above 20 MB without waiting for it", async (test) => {
    const { token } = await createTestMember(server);
    const request = http.request(`${server.url}/media`, {
      method: "POST",
      headers: {
        Authorization: `Bearer ${token}`,
        "Content-Type": "multipart/form-data; boundary=x",
        "Content-Length": 20_000_001,
      },
    });
    test.after(() => request.destroy());
    request.flushHeaders();
    const [response] = await once(request, "response", {
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    assert.equal(response.statusCode, 413);
  });

  it("closes a socket that sends a frame above 64 KB", async () => {
    const member = await createTestMember(server);
    const socket = await member.connectSocket();
    assertError(
      await socket.sendMessage(member.rooms.main, "a".repeat(63 * 1024)),
      "invalid_request"
    );
    await assert.rejects(
      socket.sendMessage(member.rooms.main, "a".repeat(64 * 1024)),
      /disconnected/
    );
  });
});
