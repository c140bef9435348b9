import { createProgram } from "./src/commands/index.js";

const program = createProgram();

await program
  .parseAsync()
  .catch((error) =>
    program.error(`error: ${error.message.replace(/\s+/g, " ")}`)
  );
