import { RESOURCE_GROUPS, RESOURCE_KINDS } from "@porchside/common";
import { Option } from "commander";

import {
  addResource,
  editResource,
  listResources,
  removeResource,
  setMeetingLink,
} from "../controllers/resources.js";
import { createAction } from "./createAction.js";
import { formatRows } from "./output.js";

const RESOURCE_ARGUMENT = ["<resource>", "id or label from list-resources"];

function parseText(input) {
  return input.trim();
}

function addFieldOptions(command, { isNew }) {
  const requiredOptions = [
    new Option("--group <group>", "section").choices(RESOURCE_GROUPS),
    new Option("--label <label>", "name").argParser(parseText),
    new Option("--kind <kind>", "what a tap opens").choices(RESOURCE_KINDS),
    new Option("--value <value>", "number or https:// URL").argParser(
      parseText
    ),
  ];
  for (const option of requiredOptions)
    command.addOption(option.makeOptionMandatory(isNew));
  return command
    .option("--text-number <number>", "text line of a hotline", parseText)
    .option("--text-keyword <word>", "word to text", parseText)
    .option("--hours <text>", "opening hours", parseText)
    .option("--note <text>", "one line of detail", parseText)
    .option("--sort <integer>", "position in ascending order", Number);
}

// An absent option leaves its field unchanged, and an empty one clears it.
function convertOptionsToFields({ textNumber, textKeyword, ...options }) {
  const fields = {
    ...options,
    text_number: textNumber,
    text_keyword: textKeyword,
  };
  return Object.fromEntries(
    Object.entries(fields)
      .filter(([, value]) => value !== undefined)
      .map(([name, value]) => [name, value === "" ? null : value])
  );
}

function formatResource(resource) {
  return formatRows(
    Object.entries(resource).filter(([, value]) => value !== null)
  );
}

async function handleListResources(context) {
  const { resources } = await listResources(context);
  return resources.map(formatResource).join("\n\n");
}

async function handleAddResource(context, options) {
  return formatResource(
    await addResource(context, convertOptionsToFields(options))
  );
}

async function handleEditResource(context, resourceKey, options) {
  const fields = convertOptionsToFields(options);
  if (Object.keys(fields).length === 0)
    throw new Error("edit-resource needs at least one option; see --help");
  return formatResource(await editResource(context, resourceKey, fields));
}

async function handleRemoveResource(context, resourceKey) {
  const { label } = await removeResource(context, resourceKey);
  return `Removed ${label}.`;
}

async function handleSetMeetingLink(context, url) {
  await setMeetingLink(context, url);
  return `The community meeting link is now ${url}`;
}

async function handleClearMeetingLink(context) {
  await setMeetingLink(context, null);
  return "The app now says that no meeting is scheduled.";
}

export function addResourceCommands(program) {
  program
    .command("list-resources")
    .description("list the rows of the Resources tab")
    .action(createAction(handleListResources));
  addFieldOptions(program.command("add-resource"), { isNew: true })
    .description("add a hotline or link")
    .action(createAction(handleAddResource));
  addFieldOptions(program.command("edit-resource"), { isNew: false })
    .description('change fields; "" clears one')
    .argument(...RESOURCE_ARGUMENT, parseText)
    .action(createAction(handleEditResource));
  program
    .command("remove-resource")
    .description("remove a hotline or link")
    .argument(...RESOURCE_ARGUMENT, parseText)
    .action(createAction(handleRemoveResource));
  program
    .command("set-meeting-link")
    .description("set the community meeting link")
    .argument("<url>", "https:// URL", parseText)
    .action(createAction(handleSetMeetingLink));
  program
    .command("clear-meeting-link")
    .description("show that no meeting is scheduled")
    .action(createAction(handleClearMeetingLink));
}
