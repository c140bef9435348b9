import { EVENTS } from "@porchside/common";

import {
  deleteNotice,
  insertNotice,
  selectNotices,
} from "../queries/notices.js";
import { serializeNotice } from "../serializers/notices.js";

/** Tells the member concerned about the moderation `action`, naming no moderator. */
export async function sendNotice(
  { broadcaster, config },
  transaction,
  action,
  body
) {
  const notice = serializeNotice(
    await insertNotice(transaction, action, body),
    config.supportEmail
  );
  transaction.afterCommit(() =>
    broadcaster.emitToMembers([action.member_id], EVENTS.noticeNew, notice)
  );
}

export async function listNotices({ pool, config }, viewer) {
  const rows = await selectNotices(pool, viewer.id);
  return {
    notices: rows.map((row) => serializeNotice(row, config.supportEmail)),
  };
}

export async function markNoticeRead({ pool }, viewer, { id }) {
  await deleteNotice(pool, viewer.id, id);
}
