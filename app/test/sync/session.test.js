import assert from "node:assert/strict";
import { test } from "node:test";

import {
  createAgreement,
  createTestMember,
  requestSignInCode,
  waitUntil,
} from "../../../dev/testing/index.js";
import { queryKeys } from "../../src/services/api/queryKeys.js";
import { startSuite } from "./support/fixtures.js";
import { createDevice, signInDevice } from "./support/startDevice.js";

const { server, moderator, startFixture } = await startSuite();
const getStatus = (device) => device.getState("session").status;

test("leaves nothing of a member who signs out offline for the next member", async (t) => {
  const { member, peer, threadId, device, setOnline } = await startFixture(t);
  const { runtime, services, controls } = device;
  controls.notificationPermission = "granted";
  runtime.pushGateway.onReceive(services.notifications.showNotification);
  const firstRegistration = await waitUntil(() => controls.pushRegistration);
  await peer.sendMessageOrThrow(threadId, "private thread");
  await waitUntil(() => controls.presentedNotifications.length === 1);
  const closeThread = await device.openConversation(threadId);
  await runtime.setPreference("theme", "dark");
  await runtime.setPreference("isAppLockEnabled", true);
  setOnline(false);
  services.photos.nextPick = { bytes: "jpeg", width: 4, height: 3 };
  const photo = await services.photos.pickPhoto();
  await runtime.drafts.updateDraft(threadId, { text: "private draft", photo });
  await device.sendText(member.rooms.main, "private queued");
  assert.match(await device.readStorage(), /private thread/);

  await runtime.session.signOut();
  await runtime.drafts.updateDraft(threadId, { text: "private late draft" });
  closeThread();
  assert.deepEqual((await services.storage.getAllKeys()).sort(), [
    "device.installationId",
    "device.theme",
  ]);
  assert.equal(await services.tokenStore.getToken(), null);
  assert.equal(services.photos.files.size, 0);
  assert.deepEqual(controls.presentedNotifications, []);

  setOnline(true);
  controls.pushRegistration = null;
  const nextMember = await createTestMember(server);
  await signInDevice(server, device, nextMember);
  assert.deepEqual(
    await waitUntil(() => controls.pushRegistration),
    firstRegistration
  );
  await peer.sendMessageOrThrow(threadId, "private later");
  const nextThreadId = await peer.openThread(nextMember);
  await peer.sendMessageOrThrow(nextThreadId, "Welcome");
  await device.sendText(member.rooms.main, "Hello");
  await waitUntil(
    () =>
      controls.presentedNotifications.length > 0 &&
      device.getQueue().length === 0
  );
  await device.openConversation(member.rooms.main);

  assert.deepEqual(device.getBodies(member.rooms.main), ["Hello"]);
  assert.deepEqual(
    controls.presentedNotifications.map(({ data }) => data.conversation_id),
    [nextThreadId]
  );
  assert.deepEqual(device.getState("preferences"), {
    theme: "dark",
    concealsPhotos: false,
    isAppLockEnabled: false,
  });
  const deviceData = JSON.stringify([
    Object.keys(runtime.stores).map(device.getState),
    runtime.queryClient.getQueriesData({}),
    await device.readStorage(),
  ]);
  assert.doesNotMatch(
    deviceData,
    new RegExp(`private|${member.id}|${threadId}`)
  );
});

test("discards a response that arrives after sign-out, and revokes the token", async (t) => {
  const { device, transport } = await startFixture(t);
  const headers = {
    Authorization: `Bearer ${device.getState("session").token}`,
  };
  const delayedResponse = transport.delayResponse(/^PATCH \/me/);
  const update = device.runtime.session.updateUser({
    allows_direct_messages: false,
  });
  const deliverResponse = await delayedResponse;
  await device.runtime.session.signOut();
  deliverResponse();
  await assert.rejects(update, { code: "session_ended" });
  assert.equal(getStatus(device), "signed_out");
  assert.deepEqual(await device.services.storage.getAllKeys(), [
    "device.installationId",
  ]);
  await waitUntil(
    async () => (await fetch(`${server.url}/me`, { headers })).status === 401
  );
});

test("opens cached lists, messages and persisted queries on a cold offline start", async (t) => {
  const { peer, threadId, device, setOnline } = await startFixture(t);
  await peer.sendMessageOrThrow(threadId, "Still up?");
  await device.openConversation(threadId);
  await waitUntil(() => device.getSummary(threadId));
  const resources = await device.runtime.queryClient.fetchQuery({
    queryKey: queryKeys.resources,
    queryFn: device.runtime.api.resources.getResources,
    meta: { persist: true },
  });
  setOnline(false);
  await device.restartApp();
  await assert.rejects(device.runtime.session.refreshUser(), {
    code: "unreachable",
  });
  await device.openConversation(threadId);

  assert.equal(getStatus(device), "signed_in");
  assert.equal(device.getQueryData(queryKeys.rooms).length, 7);
  assert.equal(device.getSummary(threadId).member.id, peer.id);
  assert.deepEqual(device.getBodies(threadId), ["Still up?"]);
  assert.deepEqual(device.getQueryData(queryKeys.resources), resources);
});

