import assert from "node:assert/strict";
import { describe, it } from "node:test";

import {
  assertError,
  assertOmits,
  createAgreement,
  createTestMember,
  getHistory,
  postMessage,
  signIn,
  startSuiteServer,
  waitUntil,
} from "./support/index.js";

describe("logs", async () => {
  const server = await startSuiteServer();

  it("records a request's route pattern but no id, address, code, token or text", async () => {
    const member = await createTestMember(server);
    const { id, conversation_id } = await postMessage(member, "Private text");
    await member.request("PATCH", "/me", '{"Private text', {
      "Content-Type": "application/json",
    });
    await member.request("GET", "/members?query=Private+text");
    await getHistory(member, conversation_id);

    const entry = await waitUntil(() =>
      server.logs.find(({ route }) => route === "/conversations/:id/messages")
    );
    assert.deepEqual(Object.keys(entry).sort(), [
      "hostname",
      "level",
      "method",
      "msg",
      "pid",
      "reqId",
      "responseTime",
      "route",
      "status",
      "time",
    ]);
    assertOmits(server.logs, [
      "Private",
      id,
      conversation_id,
      member.id,
      member.email,
      member.token,
      member.ipAddress,
      `"${server.mails[0].code}"`,
    ]);
  });

  it("answers a database fault with internal_error and logs it without the row", async () => {
    const member = await createTestMember(server);
    const client = await signIn(server, "private.address@example.test");
    await server.pool.query(
      `ALTER TABLE messages ADD CHECK (body <> 'Private fault');
       ALTER TABLE users ADD CHECK (display_name <> 'private_name')`
    );
    const results = [
      await member.sendMessage(member.rooms.main, "Private fault"),
      await client.request(
        "POST",
        "/me/agreement",
        createAgreement({ display_name: "private_name" })
      ),
    ];
    for (const result of results)
      assertError(result, "internal_error", {
        message: "Something went wrong on our side. Please try again.",
      });
    assert.equal(
      server.logs.filter(({ err }) => err?.code === "23514").length,
      2
    );
    assertOmits(server.logs, [
      "Private fault",
      "private.address",
      "private_name",
    ]);
  });
});
