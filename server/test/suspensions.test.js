import assert from "node:assert/strict";
import { describe, it } from "node:test";

import { DAY_MS } from "@porchside/common";

import {
  assertError,
  assertFields,
  blockMember,
  createMembers,
  createModerator,
  createTestMember,
  deleteAccount,
  getActions,
  getField,
  getMessage,
  getOutcome,
  postMessage,
  reportMessage,
  requestSignInCode,
  reviewMessage,
  runMaintenanceAfterDays,
  signIn,
  startSuiteServer,
  suspendMember,
  undoAction,
} from "./support/index.js";

function getUser(client) {
  return getField(client, "/me", "user");
}

describe("suspensions", async () => {
  const server = await startSuiteServer();
  const moderator = await createModerator(server);
  const getTimeInSevenDays = () =>
    new Date(server.clock.now().getTime() + 7 * DAY_MS).toISOString();
  const liftSuspension = ({ id }) =>
    moderator.request("DELETE", `/moderation/suspensions/${id}`);

  async function findSuspension({ id }) {
    const suspensions = await getField(
      moderator,
      "/moderation/suspensions",
      "suspensions"
    );
    return suspensions.find(({ member }) => member.id === id);
  }

  it("refuses writes at once, also on an open socket, and ends after 7 days", async () => {
    const [member, peer] = await createMembers(server, 2);
    const socket = await member.connectSocket();
    const { id } = await postMessage(peer);
    const suspended_until = getTimeInSevenDays();
    const sendMessage = () => socket.sendMessage(member.rooms.main, "Hello");
    await suspendMember(moderator, member);

    for (const result of [
      await sendMessage(),
      await member.request("PUT", `/messages/${id}/reactions/hug`),
      await member.request("POST", "/conversations", { member_id: peer.id }),
      await member.uploadPhoto(),
    ]) {
      assertError(result, "suspended", { suspended_until });
    }
    assertFields((await socket.waitForEvent("user:changed")).user, {
      status: "suspended",
      suspended_until,
    });
    assertFields(await socket.waitForEvent("notice:new"), {
      kind: "suspension",
      reason: "spam",
      suspended_until,
      support_email: server.env.SUPPORT_EMAIL,
    });
    assertFields(await findSuspension(member), {
      suspended_until,
      reason: "spam",
    });
    assertFields((await signIn(server, member.email)).user, {
      status: "suspended",
      suspended_until,
    });

    server.clock.advance(7 * DAY_MS - 1);
    assertError(await sendMessage(), "suspended");
    server.clock.advance(1);
    assert.equal(getOutcome(await sendMessage()), "ok");
    assertFields(await getUser(member), {
      status: "active",
      suspended_until: null,
    });
    assert.equal(await findSuspension(member), undefined);
  });

  it("refuses new sign-ins when permanent, but allows reading, reporting, blocking and deletion", async () => {
    const [member, peer] = await createMembers(server, 2);
    const message = await postMessage(peer);
    await suspendMember(moderator, member, "permanent");
    const code = await requestSignInCode(server, member.email);
    assertError(
      await member.request("POST", "/auth/verify", {
        email: member.email,
        code,
      }),
      "suspended",
      { suspended_until: null }
    );
    assert.deepEqual(await getMessage(member, message), message);
    assert.equal((await reportMessage(member, message)).status, 201);
    await blockMember(member, peer);
    await deleteAccount(member);
    assertError(await member.request("GET", "/me"), "unauthorized");
  });

  it("keeps the longest suspension in force until that one is undone", async () => {
    const member = await createTestMember(server);
    const message = await postMessage(member);
    await suspendMember(moderator, member, "permanent");
    const [permanentSuspension] = await getActions(moderator, member);
    assert.equal(
      (await reviewMessage(moderator, message, "suspend-author")).status,
      204
    );
    const [temporarySuspension] = await getActions(moderator, member);
    assertFields(await getUser(member), {
      status: "suspended",
      suspended_until: null,
    });
    assertFields((await getField(member, "/me/notices", "notices")).at(-1), {
      kind: "suspension",
      suspended_until: null,
    });

    await undoAction(moderator, permanentSuspension);
    assertFields(await getUser(member), {
      status: "suspended",
      suspended_until: getTimeInSevenDays(),
    });
    await undoAction(moderator, temporarySuspension);
    assert.equal((await getUser(member)).status, "active");
  });

  it("lifts every suspension of a member once", async () => {
    const member = await createTestMember(server);
    const message = await postMessage(member);
    await suspendMember(moderator, member, "permanent");
    await reviewMessage(moderator, message, "suspend-author");
    assert.equal((await liftSuspension(member)).status, 204);
    assertError(await liftSuspension(member), "already_reviewed");
    assert.equal(
      getOutcome(await member.sendMessage(member.rooms.main, "Back")),
      "ok"
    );
    assert.equal(
      (await getField(member, "/me/notices", "notices")).at(-1).kind,
      "reinstatement"
    );
    assert.equal((await getActions(moderator, member))[0].kind, "reinstate");
  });

  it("notifies moderators of an author's account deletion and refuses to suspend that author", async () => {
    const [author, reporter] = await createMembers(server, 2);
    const message = await postMessage(author);
    await reportMessage(reporter, message);
    const socket = await moderator.connectSocket();
    await deleteAccount(author);
    await socket.waitForEvent("moderation:changed");

    const response = await reviewMessage(moderator, message, "suspend-author");
    assertError(response, "forbidden");
    assert.match(response.body.error.message, /Remove the message instead/);
    assert.equal((await getMessage(reporter, message)).status, "visible");
    assert.equal(
      (await reviewMessage(moderator, message, "remove")).status,
      204
    );
  });

  it("refuses to lift or undo the suspension of a deleted account", async () => {
    const member = await createTestMember(server);
    await suspendMember(moderator, member);
    const [suspension] = await getActions(moderator, member);
    await deleteAccount(member);
    assertError(await liftSuspension(member), "not_found");
    assertError(await undoAction(moderator, suspension), "already_reviewed");
  });

  for (const [duration, dayCount, expectedStatus] of [
    ["7_days", 6, "suspended"],
    ["7_days", 7, "active"],
    ["permanent", 29, "suspended"],
    ["permanent", 30, "active"],
  ]) {
    it(`starts a new account ${expectedStatus} ${dayCount} days after deletion under a ${duration} suspension`, async () => {
      const member = await createTestMember(server);
      await suspendMember(moderator, member, duration);
      const { suspended_until } = await getUser(member);
      await deleteAccount(member);
      await runMaintenanceAfterDays(server, dayCount);
      const { user } = await createTestMember(server, { email: member.email });
      assertFields(user, {
        status: expectedStatus,
        suspended_until: expectedStatus === "active" ? null : suspended_until,
      });
    });
  }
});