test("stays signed in while the keychain is locked and connects once it unlocks", async (t) => {
  const { device } = await startFixture(t);
  const { mock } = t.mock.method(device.services.tokenStore, "getToken", () =>
    Promise.reject(new Error("keychain is locked"))
  );
  await device.restartApp();
  await assert.rejects(device.runtime.session.refreshUser(), {
    code: "unreachable",
  });
  assert.equal(getStatus(device), "signed_in");
  mock.restore();
  device.controls.setAppState("active");
  await waitUntil(device.isConnected);
});

for (const trigger of ["socket", "request"]) {
  test(`signs out when a ${trigger} finds the session revoked`, async (t) => {
    const { member, device } = await startFixture(t);
    device.controls.setOnline(trigger === "socket");
    await member.requestOrThrow("POST", "/me/deletion", {
      confirmation: "DELETE",
    });
    if (trigger === "request") {
      await assert.rejects(device.runtime.session.refreshUser(), {
        code: "unauthorized",
      });
    }
    await waitUntil(() => getStatus(device) === "signed_out");
    assert.equal(device.getState("session").signOutReason, "expired");
  });
}

test("completes account deletion when the socket is revoked before the response", async (t) => {
  const { device, transport } = await startFixture(t);
  const delayedResponse = transport.delayResponse(/deletion/);
  const deletion = device.runtime.session.deleteAccount({
    eraseMessages: true,
  });
  await waitUntil(() => getStatus(device) === "signed_out");
  (await delayedResponse)();
  await deletion;
  assert.equal(device.getState("session").signOutReason, "deleted");
});

for (const isSocketConnected of [true, false]) {
  test(`reports an account deletion whose response is lost, with isSocketConnected ${isSocketConnected}`, async (t) => {
    const { device, transport } = await startFixture(t);
    const { session } = device.runtime;
    device.controls.setOnline(isSocketConnected);
    transport.interceptResponse = async (requestLine) => {
      if (/deletion/.test(requestLine)) throw new Error("Response lost");
    };
    await Promise.allSettled([session.deleteAccount({ eraseMessages: false })]);
    if (!isSocketConnected) await assert.rejects(session.refreshUser());
    await waitUntil(() => getStatus(device) === "signed_out");
    assert.equal(device.getState("session").signOutReason, "deleted");
  });
}

test("reports an expiry after a deletion request that never reached the server", async (t) => {
  const { device, transport } = await startFixture(t);
  const { api, session } = device.runtime;
  transport.isHttpDown = true;
  await assert.rejects(session.deleteAccount({ eraseMessages: false }));
  transport.clearFaults();
  await session.refreshUser();
  await Promise.allSettled([api.auth.signOut()]);
  await waitUntil(() => getStatus(device) === "signed_out");
  assert.equal(device.getState("session").signOutReason, "expired");
});

test("connects after the agreement, and signs out with the reason of a refusal", async (t) => {
  const device = createDevice({ apiUrl: server.url });
  t.after(() => device.stop());
  await device.start();
  const { verifyCode, acceptAgreement } = device.runtime.session;
  const signUp = async (email) =>
    verifyCode(email, await requestSignInCode(server, email));

  await signUp("minor@example.test");
  await assert.rejects(
    acceptAgreement(createAgreement({ birth_date: "2020-01-01" })),
    { code: "under_18" }
  );
  assert.equal(device.getState("session").signOutReason, "under_18");

  await signUp("adult@example.test");
  assert.equal(getStatus(device), "agreement_required");
  await acceptAgreement(createAgreement());
  await waitUntil(device.isConnected);
});

test("applies a suspension live and invalidates the notices", async (t) => {
  const { member, device } = await startFixture(t);
  const { queryClient } = device.runtime;
  const { id } = await member.sendMessageOrThrow(member.rooms.adhd, "Buy now");
  queryClient.setQueryData(queryKeys.notices, []);
  await moderator.requestOrThrow("POST", `/messages/${id}/reports`, {
    reason: "spam",
  });
  await moderator.requestOrThrow(
    "POST",
    `/moderation/messages/${id}/suspend-author`,
    {
      duration: "7_days",
      reason: "spam",
    }
  );
  await waitUntil(() => device.getState("session").user.status === "suspended");
  await waitUntil(
    () => queryClient.getQueryState(queryKeys.notices).isInvalidated
  );
});

test("retries a refused handshake until the server accepts it", async (t) => {
  const { member, device } = await startFixture(t);
  await device.stop();
  const sockets = [];
  while (sockets.length < 10) {
    sockets.push(
      await waitUntil(() => member.connectSocket().catch(() => null))
    );
  }
  await device.restartApp();
  await waitUntil(
    () => device.getState("connection").status === "reconnecting"
  );
  sockets.forEach((socket) => socket.disconnect());
  await waitUntil(device.isConnected);
});
