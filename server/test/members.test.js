import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { describe, it } from "node:test";

import {
  assertError,
  assertFields,
  blockMember,
  createMembers,
  createModerator,
  createTestMember,
  deleteAccount,
  flushEvents,
  getField,
  getIds,
  getMessage,
  getOutcome,
  postMessage,
  runConcurrently,
  startSuiteServer,
  suspendMember,
} from "./support/index.js";

async function searchNames(member, query) {
  const members = await getField(
    member,
    `/members?query=${encodeURIComponent(query)}`,
    "members"
  );
  return members.map(({ display_name }) => display_name);
}

function getProfile(viewer, { id }) {
  return getField(viewer, `/members/${id}`, "member");
}

describe("members and blocks", async () => {
  const server = await startSuiteServer();
  const createNamedMembers = (names) =>
    Promise.all(
      names.map((displayName) => createTestMember(server, { displayName }))
    );

  it("shows only the name, role and join month, also of a suspended member", async () => {
    const [viewer, member] = await createMembers(server, 2);
    await suspendMember(await createModerator(server), member);
    const expectedProfile = {
      id: member.id,
      display_name: member.displayName,
      role: "member",
      joined_month: member.user.agreed_at.slice(0, 7),
      is_blocked: false,
    };
    assert.deepEqual(await getProfile(viewer, member), expectedProfile);
    assert.deepEqual(
      await getField(viewer, `/members?query=${member.displayName}`, "members"),
      [expectedProfile]
    );
  });

  it("searches names without case, prefixes first, with _ and % literal", async () => {
    const [viewer] = await createNamedMembers([
      "river_self",
      "River_Bend",
      "riverxbend",
      "a_river",
    ]);
    for (const [query, expectedNames] of [
      ["RIVER", ["River_Bend", "riverxbend", "a_river"]],
      [" @ri ", ["River_Bend", "riverxbend"]],
      ["r_b", ["River_Bend"]],
      ["r%d", []],
      ["%", []],
      ["ver\\", []],
      ["", []],
      ["a_river@example.test", []],
    ]) {
      assert.deepEqual(
        await searchNames(viewer, query),
        expectedNames,
        `query "${query}"`
      );
    }
  });

  it("hides both members from the picker and tells only the blocker", async () => {
    const [blocker, blocked] = await createNamedMembers([
      "pair_blocker",
      "pair_blocked",
    ]);
    const blockerSocket = await blocker.connectSocket();
    const blockedSocket = await blocked.connectSocket();
    const profileBeforeBlock = await getProfile(blocked, blocker);
    await runConcurrently(2, () => blockMember(blocker, blocked));

    assert.deepEqual(await blockerSocket.waitForEvent("blocks:changed"), {
      member_id: blocked.id,
      is_blocked: true,
    });
    assert.deepEqual(getIds(await getField(blocker, "/blocks", "members")), [
      blocked.id,
    ]);
    assert.equal((await getProfile(blocker, blocked)).is_blocked, true);
    assert.deepEqual(await getField(blocked, "/blocks", "members"), []);
    assert.deepEqual(await getProfile(blocked, blocker), profileBeforeBlock);
    assert.deepEqual(await searchNames(blocker, "pair"), []);
    assert.deepEqual(await searchNames(blocked, "block"), []);
    await flushEvents(blockedSocket);
    assert.deepEqual(blockedSocket.events, []);
  });

  it("lets only the blocker unblock, which restores everything", async () => {
    const [blocker, blocked] = await createNamedMembers([
      "undo_blocker",
      "undo_blocked",
    ]);
    const threadId = await blocked.openThread(blocker);
    await blocked.sendMessageOrThrow(threadId, "Before the block");
    await blockMember(blocker, blocked);
    const message = await postMessage(blocked, "During the block");
    await blocked.requestOrThrow("DELETE", `/blocks/${blocker.id}`);
    assertError(await blocked.sendMessage(threadId, "Hello"), "blocked");

    await blocker.requestOrThrow("DELETE", `/blocks/${blocked.id}`);
    assert.deepEqual(await getMessage(blocker, message), message);
    const [thread] = await getField(blocker, "/conversations", "conversations");
    assertFields(thread, { id: threadId, unread_count: 1 });
    assert.deepEqual(await searchNames(blocker, "undo"), ["undo_blocked"]);
    assert.equal(
      getOutcome(await blocked.sendMessage(threadId, "Hello")),
      "ok"
    );
  });

  it("refuses to block the caller or an unknown id", async () => {
    const member = await createTestMember(server);
    assertError(
      await member.request("PUT", `/blocks/${member.id}`),
      "invalid_request"
    );
    assertError(
      await member.request("PUT", `/blocks/${randomUUID()}`),
      "not_found"
    );
  });

  it("keeps the blocks of a deleted account fixed, so that they cannot link its posts", async () => {
    const [author, blocker, observer] = await createMembers(server, 3);
    const message = await postMessage(author);
    await blockMember(blocker, author);
    await deleteAccount(author);
    await blockMember(observer, author);
    await blocker.requestOrThrow("DELETE", `/blocks/${author.id}`);
    assert.equal((await getMessage(observer, message)).body, "Hello");
    assertError(
      await blocker.request("GET", `/messages/${message.id}`),
      "not_found"
    );
    assert.deepEqual(await getField(blocker, "/blocks", "members"), []);
  });
});
