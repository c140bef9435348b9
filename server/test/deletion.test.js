import assert from "node:assert/strict";
import { describe, it } from "node:test";

import { FORMER_MEMBER } from "@porchside/common";

import {
  assertError,
  assertFields,
  assertOmits,
  blockMember,
  createMembers,
  createTestMember,
  deleteAccount,
  dumpTables,
  flushEvents,
  getConversation,
  getIds,
  getMessage,
  postMessage,
  postPhoto,
  registerPushToken,
  reportMessage,
  runMaintenanceAfterDays,
  signIn,
  startSuiteServer,
  waitUntil,
} from "./support/index.js";

describe("account deletion and export", async () => {
  const server = await startSuiteServer();

  it("requires the confirmation DELETE", async () => {
    const member = await createTestMember(server);
    for (const confirmation of ["delete", "", undefined]) {
      assertError(
        await member.request("POST", "/me/deletion", { confirmation }),
        "invalid_request",
        { field: "confirmation" }
      );
    }
    assert.equal((await member.request("GET", "/me")).status, 200);
  });

  it("ends every session, socket and push token and erases the identity at once", async () => {
    const member = await createTestMember(server, {
      displayName: "leaving_soon",
      birthDate: "1971-03-09",
    });
    const devices = [member, await signIn(server, member.email)];
    const sockets = await Promise.all(
      devices.map((device) => device.connectSocket())
    );
    await registerPushToken(devices[1], "leaving-device");
    await deleteAccount(member);

    await waitUntil(() => sockets.every((socket) => socket.disconnected));
    for (const device of devices)
      assertError(await device.request("GET", "/me"), "unauthorized");
    assertOmits(await dumpTables(server), [
      "leaving_soon",
      "1971-03-09",
      "leaving-device",
    ]);
  });

  it("shows posts as Former member and starts a fresh sign-up for the address", async () => {
    const [member, reader] = await createMembers(server, 2);
    const socket = await reader.connectSocket();
    const message = await postPhoto(
      member,
      member.rooms.main,
      "This text stays"
    );
    await deleteAccount(member);
    assert.deepEqual(await socket.waitForEvent("member:deleted"), {
      member_id: member.id,
      has_erased_messages: false,
    });
    assertError(
      await reader.request("GET", `/members/${member.id}`),
      "not_found"
    );

    assert.equal((await signIn(server, member.email)).isNew, true);
    const newMember = await createTestMember(server, {
      email: member.email,
      displayName: member.displayName,
    });
    await runMaintenanceAfterDays(server, 0);
    assert.notEqual(newMember.id, member.id);
    assertFields(await getMessage(newMember, message), {
      sender: FORMER_MEMBER,
      body: "This text stays",
      photo_path: null,
    });
  });

  it("makes threads read-only and tells only their members about someone who never posted", async () => {
    const [member, peer, outsider] = await createMembers(server, 3);
    const peerSocket = await peer.connectSocket();
    const outsiderSocket = await outsider.connectSocket();
    const threadId = await member.openThread(peer);
    await member.sendMessageOrThrow(threadId, "Goodbye");
    await deleteAccount(member);

    const thread = await getConversation(peer, threadId);
    assertFields(thread, { member: FORMER_MEMBER, is_read_only: true });
    assertOmits(thread, [member.id]);
    assertError(await peer.sendMessage(threadId, "Wait"), "blocked");
    await peerSocket.waitForEvent("member:deleted");
    await flushEvents(outsiderSocket);
    assert.deepEqual(outsiderSocket.events, []);
  });

  it("exports the member's own data and nobody else's", async () => {
    const member = await createTestMember(server, { birthDate: "1984-02-29" });
    const [peer, blocker] = await createMembers(server, 2);
    const threadId = await member.openThread(peer);
    const post = await postMessage(member, "My post");
    server.clock.advance(1000);
    await member.sendMessageOrThrow(threadId, "My direct message");
    const peerMessage = await peer.sendMessageOrThrow(threadId, "Their words");
    await member.requestOrThrow(
      "PUT",
      `/messages/${peerMessage.id}/reactions/hug`
    );
    await member.requestOrThrow("PUT", "/me/notification-preferences/ptsd", {
      enabled: false,
    });
    await reportMessage(member, peerMessage, { note: "My note" });
    await reportMessage(peer, post, { note: "Their note" });
    await blockMember(member, peer);
    await blockMember(blocker, member);

    const data = await member.requestOrThrow("GET", "/me/export");
    const created_at = server.clock.now().toISOString();
    assertFields(data, {
      exported_at: created_at,
      profile: { ...member.user, birth_date: "1984-02-29", us_confirmed: true },
      reactions: [{ message_id: peerMessage.id, emoji: "hug", created_at }],
      reports: [
        {
          message_id: peerMessage.id,
          reason: "spam",
          note: "My note",
          status: "open",
          created_at,
        },
      ],
      notices: [],
    });
    assert.deepEqual(
      data.messages.map(({ room_title, body }) => [room_title, body]),
      [
        ["Main", "My post"],
        [null, "My direct message"],
      ]
    );
    assert.deepEqual(getIds(data.blocks), [peer.id]);
    assertFields(data.preferences, { all: true, ptsd: false });
    assertOmits(data, ["Their words", "Their note", peer.email, blocker.id]);
  });
});
