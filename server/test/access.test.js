import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { describe, it } from "node:test";

import { Socket } from "socket.io";

import { ROUTERS } from "../src/routes/index.js";
import {
  assertError,
  assertFields,
  attemptConnection,
  createModerator,
  createTestClient,
  createTestMember,
  deleteAccount,
  getOutcome,
  ROUTES_BY_ROLE,
  signIn,
  startSuiteServer,
  suspendMember,
} from "./support/index.js";

const ACCESS_ERRORS = [
  "unauthorized",
  "agreement_required",
  "forbidden",
  "suspended",
];
const UNAUTHORIZED = {
  pending: "unauthorized",
  member: "unauthorized",
  moderator: "unauthorized",
};

// The error for each caller, by the role that the route requires.
const EXPECTED_ERRORS = {
  anonymous: UNAUTHORIZED,
  unknownToken: UNAUTHORIZED,
  deleted: UNAUTHORIZED,
  pending: { member: "agreement_required", moderator: "agreement_required" },
  member: { moderator: "forbidden" },
  suspendedModerator: { moderator: "suspended" },
  moderator: {},
};

function listMountedRoutes({ stack = [] }) {
  return stack.flatMap(({ route, handle }) =>
    route
      ? Object.keys(route.methods).flatMap((method) =>
          [route.path].flat().map((path) => `${method.toUpperCase()} ${path}`)
        )
      : listMountedRoutes(handle)
  );
}

function getAccessError(result) {
  return ACCESS_ERRORS.find((code) => code === getOutcome(result));
}

describe("authentication and roles", async () => {
  const server = await startSuiteServer();
  const callerFactories = {
    anonymous: () => createTestClient(server),
    unknownToken: () => createTestClient(server, randomUUID()),
    async deleted() {
      const member = await createTestMember(server);
      await deleteAccount(member);
      return member;
    },
    pending: () => signIn(server, `${randomUUID()}@example.test`),
    member: () => createTestMember(server),
    async suspendedModerator() {
      const moderator = await createModerator(server);
      await suspendMember(await createModerator(server), moderator);
      return moderator;
    },
    moderator: () => createModerator(server),
  };

  it("lists every mounted route in ROUTES_BY_ROLE", () => {
    assert.deepEqual(
      ROUTERS.flatMap(listMountedRoutes).sort(),
      Object.values(ROUTES_BY_ROLE).flat().sort()
    );
  });

  it("handles no client event but message:send", async ({ mock }) => {
    const addListener = mock.method(Socket.prototype, "on");
    await (await createTestMember(server)).connectSocket();
    const eventNames = addListener.mock.calls.map((call) => call.arguments[0]);
    // Socket.IO adds the "error" listener itself.
    assert.deepEqual(eventNames, ["error", "message:send"]);
  });

  for (const [caller, expectedErrors] of Object.entries(EXPECTED_ERRORS)) {
    it(`checks the caller "${caller}" on every route and on connection`, async () => {
      let client = await callerFactories[caller]();
      for (const [role, routes] of Object.entries(ROUTES_BY_ROLE)) {
        for (const route of routes) {
          const [method, path] = route
            .replace(/:\w+/g, randomUUID())
            .split(" ");
          const response = await client.request(method, path);
          assert.equal(getAccessError(response), expectedErrors[role], route);
          assert.ok(response.status < 500, route);
          if (path === "/auth/sign-out")
            client = await callerFactories[caller]();
        }
      }
      assert.equal(
        getOutcome(await attemptConnection(client)),
        expectedErrors.member ?? "ok"
      );
    });
  }

  it("reads the token only from the Authorization header", async () => {
    const { token } = await createTestMember(server);
    assertError(
      await createTestClient(server).request(
        "GET",
        `/me?token=${token}&access_token=${token}`
      ),
      "unauthorized"
    );
  });

  it("answers an unknown route with not_found and protective headers", async () => {
    const response = await createTestClient(server).request("GET", "/unknown");
    assertError(response, "not_found");
    assertFields(Object.fromEntries(response.headers), {
      "cache-control": "private, no-store",
      "x-content-type-options": "nosniff",
      "x-powered-by": undefined,
    });
  });
});
