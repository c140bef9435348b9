/** Mounted beside the member stack to connect notifications to navigation. */
export function NotificationBridge() {
  return null;
}
