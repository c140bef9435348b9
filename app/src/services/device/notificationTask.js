import { BackgroundTaskResult, registerTaskAsync } from "expo-background-task";
import { defineTask } from "expo-task-manager";

import { createApi } from "../api/index.js";
import { API_URL } from "./apiUrl.js";
import { notifications } from "./notifications.js";
import { tokenStore } from "./tokenStore.js";

const TASK_NAME = "show-pending-notifications";
// Android's shortest interval. Both systems may delay or skip a run.
const MINIMUM_INTERVAL_MINUTES = 15;

async function showPendingNotifications() {
  const token = await tokenStore.getToken();
  if (!token) return;
  const api = createApi({ baseUrl: API_URL, getToken: () => token });
  const pendingNotifications =
    await api.notifications.getPendingNotifications();
  for (const notification of pendingNotifications) {
    // The member may sign out while the task runs.
    if ((await tokenStore.getToken()) !== token) return;
    await notifications.showNotification(notification);
  }
}

// Module scope, because the system runs the task without mounting the app.
defineTask(TASK_NAME, () =>
  showPendingNotifications().then(
    () => BackgroundTaskResult.Success,
    () => BackgroundTaskResult.Failed
  )
);

/** Schedules the periodic check for unread messages. Idempotent. */
export const registerNotificationTask = () =>
  registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES });
