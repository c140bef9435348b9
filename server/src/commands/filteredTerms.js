import {
  addFilteredTerm,
  listFilteredTerms,
  removeFilteredTerm,
} from "../controllers/filteredTerms.js";
import { createAction } from "./createAction.js";

const TERM_ARGUMENT = ["<term>", "word, or phrase in quotes"];

async function handleListTerms(context) {
  const terms = await listFilteredTerms(context);
  return terms.join("\n") || "There are no filtered terms.";
}

async function handleAddTerm(context, text) {
  return `Added "${await addFilteredTerm(context, text)}".`;
}

async function handleRemoveTerm(context, text) {
  return `Removed "${await removeFilteredTerm(context, text)}".`;
}

export function addFilteredTermCommands(program) {
  program
    .command("list-filtered-terms")
    .description("list the filtered terms")
    .action(createAction(handleListTerms));
  program
    .command("add-filtered-term")
    .description("refuse a term in messages and names")
    .argument(...TERM_ARGUMENT)
    .action(createAction(handleAddTerm));
  program
    .command("remove-filtered-term")
    .description("allow a term again")
    .argument(...TERM_ARGUMENT)
    .action(createAction(handleRemoveTerm));
}
