import AsyncStorage from "@react-native-async-storage/async-storage";
import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import copy from "../../locales/en.json";
import { createKeyedMutex } from "../../utils/data/tasks.js";
import { createMarkerFile } from "./createMarkerFile.js";

const CHANNEL_ID = "messages";
// Sign-out erases the storage keys that start with "member.".
const STORAGE_KEY_PREFIX = "member.notified.";

const promptMarker = createMarkerFile("has-requested-notifications");
const runExclusive = createKeyedMutex();

// Without a handler, the system drops notifications while the app is in front.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    // Android shows no banner for a silent notification.
    shouldPlaySound: Platform.OS === "android",
    shouldSetBadge: false,
  }),
});

async function createChannel() {
  if (Platform.OS !== "android") return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: copy.device.notificationChannel,
    importance: Notifications.AndroidImportance.HIGH,
    lockscreenVisibility: Notifications.AndroidNotificationVisibility.PRIVATE,
  });
}

async function getPermission() {
  const { status, canAskAgain } = await Notifications.getPermissionsAsync();
  // Android 13 and later report "denied" before the first prompt.
  const isUnprompted =
    status === "denied" && canAskAgain && !promptMarker.isSet();
  return isUnprompted ? "undetermined" : status;
}

async function presentIfNew({ title, body, data }) {
  if ((await getPermission()) !== "granted") return;
  const storageKey = STORAGE_KEY_PREFIX + data.conversation_id;
  const shownSequenceNumber = Number(await AsyncStorage.getItem(storageKey));
  if (data.sequence_number <= shownSequenceNumber) return;

  await createChannel();
  await Notifications.scheduleNotificationAsync({
    // A conversation's newer notification replaces its older one.
    identifier: data.conversation_id,
    content: { title, body, data, sound: true },
    trigger: { channelId: CHANNEL_ID },
  });
  await AsyncStorage.setItem(storageKey, String(data.sequence_number));
}

/** Local notifications. Nothing here requests a vendor's push token. */
export const notifications = {
  getPermission,

  async requestPermission() {
    // Android shows the prompt only after a channel exists.
    await createChannel();
    const { status } = await Notifications.requestPermissionsAsync();
    promptMarker.setMarker();
    return status;
  },

  /** Shows a message once, whether the socket or the background task is first. */
  showNotification: (notification) =>
    runExclusive(CHANNEL_ID, () => presentIfNew(notification)),

  /** Also delivers, once, the tap that started the app. */
  onOpen(handler) {
    function handleResponse(response) {
      Notifications.clearLastNotificationResponse();
      handler(response.notification.request.content.data);
    }
    const subscription =
      Notifications.addNotificationResponseReceivedListener(handleResponse);
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    return () => subscription.remove();
  },

  dismissNotifications: (conversationId) =>
    runExclusive(CHANNEL_ID, () =>
      conversationId
        ? Notifications.dismissNotificationAsync(conversationId)
        : Notifications.dismissAllNotificationsAsync()
    ),
};
