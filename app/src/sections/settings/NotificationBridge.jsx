import { StackActions, useNavigation } from "@react-navigation/native";
import { useEffect } from "react";

import {
  useNotificationDismissal,
  usePushNotifications,
  useRateLimitToast,
  useServices,
} from "#hooks";
import { dismissToast } from "#utils";

async function requestInitialPermission(notifications) {
  if ((await notifications.getPermission()) === "undetermined") {
    await notifications.requestPermission();
  }
}

function openConversation(navigation, conversationId) {
  const { routes, index } = navigation.getRootState();
  const chatIndex = routes.findLastIndex(
    ({ name, params }) =>
      name === "Chat" && params.conversationId === conversationId
  );
  if (chatIndex === -1) {
    navigation.dispatch(StackActions.push("Chat", { conversationId }));
  } else if (chatIndex < index) {
    navigation.dispatch(StackActions.pop(index - chatIndex));
  }
}

/**
 * Connects a session's notifications and toasts to the app. Render it after the
 * member stack: `onOpen` delivers the launch tap synchronously, so the
 * navigator's effects must run first.
 */
export function NotificationBridge() {
  const navigation = useNavigation();
  const { notifications } = useServices();
  usePushNotifications();
  useNotificationDismissal();
  useRateLimitToast();

  // A toast can name a member, so it must not outlast the session.
  useEffect(() => dismissToast, []);

  useEffect(() => {
    requestInitialPermission(notifications);
  }, [notifications]);

  useEffect(
    () =>
      notifications.onOpen((data) => {
        if (data?.conversation_id) {
          openConversation(navigation, data.conversation_id);
        }
      }),
    [navigation, notifications]
  );

  return null;
}
