import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { describe, it } from "node:test";

import { MINUTE_MS } from "@porchside/common";

import { disconnectRevokedSessions } from "../src/controllers/sessions.js";
import {
  assertError,
  assertFields,
  assertOmits,
  attemptConnection,
  countOutcomes,
  createAgreement,
  createTestClient,
  createTestMember,
  dumpTables,
  getIds,
  getOutcome,
  requestSignInCode,
  runConcurrently,
  signIn,
  startSuiteServer,
  waitUntil,
} from "./support/index.js";

function createEmail() {
  return `${randomUUID()}@example.test`;
}

function getWrongCode(code) {
  return code === "000000" ? "000001" : "000000";
}

describe("sign-in", async () => {
  const server = await startSuiteServer();
  const requestCode = (email) =>
    createTestClient(server).request("POST", "/auth/code", { email });
  const verifyCode = (email, code) =>
    createTestClient(server).request("POST", "/auth/verify", { email, code });

  it("trims and lowercases the address and accepts a pasted code", async () => {
    assert.equal((await requestCode(" Member@Example.TEST ")).status, 204);
    const { to, code } = server.mails.at(-1);
    assert.deepEqual(to, ["member@example.test"]);
    const { body } = await verifyCode(
      "MEMBER@example.test\n",
      ` ${code.slice(0, 3)} ${code.slice(3)}`
    );
    assert.equal(body.isNew, true);
    assertFields(body.user, {
      email: "member@example.test",
      display_name: null,
      role: "member",
    });
  });

  it("sends a six-digit code in a mail that does not mention mental health", async () => {
    await requestCode(createEmail());
    const { subject, text, code } = server.mails.at(-1);
    assert.match(code, /^\d{6}$/);
    assert.doesNotMatch(subject + text, /mental|health|support|peer|crisis/i);
  });

  it("answers alike for a known and an unknown address", async () => {
    const { email } = await createTestMember(server);
    for (const address of [email, createEmail()]) {
      assertError(await verifyCode(address, "123456"), "invalid_code");
      assertFields(await requestCode(address), { status: 204, body: null });
    }
    const [knownText, unknownText] = server.mails
      .slice(-2)
      .map(({ text, code }) => text.replace(code, ""));
    assert.equal(knownText, unknownText);
  });

  it("refuses anything but one address and sends no mail", async () => {
    const mailCount = server.mails.length;
    for (const email of [
      "",
      "member",
      "a@example.test, b@example.test",
      "a@example.test\r\nBcc: b@example.test",
      "Name <a@example.test>",
    ]) {
      assertError(await requestCode(email), "invalid_request", {
        field: "email",
      });
    }
    assert.equal(server.mails.length, mailCount);
  });

  it("expires a code after 10 minutes", async () => {
    const emails = [createEmail(), createEmail()];
    const codes = await Promise.all(
      emails.map((email) => requestSignInCode(server, email))
    );
    server.clock.advance(10 * MINUTE_MS - 1);
    assert.equal((await verifyCode(emails[0], codes[0])).status, 200);
    server.clock.advance(1);
    assertError(await verifyCode(emails[1], codes[1]), "expired_code");
  });

  it("accepts the code on attempt 5 but not on attempt 6", async () => {
    for (const [failureCount, expectedOutcome] of [
      [4, "ok"],
      [5, "expired_code"],
    ]) {
      const email = createEmail();
      const code = await requestSignInCode(server, email);
      await runConcurrently(failureCount, () =>
        verifyCode(email, getWrongCode(code))
      );
      assert.equal(getOutcome(await verifyCode(email, code)), expectedOutcome);
    }
  });

  it("compares only 5 of 30 concurrent attempts", async () => {
    const email = createEmail();
    const code = await requestSignInCode(server, email);
    const responses = await runConcurrently(30, () =>
      verifyCode(email, getWrongCode(code))
    );
    assert.deepEqual(countOutcomes(responses), {
      invalid_code: 5,
      expired_code: 25,
    });
  });

  it("accepts a code once, also when it is submitted concurrently", async () => {
    const email = createEmail();
    const code = await requestSignInCode(server, email);
    const responses = await runConcurrently(5, () => verifyCode(email, code));
    assert.deepEqual(countOutcomes(responses), { ok: 1, invalid_code: 4 });
  });

  it("replaces the code and its attempt count with a new code", async () => {
    const email = createEmail();
    const oldCode = await requestSignInCode(server, email);
    await runConcurrently(4, () => verifyCode(email, getWrongCode(oldCode)));
    const newCode = await requestSignInCode(server, email);
    assertError(await verifyCode(email, oldCode), "invalid_code");
    assert.equal((await verifyCode(email, newCode)).status, 200);
  });

  it("keeps the previous code and the address's allowance while SMTP fails", async () => {
    const email = createEmail();
    const code = await requestSignInCode(server, email);
    server.setMailRejecting(true);
    const responses = [];
    for (let index = 0; index < 6; index += 1)
      responses.push(await requestCode(email));
    server.setMailRejecting(false);
    assert.deepEqual(countOutcomes(responses), { service_unavailable: 6 });
    assert.equal((await verifyCode(email, code)).status, 200);
    assert.deepEqual(
      countOutcomes(await runConcurrently(5, () => requestCode(email))),
      { ok: 4, rate_limited: 1 }
    );
  });

  it("stores no code, token or unverified address in clear text", async () => {
    const { token } = await createTestMember(server);
    const email = createEmail();
    const code = await requestSignInCode(server, email);
    const tables = await dumpTables(server);
    assertOmits(tables, [token, email]);
    assertOmits(tables["public.sign_in_codes"], [code]);
  });

  it("returns isNew until the agreement is accepted", async () => {
    const email = createEmail();
    const firstSession = await signIn(server, email);
    assert.equal((await signIn(server, email)).isNew, true);
    const { user } = await firstSession.requestOrThrow(
      "POST",
      "/me/agreement",
      createAgreement()
    );
    assertFields(await signIn(server, email), { isNew: false, user });
  });

  it("revokes only the session that signs out and disconnects its sockets", async () => {
    const member = await createTestMember(server);
    const otherDevice = await signIn(server, member.email);
    const socket = await member.connectSocket();
    const otherSocket = await otherDevice.connectSocket();
    await member.requestOrThrow("POST", "/auth/sign-out");
    await waitUntil(() => socket.disconnected);
    assertError(await member.request("GET", "/me"), "unauthorized");
    assertError(await attemptConnection(member), "unauthorized");
    assert.equal(
      getOutcome(
        await otherSocket.sendMessage(member.rooms.main, "Still here")
      ),
      "ok"
    );
  });

  it("refuses a send on a socket whose revocation was missed, and disconnects it at the next check", async () => {
    const member = await createTestMember(server);
    const socket = await member.connectSocket();
    const { rows } = await server.pool.query(
      "DELETE FROM sessions WHERE user_id = $1 RETURNING id",
      [member.id]
    );
    assertError(
      await socket.sendMessage(member.rooms.main, "Hello"),
      "unauthorized"
    );
    await disconnectRevokedSessions(server.context, getIds(rows));
    await waitUntil(() => socket.disconnected);
  });
});
