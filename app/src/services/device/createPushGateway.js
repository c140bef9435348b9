import { EVENTS } from "@porchside/common";

/** The PushGateway. It uses no vendor: pushes arrive over the app's socket. */
export function createPushGateway({ api, subscribeToEvent }) {
  return {
    register: (token, platform) =>
      api.notifications.registerPushToken(token, platform),
    unregister: () => api.notifications.unregisterPushToken(),
    onReceive: (handler) => subscribeToEvent(EVENTS.notificationNew, handler),
  };
}
