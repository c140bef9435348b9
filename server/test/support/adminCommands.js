import assert from "node:assert/strict";

import { runAdminCommand } from "@porchside/dev/testing/index.js";

/** Runs a command, asserts that it succeeds, and returns its standard output. */
export async function runCommand(server, ...args) {
  const { exitCode, stdout, stderr } = await runAdminCommand(server, ...args);
  assert.deepEqual({ exitCode, stderr }, { exitCode: 0, stderr: "" });
  return stdout;
}

/** Asserts that a command exits with 1 and prints one line that matches `pattern`. */
export async function assertCommandFails(server, args, pattern) {
  const { exitCode, stdout, stderr } = await runAdminCommand(server, ...args);
  assert.deepEqual({ exitCode, stdout }, { exitCode: 1, stdout: "" });
  assert.match(stderr, /^error: .+\n$/);
  assert.match(stderr, pattern);
}
