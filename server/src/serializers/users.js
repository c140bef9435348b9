import { isSuspended } from "../utils/suspension.js";
import { formatTimestamp } from "../utils/time.js";

/** Builds the account record that only its owner receives. */
export function serializeUser(user, now) {
  const hasSuspension = isSuspended(user, now);
  return {
    id: user.id,
    email: user.email,
    display_name: user.display_name,
    role: user.role,
    status: hasSuspension ? "suspended" : "active",
    suspended_until: hasSuspension
      ? formatTimestamp(user.suspended_until)
      : null,
    agreed_at: formatTimestamp(user.agreed_at),
    created_at: formatTimestamp(user.created_at),
    allows_direct_messages: user.allows_direct_messages,
    shows_notification_previews: user.shows_notification_previews,
  };
}
