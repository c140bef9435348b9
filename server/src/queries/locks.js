// Every write locks users, then conversations, then messages, each in ascending
// id, and runs its checks in a later statement. Any other order can deadlock.
import { queryRows } from "../gateways/database.js";

async function lockRows(transaction, table, ids) {
  const rows = await queryRows(
    transaction,
    `SELECT * FROM ${table} WHERE id = ANY($1) ORDER BY id FOR NO KEY UPDATE`,
    [ids]
  );
  return new Map(rows.map((row) => [row.id, row]));
}

/** Returns the locked users by id. */
export function lockUsers(transaction, userIds) {
  return lockRows(transaction, "users", userIds);
}

/** Returns the locked conversations by id. Revision order then equals commit order. */
export function lockConversations(transaction, conversationIds) {
  return lockRows(transaction, "conversations", conversationIds);
}

/** Returns the locked messages by id. */
export function lockMessages(transaction, messageIds) {
  return lockRows(transaction, "messages", messageIds);
}
