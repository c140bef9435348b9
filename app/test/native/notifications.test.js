import AsyncStorage from "@react-native-async-storage/async-storage";
import { Platform } from "react-native";

import { notifications } from "../../src/services/device/notifications.js";
import { deleteAppFiles } from "./support/files.js";
import * as Notifications from "./support/notificationsMock.js";

jest.mock("expo-notifications", () =>
  jest.requireActual("./support/notificationsMock.js")
);

const createNotification = (conversationId, sequenceNumber) => ({
  title: "Porchside",
  body: "New direct message",
  data: { conversation_id: conversationId, sequence_number: sequenceNumber },
});

const getScheduledData = () =>
  Notifications.scheduleNotificationAsync.mock.calls.map(
    ([request]) => request.content.data
  );

function setPermission(response) {
  Notifications.getPermissionsAsync.mockResolvedValue(response);
  Notifications.requestPermissionsAsync.mockResolvedValue(response);
}

beforeEach(async () => {
  deleteAppFiles();
  await AsyncStorage.clear();
  setPermission({ status: "granted", canAskAgain: true });
});

test("reports Android's initial denied status as undetermined until the prompt", async () => {
  setPermission({ status: "denied", canAskAgain: true });

  expect(await notifications.getPermission()).toBe("undetermined");
  expect(await notifications.requestPermission()).toBe("denied");
  expect(await notifications.getPermission()).toBe("denied");
});

test("reports denied when the system allows no prompt", async () => {
  setPermission({ status: "denied", canAskAgain: false });

  expect(await notifications.getPermission()).toBe("denied");
});

test("shows a notification at once, through a private channel on Android", async () => {
  const notification = createNotification("a", 5);

  await notifications.showNotification(notification);

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: "a",
    content: { ...notification, sound: true },
    trigger: { channelId: "messages" },
  });
  const expectedChannel = expect.objectContaining({
    lockscreenVisibility: Notifications.AndroidNotificationVisibility.PRIVATE,
  });
  expect(Notifications.setNotificationChannelAsync.mock.calls).toEqual(
    Platform.OS === "android" ? [["messages", expectedChannel]] : []
  );
});

test("skips concurrent duplicates and older messages of a conversation", async () => {
  const expectedNotifications = [
    createNotification("a", 5),
    createNotification("b", 1),
    createNotification("a", 10),
  ];

  await Promise.all(
    [
      ...expectedNotifications,
      ...expectedNotifications,
      createNotification("a", 9),
    ].map(notifications.showNotification)
  );

  expect(getScheduledData()).toEqual(
    expectedNotifications.map(({ data }) => data)
  );
});

test("does not record a notification that was not permitted or that failed", async () => {
  const notification = createNotification("a", 5);
  Notifications.getPermissionsAsync.mockResolvedValueOnce({ status: "denied" });
  await notifications.showNotification(notification);
  expect(getScheduledData()).toEqual([]);

  const error = new Error("scheduling failed");
  Notifications.scheduleNotificationAsync.mockRejectedValueOnce(error);
  await expect(notifications.showNotification(notification)).rejects.toBe(
    error
  );

  await notifications.showNotification(notification);
  expect(getScheduledData()).toHaveLength(2);
});

test("delivers the tap that started the app and each later tap exactly once", () => {
  const handler = jest.fn();
  Notifications.tapNotification({ conversation_id: "a" });

  const unsubscribe = notifications.onOpen(handler);
  Notifications.tapNotification({ conversation_id: "b" });
  unsubscribe();
  notifications.onOpen(handler)();

  expect(handler.mock.calls).toEqual([
    [{ conversation_id: "a" }],
    [{ conversation_id: "b" }],
  ]);
});

test("dismisses one conversation's notification, or all without an id", async () => {
  await notifications.dismissNotifications("a");
  expect(Notifications.dismissNotificationAsync).toHaveBeenCalledWith("a");
  expect(Notifications.dismissAllNotificationsAsync).not.toHaveBeenCalled();

  await notifications.dismissNotifications();
  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalledTimes(1);
});
