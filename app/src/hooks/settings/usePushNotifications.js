import { useEffect, useEffectEvent } from "react";

import { useRuntime } from "../runtime/index.js";
import { useVisibleConversationId } from "./useVisibleConversationId.js";

/** Shows each push as a local notification, unless its conversation is visible. */
export function usePushNotifications() {
  const { pushGateway, services } = useRuntime();
  const visibleConversationId = useVisibleConversationId();

  const handlePush = useEffectEvent((notification) => {
    if (notification.data?.conversation_id !== visibleConversationId) {
      services.notifications.showNotification(notification);
    }
  });

  useEffect(
    () => pushGateway.onReceive((notification) => handlePush(notification)),
    [pushGateway]
  );
}
