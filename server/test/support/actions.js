import { DAY_MS, REPORT_HIDE_THRESHOLD } from "@porchside/common";
import { createTestMember, waitUntil } from "@porchside/dev/testing/index.js";

import { runMaintenance } from "../../src/controllers/maintenance.js";

/** Starts `action(index)` `count` times at once and resolves to the results. */
export function runConcurrently(count, action) {
  return Promise.all(
    Array.from({ length: count }, (_, index) => action(index))
  );
}

export function createMembers(server, count) {
  return runConcurrently(count, () => createTestMember(server));
}

export function createModerator(server) {
  return createTestMember(server, { role: "moderator" });
}

/** Posts in Main and resolves to the stored message. */
export function postMessage(member, body = "Hello", fields) {
  return member.sendMessageOrThrow(member.rooms.main, body, fields);
}

export async function postPhoto(member, conversationId, body = "", fields) {
  const { photo_path } = (await member.uploadPhoto()).body;
  return member.sendMessageOrThrow(conversationId, body, {
    photo_path,
    ...fields,
  });
}

/** Resolves to the field `name` of a successful GET response. */
export async function getField(client, path, name) {
  return (await client.requestOrThrow("GET", path))[name];
}

export function getHistory(member, conversationId) {
  return getField(
    member,
    `/conversations/${conversationId}/messages`,
    "messages"
  );
}

export function getConversation(member, conversationId) {
  return getField(member, `/conversations/${conversationId}`, "conversation");
}

export function getMessage(member, { id }) {
  return getField(member, `/messages/${id}`, "message");
}

export function markRead(member, { conversation_id, sequence_number }) {
  return member.requestOrThrow(
    "PUT",
    `/conversations/${conversation_id}/read-cursor`,
    { sequence_number }
  );
}

export function blockMember(blocker, { id }) {
  return blocker.requestOrThrow("PUT", `/blocks/${id}`);
}

export function reportMessage(member, { id }, fields) {
  return member.request("POST", `/messages/${id}/reports`, {
    reason: "spam",
    ...fields,
  });
}

/** Has enough new members report `message` to hide it, and resolves to them. */
export async function hideMessage(server, message, fields) {
  const reporters = await createMembers(server, REPORT_HIDE_THRESHOLD);
  for (const reporter of reporters)
    await reportMessage(reporter, message, fields);
  return reporters;
}

/** `action` is "dismiss", "remove", "suspend-author" or "support". */
export function reviewMessage(moderator, { id }, action, fields) {
  return moderator.request("POST", `/moderation/messages/${id}/${action}`, {
    reason: "spam",
    duration: "7_days",
    ...fields,
  });
}

export async function suspendMember(moderator, member, duration = "7_days") {
  const { id } = await postMessage(member);
  await moderator.requestOrThrow(
    "POST",
    `/moderation/messages/${id}/suspend-author`,
    {
      reason: "spam",
      duration,
      remove_message: false,
    }
  );
}

export async function findQueueItem(moderator, { id }) {
  const items = await getField(moderator, "/moderation/reports", "queue_items");
  return items.find(({ message }) => message.id === id);
}

/** Resolves to the newest audit log entries about `member`, newest first. */
export async function getActions(moderator, member) {
  const actions = await getField(moderator, "/moderation/actions", "actions");
  return actions.filter((action) => action.member.id === member.id);
}

export function undoAction(moderator, { id }) {
  return moderator.request("POST", `/moderation/actions/${id}/undo`);
}

export function deleteAccount(member, fields) {
  return member.requestOrThrow("POST", "/me/deletion", {
    confirmation: "DELETE",
    ...fields,
  });
}

export function registerPushToken(member, token = `device-${member.user.id}`) {
  return member.requestOrThrow("PUT", "/me/push-token", {
    token,
    platform: "ios",
  });
}

/** Resolves when every job is done and every stored message has been dispatched. */
export function waitForJobs({ pool }) {
  return waitUntil(async () => {
    const { rowCount } = await pool.query(
      `SELECT FROM pgboss.job
       WHERE name IN ('dispatch-pushes', 'alert-moderator') AND state < 'completed'
       UNION ALL
       SELECT FROM messages m JOIN conversations c ON c.id = m.conversation_id
       WHERE m.sequence_number > c.pushed_revision`
    );
    return rowCount === 0;
  });
}

export function runMaintenanceAfterDays(server, dayCount) {
  server.clock.advance(dayCount * DAY_MS);
  return runMaintenance(server.context);
}

/** Runs the SQL `text` in a transaction that holds its locks until `commit()`. */
export async function holdLocks({ pool }, text, values) {
  const client = await pool.connect();
  await client.query("BEGIN");
  await client.query(text, values);
  return {
    waitForBlockedQueries: (count) =>
      waitUntil(async () => {
        const { rowCount } = await pool.query(
          `SELECT FROM pg_stat_activity
           WHERE datname = current_database() AND wait_event_type = 'Lock'`
        );
        return rowCount >= count;
      }).catch((error) => {
        client.release(error);
        throw error;
      }),
    commit: () => client.query("COMMIT").finally(() => client.release()),
  };
}

/** Resolves when `socket` has received every event already emitted to it. */
export function flushEvents(socket) {
  // The refusal of an empty payload follows those events on the connection.
  return socket.emitWithAck("message:send", {});
}
