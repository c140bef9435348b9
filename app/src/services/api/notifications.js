const PREFERENCES_PATH = "/me/notification-preferences";

/** Requests about push notifications. */
export function createNotificationsApi(http) {
  return {
    getPreferences: async () => (await http.get(PREFERENCES_PATH)).preferences,
    setPreference: async (target, enabled) =>
      (await http.put(`${PREFERENCES_PATH}/${target}`, { enabled }))
        .preferences,
    registerPushToken: (token, platform) =>
      http.put("/me/push-token", { token, platform }),
    unregisterPushToken: () => http.delete("/me/push-token"),
    getPendingNotifications: async () =>
      (await http.get("/me/notifications")).notifications,
  };
}
