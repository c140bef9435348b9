import { spawn } from "node:child_process";
import { createRequire } from "node:module";
import path from "node:path";

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve("expo/bin/cli");

/** Runs the Expo CLI in dev/, in offline mode and without telemetry. */
export function spawnExpo(args, { env, stdio }) {
  return spawn(process.execPath, [EXPO_CLI_PATH, ...args], {
    cwd: path.join(import.meta.dirname, ".."),
    env: { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", ...process.env, ...env },
    stdio,
  });
}
