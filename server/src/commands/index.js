import { Command } from "commander";

import { addAccountCommands } from "./accounts.js";
import { addDiagnosticCommands } from "./diagnostics.js";
import { addFilteredTermCommands } from "./filteredTerms.js";
import { addMessageCommands } from "./messages.js";
import { addModeratorCommands } from "./moderators.js";
import { addResourceCommands } from "./resources.js";

export function createProgram() {
  const program = new Command("npm run admin --").description(
    "Porchside operator commands. They read the server's environment variables; see docs/operations.md."
  );
  addModeratorCommands(program.commandsGroup("Moderators:"));
  addAccountCommands(program.commandsGroup("Accounts:"));
  addMessageCommands(program.commandsGroup("Messages:"));
  addResourceCommands(program.commandsGroup("Resources:"));
  addFilteredTermCommands(program.commandsGroup("Posting filter:"));
  addDiagnosticCommands(program.commandsGroup("Diagnostics:"));
  return program;
}
