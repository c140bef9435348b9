import { EVENTS } from "@porchside/common";

import { selectAuthoredRecords } from "../queries/dataExport.js";
import { selectBlockedMembers } from "../queries/members.js";
import { updateUserSettings } from "../queries/users.js";
import { serializeUser } from "../serializers/users.js";
import { listNotices } from "./notices.js";
import { getPreferences } from "./notificationSettings.js";

export function getAccount({ clock }, user) {
  return { user: serializeUser(user, clock.now()) };
}

/** Sends the changed `user` row to its owner's devices. */
export function emitUserChanged(context, user) {
  context.broadcaster.emitToMembers(
    [user.id],
    EVENTS.userChanged,
    getAccount(context, user)
  );
}

export async function updateAccount(context, viewer, settings) {
  const user = await updateUserSettings(context.pool, viewer.id, settings);
  emitUserChanged(context, user);
  return getAccount(context, user);
}

export async function exportAccount(context, user) {
  const { pool, clock } = context;
  return {
    exported_at: clock.now(),
    profile: {
      ...serializeUser(user, clock.now()),
      birth_date: user.birth_date,
      us_confirmed: user.us_confirmed,
    },
    ...(await selectAuthoredRecords(pool, user.id)),
    blocks: await selectBlockedMembers(pool, user.id),
    ...(await listNotices(context, user)),
    ...(await getPreferences(context, user)),
  };
}
