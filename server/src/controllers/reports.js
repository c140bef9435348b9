import { FORMER_MEMBER, REPORT_HIDE_THRESHOLD } from "@porchside/common";

import { runTransaction } from "../gateways/database.js";
import { JOB_NAMES } from "../gateways/jobQueue.js";
import {
  countReports,
  findLatestUnreportedMessage,
  insertReport,
  selectLatestReceivedMessages,
} from "../queries/reports.js";
import { RequestError } from "../utils/RequestError.js";
import { assertFound, assertParticipant } from "./guards.js";
import { lockMessage } from "./locking.js";
import { changeMessageStatus } from "./messageEvents.js";
import { notifyModerators } from "./moderatorAlerts.js";

function createReport(context, viewer, { id, reason, note, acceptsAnyStatus }) {
  const { pool, clock, jobQueue } = context;
  return runTransaction(pool, async (transaction) => {
    const { conversation, message } = await lockMessage(
      transaction,
      viewer,
      id
    );
    assertParticipant(conversation, viewer.id);
    if (message.sender_id === viewer.id) {
      throw new RequestError("forbidden", {
        message: "You can’t report your own message.",
      });
    }
    const report = await insertReport(transaction, {
      messageId: id,
      reporterId: viewer.id,
      reason,
      note,
      now: clock.now(),
    });
    if (!report) throw new RequestError("already_reported");
    assertFound(
      acceptsAnyStatus ||
        message.status === "visible" ||
        message.status === "hidden"
    );

    const { open_count } = await countReports(transaction, id);
    const isUrgent = reason === "self_harm_risk";
    // An urgent report on a hidden message repeats the event, now offering support.
    if (
      open_count >= REPORT_HIDE_THRESHOLD &&
      (message.status === "visible" || isUrgent)
    ) {
      await changeMessageStatus(context, transaction, message, "hidden");
    }
    const moderatorIds = await notifyModerators(
      context,
      transaction,
      message.sender_id
    );
    for (const moderatorId of isUrgent ? moderatorIds.sort() : []) {
      await jobQueue.enqueueJob(
        transaction,
        JOB_NAMES.alertModerator,
        moderatorId
      );
    }
    return { report };
  });
}

/** Ignores blocks, and accepts a message that other reports have just hidden. */
export function reportMessage(context, viewer, { id, reason, note }) {
  return createReport(context, viewer, { id, reason, note });
}

export async function listReportableConversations({ pool }, viewer) {
  const messages = await selectLatestReceivedMessages(pool, viewer.id);
  return {
    conversations: messages.map(({ conversation_id, sender }) => ({
      id: conversation_id,
      display_name: (sender ?? FORMER_MEMBER).display_name,
    })),
  };
}

/**
 * Reports the latest visible message that the viewer received in the thread `id`.
 * Falls back to the latest of any status, so that deletion prevents no report.
 */
export async function reportConversation(
  context,
  viewer,
  { id, reason, note }
) {
  const messages = await selectLatestReceivedMessages(context.pool, viewer.id);
  const message = assertFound(
    messages.find(({ conversation_id }) => conversation_id === id)
  );
  const visibleMessage = await findLatestUnreportedMessage(
    context.pool,
    viewer.id,
    id
  );
  return createReport(context, viewer, {
    id: (visibleMessage ?? message).id,
    reason,
    note,
    acceptsAnyStatus: true,
  });
}
