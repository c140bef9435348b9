import { NOTIFICATION_TARGETS } from "@porchside/common";

import {
  deletePushToken,
  replacePushToken,
  selectPreferences,
  upsertPreference,
} from "../queries/notificationSettings.js";

export async function getPreferences({ pool }, viewer) {
  const preferences = Object.fromEntries(
    NOTIFICATION_TARGETS.map((target) => [target, true])
  );
  for (const { target, enabled } of await selectPreferences(pool, viewer.id)) {
    preferences[target] = enabled;
  }
  return { preferences };
}

export async function setPreference(context, viewer, { target, enabled }) {
  await upsertPreference(context.pool, { userId: viewer.id, target, enabled });
  return getPreferences(context, viewer);
}

export async function registerPushToken(
  { pool, clock },
  viewer,
  { token, platform }
) {
  await replacePushToken(pool, {
    sessionId: viewer.session_id,
    token,
    platform,
    now: clock.now(),
  });
}

export async function unregisterPushToken({ pool }, viewer) {
  await deletePushToken(pool, viewer.session_id);
}
