import { createPushGateway } from "@porchside/app/src/services/device/createPushGateway.js";

import { createEmitter } from "./createEmitter.js";

/**
 * Fakes of the operating system's notifications, biometrics and settings, and
 * the recording PushGateway. `presets` overrides initial values of `controls`,
 * through which a test drives and observes the fakes.
 */
export function createSystemFakes(presets) {
  const pushEmitter = createEmitter();
  const openHandlers = new Set();

  const controls = {
    notificationPermission: "undetermined",
    permissionPromptResult: "granted",
    hasBiometrics: true,
    biometricsResult: true,
    launchNotificationData: null,
    ...presets,
    biometricsPrompts: [],
    isPreviewHidden: false,
    openedSettingsCount: 0,
    pushRegistration: null,
    receivedPushes: [],
    // Every notification ever shown, and those that are still in the tray.
    shownNotifications: [],
    presentedNotifications: [],
    openNotification,
    receivePush: pushEmitter.emit,
  };

  // As on a phone, a tap without a handler is retained for the next one.
  function openNotification(data) {
    controls.launchNotificationData = openHandlers.size === 0 ? data : null;
    openHandlers.forEach((handler) => handler(data));
  }

  async function dismissNotifications(conversationId) {
    controls.presentedNotifications = controls.presentedNotifications.filter(
      ({ data }) => conversationId && data?.conversation_id !== conversationId
    );
  }

  return {
    controls,
    notifications: {
      getPermission: async () => controls.notificationPermission,
      async requestPermission() {
        if (controls.notificationPermission === "undetermined") {
          controls.notificationPermission = controls.permissionPromptResult;
        }
        return controls.notificationPermission;
      },
      async showNotification(notification) {
        if (controls.notificationPermission !== "granted") return;
        controls.shownNotifications.push(notification);
        controls.presentedNotifications.push(notification);
      },
      onOpen(handler) {
        openHandlers.add(handler);
        if (controls.launchNotificationData) {
          openNotification(controls.launchNotificationData);
        }
        return () => openHandlers.delete(handler);
      },
      dismissNotifications,
    },
    appSwitcher: {
      async setPreviewHidden(isHidden) {
        controls.isPreviewHidden = isHidden;
      },
    },
    biometrics: {
      isAvailable: async () => controls.hasBiometrics,
      async authenticateUser(promptMessage) {
        controls.biometricsPrompts.push(promptMessage);
        return controls.biometricsResult;
      },
    },
    async openSystemSettings() {
      controls.openedSettingsCount += 1;
    },
    createPushGateway(dependencies) {
      const gateway = createPushGateway(dependencies);
      return {
        async register(token, platform) {
          await gateway.register(token, platform);
          controls.pushRegistration = { token, platform };
        },
        async unregister() {
          await gateway.unregister();
          controls.pushRegistration = null;
        },
        onReceive(handler) {
          const recordPush = (notification) => {
            controls.receivedPushes.push(notification);
            handler(notification);
          };
          const unsubscribers = [
            gateway.onReceive(recordPush),
            pushEmitter.subscribe(recordPush),
          ];
          return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
        },
      };
    },
  };
}
