import { listModerators, setRole } from "../controllers/operatorAccounts.js";
import { emailArgument } from "./arguments.js";
import { createAction } from "./createAction.js";
import { formatAccountStatus, formatTable } from "./output.js";

function createRoleAction(role) {
  return createAction(async (context, email) => {
    const user = await setRole(context, email, role);
    return `${user.display_name} <${email}> is now a ${role}.`;
  });
}

async function handleListModerators(context) {
  const moderators = await listModerators(context);
  return formatTable(
    moderators.map((user) => ({
      NAME: user.display_name,
      EMAIL: user.email,
      STATUS: formatAccountStatus(user),
    })),
    "There are no moderators. Add one with grant-moderator."
  );
}

export function addModeratorCommands(program) {
  program
    .command("grant-moderator")
    .description("give a member the moderator role")
    .addArgument(emailArgument)
    .action(createRoleAction("moderator"));
  program
    .command("revoke-moderator")
    .description("return a moderator to the member role")
    .addArgument(emailArgument)
    .action(createRoleAction("member"));
  program
    .command("list-moderators")
    .description("list the moderators")
    .action(createAction(handleListModerators));
}
