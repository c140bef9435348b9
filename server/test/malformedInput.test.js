import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { describe, it } from "node:test";

import { EVENTS, MINUTE_MS, normalizeText } from "@porchside/common";
import { connectSocket } from "@porchside/dev/testing/socket.js";
import fc from "fast-check";

import {
  assertForMutatedFields,
  assertProperty,
  DEEP_JSON,
  valueArbitrary,
} from "./support/arbitraries.js";
import {
  assertError,
  createAgreement,
  createModerator,
  createTestMember,
  getOutcome,
  postMessage,
  postPhoto,
  reportMessage,
  ROUTES_BY_ROLE,
  signIn,
  startSuiteServer,
  waitUntil,
} from "./support/index.js";

const REPORT = { reason: "other", note: "Note" };
const REMOVAL = { reason: "spam", expects_open_report: true };

// A valid body or query for each route that takes one.
const VALID_FIELDS = {
  "POST /auth/code": { email: "valid@example.test" },
  "POST /auth/verify": { email: "valid@example.test", code: "123456" },
  "POST /me/agreement": createAgreement(),
  "PATCH /me": {
    allows_direct_messages: true,
    shows_notification_previews: true,
  },
  "POST /me/deletion": { confirmation: "DELETE", erase_messages: true },
  "PUT /me/notification-preferences/:target": { enabled: true },
  "PUT /me/push-token": { token: "device", platform: "ios" },
  "POST /conversations": { member_id: randomUUID() },
  "GET /conversations/:id/messages": { before: 10, limit: 10 },
  "PUT /conversations/:id/read-cursor": { sequence_number: 1 },
  "POST /conversations/:id/reports": REPORT,
  "POST /messages/:id/reports": REPORT,
  "POST /media": { photo: "photo" },
  "GET /media/:path": { size: "small" },
  "GET /members": { query: "member" },
  "GET /moderation/messages/:id/media/:path": { size: "small" },
  "POST /moderation/messages/:id/remove": REMOVAL,
  "POST /moderation/messages/:id/suspend-author": {
    ...REMOVAL,
    duration: "7_days",
    remove_message: true,
    remove_recent_messages: true,
  },
  "POST /moderation/messages/:id/support": { body: "Support" },
  "GET /moderation/actions": { before: 10 },
};

// Content type and body.
const MALFORMED_BODIES = [
  ...[
    "{",
    "null",
    "[]",
    DEEP_JSON,
    `{"email":${DEEP_JSON}}`,
    '{"__proto__":{"a":1}}',
  ].map((body) => ["application/json", body]),
  ["application/json; charset=unknown", "{}"],
  ["text/plain", "text"],
  ["multipart/form-data", "--x"],
  [
    "multipart/form-data; boundary=x",
    '--x\r\nContent-Disposition: form-data; name="photo"; filename="a"\r\n\r\ntruncated',
  ],
  [
    "multipart/form-data; boundary=x",
    '--x\r\nContent-Disposition: form-data; name=""\r\n\r\na\r\n--x--',
  ],
];

function encodeUrlValue(value) {
  const text =
    typeof value === "string" ? value : String(JSON.stringify(value));
  // The bytes of a lone surrogate are not valid UTF-8.
  return text.isWellFormed() ? encodeURIComponent(text) : "%ED%A0%80";
}

function buildRequest(route, fields) {
  const [method, pattern] = route.split(" ");
  const path = pattern.replace(/:(\w+)/g, (match, name) =>
    encodeUrlValue(fields[name])
  );
  if (method !== "GET") return [method, path, fields];
  const query = Object.entries(fields).map(
    ([name, value]) => `${name}=${encodeUrlValue(value)}`
  );
  return [method, `${path}?${query.join("&")}`];
}

function assertHandled(response) {
  assert.ok(response.status < 500, `received status ${response.status}`);
  assert.notEqual(getOutcome(response), "rate_limited");
  if (response.status >= 400) assertError(response, getOutcome(response));
}

