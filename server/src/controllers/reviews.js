import { runTransaction } from "../gateways/database.js";
import { selectRecentRoomMessages } from "../queries/messages.js";
import { closeReports, countReports } from "../queries/reports.js";
import { RequestError } from "../utils/RequestError.js";
import { calculateSuspensionEnd } from "../utils/suspension.js";
import { addDays } from "../utils/time.js";
import { recordAction } from "./auditLog.js";
import { assertFound } from "./guards.js";
import { lockMessageRows, lockViewerAndAuthor } from "./locking.js";
import { changeMessageStatus } from "./messageEvents.js";
import { notifyModerators } from "./moderatorAlerts.js";
import { sendNotice } from "./notices.js";
import { applyRemoval } from "./removal.js";
import { suspendMember } from "./suspensions.js";

// Without an open report, only a visible room message can be acted on.
async function assertReviewable(
  transaction,
  { conversation, message, expectsOpenReport }
) {
  const { open_count, total_count } = await countReports(
    transaction,
    message.id
  );
  if (open_count > 0) return;
  const wasReviewed = total_count > 0 || message.status === "removed";
  const isPublic = conversation.kind === "room" && message.status === "visible";
  if (isPublic && !(expectsOpenReport ?? wasReviewed)) return;
  throw new RequestError(wasReviewed ? "already_reviewed" : "not_found");
}

/** Locks and checks the message `input.id`, then commits `applyDecision(transaction, review)`. */
function reviewMessage(context, moderator, input, applyDecision) {
  return runTransaction(context.pool, async (transaction) => {
    const { author, message: target } = await lockViewerAndAuthor(
      transaction,
      moderator,
      input.id
    );
    assertFound(author.id !== moderator.id);
    const now = context.clock.now();
    const recentMessages = input.remove_recent_messages
      ? await selectRecentRoomMessages(transaction, author.id, addDays(now, -1))
      : [];
    const { conversations, messages } = await lockMessageRows(transaction, [
      target,
      ...recentMessages,
    ]);
    const message = messages.get(target.id);
    await assertReviewable(transaction, {
      conversation: conversations.get(message.conversation_id),
      message,
      expectsOpenReport: input.expects_open_report,
    });
    await applyDecision(transaction, {
      now,
      message,
      isAuthorDeleted: author.status === "deleted",
      otherMessages: [...messages.values()].filter((row) => row !== message),
      actionFields: {
        moderatorId: moderator.id,
        memberId: author.id,
        messageId: message.id,
        reason: input.reason,
      },
    });
    await notifyModerators(context, transaction, author.id);
  });
}

function closeMessageReports(
  transaction,
  { message, actionFields, now },
  status
) {
  const { moderatorId } = actionFields;
  return closeReports(transaction, {
    messageIds: [message.id],
    status,
    moderatorId,
    now,
  });
}

async function keepMessage(context, transaction, review, reportStatus) {
  await closeMessageReports(transaction, review, reportStatus);
  if (review.message.status === "hidden") {
    await changeMessageStatus(context, transaction, review.message, "visible");
  }
}

async function removeReviewedMessage(
  context,
  transaction,
  review,
  notifiesAuthor
) {
  await closeMessageReports(transaction, review, "actioned");
  await applyRemoval(context, transaction, { ...review, notifiesAuthor });
}

export function dismissReports(context, moderator, { id }) {
  const input = { id, expects_open_report: true };
  return reviewMessage(
    context,
    moderator,
    input,
    async (transaction, review) => {
      await keepMessage(context, transaction, review, "dismissed");
      await recordAction(context, transaction, {
        ...review.actionFields,
        kind: "dismiss",
      });
    }
  );
}

export function removeMessage(context, moderator, input) {
  return reviewMessage(context, moderator, input, (transaction, review) =>
    removeReviewedMessage(context, transaction, review, !review.isAuthorDeleted)
  );
}

export function suspendAuthor(context, moderator, input) {
  return reviewMessage(
    context,
    moderator,
    input,
    async (transaction, review) => {
      if (review.isAuthorDeleted) {
        throw new RequestError("forbidden", {
          message:
            "This member has deleted their account, so they can’t be suspended. Remove the message instead.",
        });
      }
      if (input.remove_message) {
        await removeReviewedMessage(context, transaction, review, true);
      } else {
        await keepMessage(context, transaction, review, "actioned");
      }
      for (const message of review.otherMessages) {
        await removeReviewedMessage(
          context,
          transaction,
          { ...review, message },
          false
        );
      }
      const suspendedUntil = calculateSuspensionEnd(input.duration, review.now);
      await suspendMember(context, transaction, {
        ...review.actionFields,
        suspendedUntil,
      });
    }
  );
}

/** Sends the author a supportive notice. It is no penalty and closes no report. */
export function sendSupport(context, moderator, { id, body }) {
  const input = { id, expects_open_report: true };
  return reviewMessage(
    context,
    moderator,
    input,
    async (transaction, review) => {
      assertFound(!review.isAuthorDeleted);
      const action = await recordAction(context, transaction, {
        ...review.actionFields,
        kind: "support",
      });
      await sendNotice(context, transaction, action, body);
    }
  );
}
