import { mkdir } from "node:fs/promises";
import path from "node:path";

import { createExcerpt, FORMER_MEMBER, ROOM_IDS } from "@porchside/common";
import { Option } from "commander";

import {
  collectEvidence,
  eraseMessage,
  searchMessages,
} from "../controllers/operatorMessages.js";
import {
  messageIdArgument,
  parseAccountKey,
  parseDate,
  parseOutputPath,
  parsePageNumber,
  reasonOption,
} from "./arguments.js";
import { createAction } from "./createAction.js";
import { formatJson, formatTable, writePrivateFile } from "./output.js";

const EXCERPT_LENGTH = 60;
const HASH_PREFIX_LENGTH = 12;

function getDisplayName(member) {
  return (member ?? FORMER_MEMBER).display_name;
}

async function handleListMessages(context, filters) {
  const { messages, has_more } = await searchMessages(context, filters);
  const table = formatTable(
    messages.map((message) => ({
      ID: message.id,
      SENT: message.created_at.toISOString(),
      AUTHOR: getDisplayName(message.author),
      TO: message.room_id ?? `@${getDisplayName(message.recipient)}`,
      STATUS: message.status,
      PHOTO: message.photo_sha256?.slice(0, HASH_PREFIX_LENGTH),
      TEXT: message.body && createExcerpt(message.body, EXCERPT_LENGTH),
    })),
    "No message matches."
  );
  return has_more
    ? `${table}\nMore messages match: add --page ${filters.page + 1}.`
    : table;
}

async function handleExportMessage(context, messageId, outputDirectory) {
  const { record, photo } = await collectEvidence(context, messageId);
  await mkdir(outputDirectory, { mode: 0o700 });
  await writePrivateFile(
    path.join(outputDirectory, "message.json"),
    formatJson(record)
  );
  if (photo)
    await writePrivateFile(path.join(outputDirectory, "photo.jpg"), photo);
  return `Wrote message.json ${photo ? "and photo.jpg" : "(no photo is stored)"} to ${outputDirectory}`;
}

async function handleEraseMessage(context, messageId, { reason }) {
  await eraseMessage(context, messageId, reason);
  return `Erased message ${messageId}.`;
}

export function addMessageCommands(program) {
  program
    .command("list-messages")
    .description("find message ids, newest first")
    .option("--author <account>", "sender's name or address", parseAccountKey)
    .option(
      "--recipient <account>",
      "direct messages to this name or address",
      parseAccountKey
    )
    .addOption(new Option("--room <room>", "room id").choices(ROOM_IDS))
    .option("--text <text>", "text in a room, reported or removed message")
    .option("--since <date>", "first day, as YYYY-MM-DD in UTC", parseDate)
    .option("--until <date>", "last day, as YYYY-MM-DD in UTC", parseDate)
    .option("--with-photo", "only messages with a photo", false)
    .option("--reported", "only reported or removed messages", false)
    .option("--page <number>", "page of results", parsePageNumber, 1)
    .action(createAction(handleListMessages));
  program
    .command("export-message")
    .description("save a message and photo as evidence")
    .addArgument(messageIdArgument)
    .argument("<directory>", "directory to create", parseOutputPath)
    .action(createAction(handleExportMessage));
  program
    .command("erase-message")
    .description("erase a message; cannot be undone")
    .addArgument(messageIdArgument)
    .addOption(reasonOption)
    .action(createAction(handleEraseMessage));
}