describe("malformed input", async () => {
  const server = await startSuiteServer();

  // Gives the path parameters real records, so that requests reach the controllers.
  async function createCaller(route) {
    const [caller, author] = await Promise.all([
      createModerator(server),
      createTestMember(server),
    ]);
    if (!route.includes(":")) return { caller, parameters: {} };
    const threadId = await author.openThread(caller);
    const message = await (route.includes(":path")
      ? postPhoto(author, threadId)
      : author.sendMessageOrThrow(threadId, "Hello"));
    if (route.includes("/moderation")) await reportMessage(caller, message);
    const ids = { conversations: threadId, members: author.id, actions: 1 };
    const values = {
      member_id: author.id,
      path: message.photo_path,
      emoji: "hug",
      target: "dm",
    };
    const parameters = Array.from(
      route.matchAll(/(\w+)\/:(\w+)/g),
      ([, collection, name]) => [
        name,
        values[name] ?? ids[collection] ?? message.id,
      ]
    );
    return { caller, parameters: Object.fromEntries(parameters) };
  }

  async function checkRequest(client, ...requestArguments) {
    await server.pool.query("DELETE FROM rate_limits");
    assertHandled(await client.request(...requestArguments));
  }

  const routes = Object.values(ROUTES_BY_ROLE).flat();
  const hasInput = (route) => route in VALID_FIELDS || route.includes(":");

  for (const route of routes.filter(hasInput)) {
    it(`handles any value in each field of ${route}`, async () => {
      const { caller, parameters } = await createCaller(route);
      const client =
        route === "POST /me/agreement"
          ? await signIn(server, "pending@example.test")
          : caller;
      await assertForMutatedFields(
        { ...VALID_FIELDS[route], ...parameters },
        8,
        (fields) => checkRequest(client, ...buildRequest(route, fields))
      );
    });
  }

  it("handles malformed bodies and queries on every route", async () => {
    let caller = await createModerator(server);
    for (const route of routes) {
      const [method, path] = route.replace(/:\w+/g, randomUUID()).split(" ");
      await checkRequest(
        caller,
        method,
        `${path}?%&query=a&query=b&size[]=%00&before[__proto__]=1`
      );
      for (const [contentType, body] of method === "GET"
        ? []
        : MALFORMED_BODIES) {
        await checkRequest(caller, method, path, body, {
          "Content-Type": contentType,
        });
      }
      if (path === "/auth/sign-out") caller = await createModerator(server);
    }
  });

  it("acknowledges any value in each field of message:send", async () => {
    const member = await createTestMember(server);
    const socket = await member.connectSocket();
    const { id, conversation_id, client_id } = await postMessage(member);
    const validFields = {
      conversation_id,
      client_id,
      body: "Hello",
      photo_path: null,
      reply_to_message_id: id,
      is_sensitive: false,
    };
    await assertForMutatedFields(validFields, 50, async (payload) => {
      server.clock.advance(MINUTE_MS);
      if (payload.client_id === client_id) payload.client_id = randomUUID();
      const { message, error } = await socket.emitWithAck(
        "message:send",
        payload
      );
      if (error) assert.match(error.code, /^(invalid_request|not_found)$/);
      else assert.equal(message.body, normalizeText(payload.body));
    });
  });

  it("survives any arguments to any event, with or without a callback", async () => {
    const socket = await (await createTestMember(server)).connectSocket();
    const argumentArbitrary = fc.oneof(valueArbitrary, fc.uint8Array());
    await assertProperty(
      fc.tuple(
        fc.constantFrom(
          ...Object.values(EVENTS),
          "error",
          "messages:committed",
          "__proto__",
          1
        ),
        fc.array(argumentArbitrary, { maxLength: 3 })
      ),
      async ([eventName, eventArguments]) => {
        socket.emit(eventName, ...eventArguments);
        socket.emit("message:send", ...eventArguments);
        assertError(
          await socket.emitWithAck("message:send", ...eventArguments),
          "invalid_request"
        );
      },
      { numRuns: 200 }
    );
  });

  it("refuses a connection with any value as its token", () =>
    assertProperty(
      valueArbitrary,
      (token) =>
        assert.rejects(
          connectSocket(server.url, token),
          ({ data }) => data.code === "unauthorized"
        ),
      { numRuns: 40 }
    ));

  it("survives malformed and deeply nested packets", async () => {
    const member = await createTestMember(server);
    const packets = [
      `2["message:send",{"body":${DEEP_JSON}}]`,
      `51-["message:send",${DEEP_JSON}]`,
      '51-["message:send",{"_placeholder":true,"num":"splice"}]',
      '2[{"toString":1}]',
      '2["disconnect"]',
      "0/unknown,",
      "31[]",
    ];
    await assertProperty(
      fc
        .tuple(fc.nat(7), fc.oneof(fc.json(), fc.string()))
        .map((parts) => parts.join("")),
      async (packet) => {
        const socket = await member.connectSocket();
        socket.io.engine.write(packet);
        // The first may be an attachment. The second is never expected, and closes the socket.
        socket.io.engine.write(Buffer.from("a")).write(Buffer.from("b"));
        await waitUntil(() => socket.disconnected);
      },
      { numRuns: 30, examples: packets.map((packet) => [packet]) }
    );
    assert.equal((await postMessage(member)).body, "Hello");
    assert.deepEqual(
      server.logs.filter(({ err }) => err),
      []
    );
  });
});
