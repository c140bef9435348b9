import { EVENTS } from "@porchside/common";
import { createMemoryServices } from "@porchside/dev/fakes/createMemoryServices.js";
import NetInfo from "@react-native-community/netinfo";
import { BackgroundTaskResult, registerTaskAsync } from "expo-background-task";
import {
  allowScreenCaptureAsync,
  preventScreenCaptureAsync,
} from "expo-screen-capture";
import { defineTask } from "expo-task-manager";
import { Platform } from "react-native";

import { createApi } from "../../src/services/api/index.js";
import { createDeviceServices } from "../../src/services/device/createDeviceServices.js";
import { createMemberStorage } from "../../src/sync/storage/createMemberStorage.js";
import { createCacheFile } from "./support/files.js";
import { mockNetworking } from "./support/mockNetworking.js";
import { scheduleNotificationAsync } from "./support/notificationsMock.js";

jest.mock("expo-background-task", () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
}));
jest.mock("expo-constants", () => ({
  expoConfig: { version: "1.0.0" },
}));
jest.mock("expo-notifications", () =>
  jest.requireActual("./support/notificationsMock.js")
);
jest.mock("expo-screen-capture", () => ({
  allowScreenCaptureAsync: jest.fn(),
  preventScreenCaptureAsync: jest.fn(),
}));
jest.mock("expo-secure-store", () =>
  jest.requireActual("./support/secureStoreMock.js")
);
jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));

// Read before any test runs: importing the services must define the task.
const [[taskName, runTask]] = defineTask.mock.calls;

let services;

beforeEach(async () => {
  services = createDeviceServices();
  await services.storage.clear();
  await services.tokenStore.setToken("token-1");
});

test("has every function of the in-memory services", () => {
  const { controls, ...memoryServices } = createMemoryServices();

  for (const [serviceName, service] of Object.entries(memoryServices)) {
    expect(typeof services[serviceName]).toBe(typeof service);
    for (const [name, value] of Object.entries(service)) {
      if (typeof value !== "function") continue;
      expect(services).toHaveProperty(
        [serviceName, name],
        expect.any(Function)
      );
    }
  }
});

test("deletes the previous run's data export at start", () => {
  const file = createCacheFile("Exports/export.json");

  createDeviceServices();

  expect(file.exists).toBe(false);
});

test("hides the app switcher's preview by preventing capture on Android only", async () => {
  const expectedCount = Platform.OS === "android" ? 1 : 0;
  await services.appSwitcher.setPreviewHidden(true);
  expect(preventScreenCaptureAsync).toHaveBeenCalledTimes(expectedCount);
  expect(allowScreenCaptureAsync).not.toHaveBeenCalled();
  await services.appSwitcher.setPreviewHidden(false);
  expect(allowScreenCaptureAsync).toHaveBeenCalledTimes(expectedCount);
});

test("reports offline only without a link, and names no third-party host", () => {
  const listener = jest.fn();
  services.network.subscribe(listener);
  const [[emitState]] = NetInfo.addEventListener.mock.calls;

  for (const isConnected of [null, false, true]) {
    emitState({ isConnected, isInternetReachable: false });
  }

  expect(listener.mock.calls).toEqual([[true], [false], [true]]);
  expect(NetInfo.configure).toHaveBeenCalledWith(
    expect.objectContaining({ reachabilityUrl: `${services.apiUrl}/health` })
  );
});

test("the push gateway uses the API and the notification:new event", async () => {
  const requests = mockNetworking({
    "PUT /me/push-token": () => ({ status: 204 }),
    "DELETE /me/push-token": () => ({ status: 204 }),
  });
  const [handler, subscribeToEvent] = [jest.fn(), jest.fn()];
  const api = createApi({ baseUrl: services.apiUrl, getToken: () => "t" });
  const gateway = services.createPushGateway({ api, subscribeToEvent });

  await gateway.register("installation-1", "ios");
  await gateway.unregister();
  gateway.onReceive(handler);

  expect(requests.map(({ method }) => method)).toEqual(["PUT", "DELETE"]);
  expect(JSON.parse(requests[0].data.string)).toEqual({
    token: "installation-1",
    platform: "ios",
  });
  expect(subscribeToEvent).toHaveBeenCalledWith(
    EVENTS.notificationNew,
    handler
  );
});

describe("background task", () => {
  const notifications = ["a", "b"].map((conversationId) => ({
    title: "Porchside",
    body: "New direct message",
    data: { conversation_id: conversationId, sequence_number: 3 },
  }));

  const mockPendingNotifications = (beforeResponse) =>
    mockNetworking({
      "GET /me/notifications": async () => {
        await beforeResponse?.();
        return { body: { notifications } };
      },
    });

  const getShownIds = () =>
    scheduleNotificationAsync.mock.calls.map(([{ identifier }]) => identifier);

  test("is registered at start", () => {
    expect(registerTaskAsync).toHaveBeenCalledWith(taskName, {
      minimumInterval: 15,
    });
  });

  test("shows each notification once, including one that was shown live", async () => {
    const requests = mockPendingNotifications();
    await services.notifications.showNotification(notifications[1]);

    expect(await runTask()).toBe(BackgroundTaskResult.Success);
    await runTask();

    expect(getShownIds()).toEqual(["b", "a"]);
    expect(requests[0].headers.authorization).toBe("Bearer token-1");
  });

  test("keeps no record and sends no request after sign-out", async () => {
    const requests = mockPendingNotifications();
    await services.notifications.showNotification(notifications[0]);
    await services.tokenStore.deleteToken();
    await createMemberStorage(services.storage).eraseValues();

    expect(await runTask()).toBe(BackgroundTaskResult.Success);

    expect(requests).toEqual([]);
    expect(await services.storage.getAllKeys()).toEqual([]);
  });

  test("shows nothing when the member signs out during the request", async () => {
    mockPendingNotifications(services.tokenStore.deleteToken);

    await runTask();

    expect(getShownIds()).toEqual([]);
  });

  test("reports failure and keeps the session when the server is unavailable", async () => {
    mockNetworking({});

    expect(await runTask()).toBe(BackgroundTaskResult.Failed);
    expect(await services.tokenStore.getToken()).toBe("token-1");
  });
});
