import { createMemoryServices } from "../../../../dev/fakes/createMemoryServices.js";
import { requestSignInCode, waitUntil } from "../../../../dev/testing/index.js";
import { queryKeys } from "../../../src/services/api/queryKeys.js";
import { createRuntime } from "../../../src/sync/createRuntime.js";

/** Returns a device with an unstarted runtime on in-memory services, and accessors for its state. */
export function createDevice(serviceOverrides) {
  const services = createMemoryServices(serviceOverrides);
  const getState = (storeName) => device.runtime.stores[storeName].getState();

  const device = {
    services,
    controls: services.controls,
    runtime: createRuntime(services),
    getState,
    getWindow: (conversationId) => getState("messages").windows[conversationId],
    getMessages: (conversationId) =>
      device.getWindow(conversationId)?.messages ?? [],
    getBodies: (conversationId) =>
      device.getMessages(conversationId).map(({ body }) => body),
    getQueue: () => getState("sendQueue").entries,
    getSummary: (conversationId) =>
      device.runtime.conversations.findConversation(conversationId),
    getQueryData: (queryKey) =>
      device.runtime.queryClient.getQueryData(queryKey),
    isConnected: () => getState("connection").status === "connected",
    start: () => device.runtime.start("ios"),
    stop: () => device.runtime.stop(),

    /** Replaces the runtime and keeps the storage, keychain, photos and network state. */
    async restartApp() {
      await device.stop();
      device.runtime = createRuntime(services);
      await device.start();
    },

    sendText: (conversationId, text, fields) =>
      device.runtime.sendQueue.enqueueMessage(conversationId, {
        text,
        ...fields,
      }),

    /** Opens a conversation and waits for its catch-up. Resolves with the function that closes it. */
    async openConversation(conversationId) {
      const closeConversation =
        device.runtime.conversations.openConversation(conversationId);
      await device.runtime.messages.catchUp(conversationId);
      return closeConversation;
    },

    /** Resolves with all stored keys and values as one string. */
    async readStorage() {
      const { storage } = services;
      return (await storage.multiGet(await storage.getAllKeys())).join("\n");
    },
  };
  return device;
}

/** Signs `member` in on `device`, and waits until it is connected and has both lists. */
export async function signInDevice(server, device, member) {
  const code = await requestSignInCode(server, member.email);
  await device.runtime.session.verifyCode(member.email, code);
  await waitUntil(
    () =>
      device.isConnected() &&
      device.getQueryData(queryKeys.rooms) &&
      device.getQueryData(queryKeys.threads)
  );
}

/** Starts the app's runtime in Node with its own session of `member`. The caller calls `stop()`. */
export async function startDevice(server, member, serviceOverrides) {
  const device = createDevice({ apiUrl: server.url, ...serviceOverrides });
  await device.start();
  await signInDevice(server, device, member);
  return device;
}
