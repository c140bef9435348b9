import { HOUR_MS, MINUTE_MS } from "@porchside/common";

import { getServiceStatus, sendTestMail } from "../controllers/diagnostics.js";
import { emailArgument } from "./arguments.js";
import { createAction } from "./createAction.js";
import { formatRows } from "./output.js";

const OVERDUE_EXIT_CODE = 2;

function formatDuration(durationMs) {
  const minuteCount = Math.floor((durationMs % HOUR_MS) / MINUTE_MS);
  return `${Math.floor(durationMs / HOUR_MS)} h ${minuteCount} min`;
}

async function handleShowStatus(context) {
  const status = await getServiceStatus(context);
  const ageMs = status.oldest_report_age_ms;
  if (status.overdue_erasure_count > 0) process.exitCode = OVERDUE_EXIT_CODE;
  return formatRows([
    ["Moderators", status.moderator_count],
    ["Open reports", status.open_report_count],
    ["Open self-harm reports", status.urgent_report_count],
    ["Oldest open report", ageMs === null ? "none" : formatDuration(ageMs)],
    ["Pending erasures", status.pending_erasure_count],
    ["Erasures held by a report", status.held_erasure_count],
    ["Overdue erasures", status.overdue_erasure_count],
  ]);
}

async function handleSendTestEmail(context, email) {
  await sendTestMail(context, email);
  return `The SMTP server accepted a test e-mail for ${email}.`;
}

export function addDiagnosticCommands(program) {
  program
    .command("show-status")
    .summary("show open reports and erasures")
    .description(
      `Show open reports and erasures. Exits with ${OVERDUE_EXIT_CODE} when an erasure is overdue.`
    )
    .action(createAction(handleShowStatus));
  program
    .command("send-test-email")
    .description("send an e-mail through SMTP_URL")
    .addArgument(emailArgument)
    .action(createAction(handleSendTestEmail));
}
