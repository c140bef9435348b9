import { insertAction, selectActions } from "../queries/moderationActions.js";
import { serializeAction } from "../serializers/moderation.js";

const ACTION_PAGE_SIZE = 50;

/** Appends `fields` (see insertAction) to the audit log and returns the row. */
export function recordAction({ clock }, transaction, fields) {
  return insertAction(transaction, { ...fields, now: clock.now() });
}

export async function listActions({ pool, clock }, moderator, { before }) {
  const rows = await selectActions(pool, {
    moderatorId: moderator.id,
    now: clock.now(),
    before,
    limit: ACTION_PAGE_SIZE + 1,
  });
  return {
    actions: rows.slice(0, ACTION_PAGE_SIZE).map(serializeAction),
    has_more: rows.length > ACTION_PAGE_SIZE,
  };
}
