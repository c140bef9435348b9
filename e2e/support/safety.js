import { getDialog } from "./locators.js";

export function getNoticeSheet(page) {
  return getDialog(page, "From the moderators");
}

/** Returns the queue cards whose text contains `text`. */
export function getQueueCard(page, text) {
  return page
    .getByRole("article", { name: /^Reported message from/ })
    .filter({ hasText: text });
}

/** Reports `message` as `member` through the API. */
export function reportMessage(member, message, reason, note) {
  return member.requestOrThrow("POST", `/messages/${message.id}/reports`, {
    reason,
    note,
  });
}

export async function fetchQueueItems(moderator) {
  const queue = await moderator.requestOrThrow("GET", "/moderation/reports");
  return queue.queue_items;
}

/** Signs up an author, a reporter and a moderator. */
export async function createReportParticipants(createMember) {
  return {
    author: await createMember({ displayName: "night_owl" }),
    reporter: await createMember({ displayName: "quiet_river" }),
    moderator: await createMember({ displayName: "June_W", role: "moderator" }),
  };
}
