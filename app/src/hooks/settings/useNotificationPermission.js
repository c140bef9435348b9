import { useEffect, useState } from "react";

import { useServices } from "../runtime/index.js";
import { useIsAppActive } from "../runtime/useIsAppActive.js";

/**
 * Returns `{permission, requestPermission}`. `permission` is null until it is
 * read, and is read again whenever the app becomes active.
 */
export function useNotificationPermission() {
  const { notifications } = useServices();
  const isAppActive = useIsAppActive();
  const [permission, setPermission] = useState(null);

  useEffect(() => {
    if (isAppActive) notifications.getPermission().then(setPermission);
  }, [isAppActive, notifications]);

  return {
    permission,
    requestPermission: () =>
      notifications.requestPermission().then(setPermission),
  };
}
