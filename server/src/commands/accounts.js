import { SUSPENSION_DURATIONS } from "@porchside/common";
import { Option } from "commander";

import { exportAccount, getAccount } from "../controllers/account.js";
import {
  deleteAccountByEmail,
  getUserByKey,
  suspendAccount,
} from "../controllers/operatorAccounts.js";
import {
  emailArgument,
  parseAccountKey,
  parseOutputPath,
  reasonOption,
} from "./arguments.js";
import { createAction } from "./createAction.js";
import {
  formatAccountStatus,
  formatJson,
  formatRows,
  writePrivateFile,
} from "./output.js";

async function handleShowAccount(context, accountKey) {
  const { user } = getAccount(context, await getUserByKey(context, accountKey));
  return formatRows([
    ["Id", user.id],
    ["Name", user.display_name],
    ["E-mail", user.email],
    ["Role", user.role],
    ["Status", formatAccountStatus(user)],
    ["Created", user.created_at],
  ]);
}

async function handleSuspendAccount(context, email, options) {
  const { user } = await suspendAccount(context, email, options);
  return `${email} is ${formatAccountStatus(user)}.`;
}

async function handleExportAccount(context, email, outputFile) {
  const data = await exportAccount(context, await getUserByKey(context, email));
  await writePrivateFile(outputFile, formatJson(data));
  return `Wrote ${outputFile}`;
}

async function handleDeleteAccount(context, email, { eraseMessages }) {
  await deleteAccountByEmail(context, email, { erase_messages: eraseMessages });
  return `Deleted the account of ${email}.`;
}

export function addAccountCommands(program) {
  program
    .command("show-account")
    .description("look an account up by name or address")
    .argument("<account>", "display name or e-mail address", parseAccountKey)
    .action(createAction(handleShowAccount));
  program
    .command("suspend-account")
    .description("suspend a member without a report")
    .addArgument(emailArgument)
    .addOption(
      new Option("--duration <duration>", "length of the suspension")
        .choices(SUSPENSION_DURATIONS)
        .makeOptionMandatory()
    )
    .addOption(reasonOption)
    .action(createAction(handleSuspendAccount));
  program
    .command("export-account")
    .description("write an account's data as JSON")
    .addArgument(emailArgument)
    .argument("<file>", "file to create", parseOutputPath)
    .action(createAction(handleExportAccount));
  program
    .command("delete-account")
    .description("delete an account; cannot be undone")
    .addArgument(emailArgument)
    .option("--erase-messages", "also erase everything that it wrote", false)
    .action(createAction(handleDeleteAccount));
}
