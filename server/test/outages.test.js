import assert from "node:assert/strict";
import { mkdir, rm, writeFile } from "node:fs/promises";
import { describe, it } from "node:test";

import { EVENTS } from "@porchside/common";

import { startDevice } from "../../app/test/sync/support/startDevice.js";
import {
  assertError,
  assertFields,
  attemptConnection,
  createMembers,
  createTestClient,
  createTestEnvironment,
  createTestMember,
  getHistory,
  holdLocks,
  postMessage,
  postPhoto,
  signIn,
  startServerProcess,
  startTcpProxy,
  waitUntil,
} from "./support/index.js";
import { routeMember, startCluster } from "./support/processes.js";

const CLEAN_EXIT = { exitCode: 0, stderr: "" };
const RECOVERY_OPTIONS = { timeoutMs: 40_000 };

/** Resolves to a new socket of `member` once the server has closed `socket` to force a catch-up. */
async function reconnectAfterRecovery(member, socket) {
  await waitUntil(() => socket.disconnected, RECOVERY_OPTIONS);
  return waitUntil(
    async () => (await attemptConnection(member)).socket,
    RECOVERY_OPTIONS
  );
}

async function assertUnavailable(member, socket) {
  const results = await Promise.all([
    member.request("GET", "/health"),
    member.request("GET", "/rooms"),
    socket.sendMessage(member.rooms.main, "During the outage"),
    attemptConnection(member),
  ]);
  for (const result of results) assertError(result, "service_unavailable");
}

async function assertLiveDelivery(sender, socket) {
  const message = await postMessage(sender, "After the outage");
  await socket.waitForEvent(EVENTS.messageNew, ({ id }) => id === message.id);
}

// The first test mostly waits for the production timeouts, so the others run beside it.
describe("an outage", { concurrency: 2, timeout: 120_000 }, () => {
  it("of a silent database gives 503, releases locks and ends without a restart", async (test) => {
    const [server, otherServer] = await startCluster(test, 2);
    const member = await createTestMember(server);
    const otherMember = await createTestMember(otherServer);
    const socket = await member.connectSocket();

    // The network fails while the send's transaction holds the room's lock.
    const lock = await holdLocks(
      server,
      "SELECT FROM conversations WHERE id = $1 FOR NO KEY UPDATE",
      [member.rooms.anxiety]
    );
    const interruptedSend = socket.sendMessage(member.rooms.anxiety, "First");
    await lock.waitForBlockedQueries(1);
    server.databaseProxy.dropPackets();
    server.databaseProxy.pause();
    await lock.commit();
    const [message, acknowledgement] = await Promise.all([
      otherMember.sendMessageOrThrow(member.rooms.anxiety, "Second"),
      interruptedSend,
      assertUnavailable(member, socket),
    ]);
    assertError(acknowledgement, "service_unavailable");

    server.databaseProxy.resume();
    await assertLiveDelivery(
      otherMember,
      await reconnectAfterRecovery(member, socket)
    );
    assert.deepEqual(await getHistory(member, member.rooms.anxiety), [message]);
  });

  it("of a refusing database gives 503, and the app then receives what it missed", async (test) => {
    const [server, otherServer] = await startCluster(test, 2);
    const [member, sender] = await createMembers(server, 2);
    const otherMember = routeMember(sender, otherServer);
    const socket = await member.connectSocket();
    const deletedMessage = await postMessage(otherMember, "Deleted text");
    const device = await startDevice(server, member);
    test.after(device.stop);
    await device.openConversation(member.rooms.main);

    server.databaseProxy.disconnect();
    await assertUnavailable(member, socket);
    await otherMember.requestOrThrow(
      "DELETE",
      `/messages/${deletedMessage.id}`
    );
    await postMessage(otherMember, "Missed text");

    server.databaseProxy.resume();
    await waitUntil(() =>
      device.getBodies(member.rooms.main).includes("Missed text")
    );
    assert.deepEqual(device.getBodies(member.rooms.main), [
      null,
      "Missed text",
    ]);
    await assertLiveDelivery(
      otherMember,
      await reconnectAfterRecovery(member, socket)
    );
    await assertLiveDelivery(member, await otherMember.connectSocket());
    assertFields(await server.stop(), CLEAN_EXIT);
  });

  it("does not prevent a clean exit while the LISTEN connection is being replaced", async (test) => {
    const [server] = await startCluster(test, 1);
    const hasLog = (text) => server.logs.some(({ msg }) => msg === text);
    server.logs.splice(0);
    server.databaseProxy.disconnect();
    server.databaseProxy.pause();
    await waitUntil(() => hasLog("broadcast connection opening"));
    const exit = server.stop();
    await waitUntil(() => hasLog("server stopping"));
    server.databaseProxy.resume();
    assertFields(await exit, CLEAN_EXIT);
  });

  it("of SMTP or of the media directory fails only sign-in or uploads", async (test) => {
    const environment = await createTestEnvironment();
    const smtpProxy = await startTcpProxy({ url: environment.env.SMTP_URL });
    const server = await startServerProcess({
      environment,
      env: { SMTP_URL: smtpProxy.url },
    });
    for (const { close } of [server, smtpProxy, environment]) test.after(close);
    const member = await createTestMember(server);
    const { email, rooms } = member;

    smtpProxy.disconnect();
    // Permissions do not restrict root, so a file replaces the directory.
    await rm(server.mediaDirectory, { recursive: true });
    await writeFile(server.mediaDirectory, "");
    const codeResponse = await createTestClient(server).request(
      "POST",
      "/auth/code",
      { email }
    );
    assertError(codeResponse, "service_unavailable");
    assert.match(codeResponse.body.error.message, /mail|code/);
    assertError(await member.uploadPhoto(), "service_unavailable", {
      message: "Photos can’t be saved right now. Please try again later.",
    });
    await assertLiveDelivery(member, await member.connectSocket());

    smtpProxy.resume();
    await rm(server.mediaDirectory);
    await mkdir(server.mediaDirectory);
    assert.equal((await signIn(server, email)).user.id, member.id);
    const { photo_path } = await postPhoto(member, rooms.main);
    assertFields(await member.request("GET", `/media/${photo_path}`), {
      status: 200,
    });
    assertFields(await server.stop(), CLEAN_EXIT);
  });
});
