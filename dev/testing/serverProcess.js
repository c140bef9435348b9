import { spawn } from "node:child_process";
import { once } from "node:events";
import path from "node:path";
import { createInterface } from "node:readline";
import { SYSTEM_CLOCK } from "../server/apiServer.js";
import { createServerHandle } from "./serverHandle.js";

const SERVER_DIRECTORY = path.join(import.meta.dirname, "../../server");

function spawnServerScript(fileName, args, env) {
  const child = spawn(
    process.execPath,
    [path.join(SERVER_DIRECTORY, fileName), ...args],
    { env: { ...process.env, ...env }, stdio: ["ignore", "pipe", "pipe"] }
  );
  const output = { stdout: "", stderr: "" };
  for (const streamName of Object.keys(output)) {
    child[streamName].setEncoding("utf8").on("data", (text) => {
      output[streamName] += text;
    });
  }
  const killChild = () => child.kill("SIGKILL");
  process.once("exit", killChild);
  const result = once(child, "close").then(([exitCode]) => {
    process.off("exit", killChild);
    return { exitCode, ...output };
  });
  return { child, result };
}

/**
 * Starts the production entry point, server/index.js, as a child process.
 * stop(signal) resolves to `{exitCode, stdout, stderr}`. If the process exits
 * before it listens, the rejection carries the same fields.
 */
export function startServerProcess(options = {}) {
  const logs = [];

  return createServerHandle(options, async (env) => {
    const { child, result } = spawnServerScript("index.js", [], env);
    const url = await new Promise((resolve, reject) => {
      createInterface({ input: child.stdout }).on("line", (line) => {
        const entry = JSON.parse(line);
        logs.push(entry);
        if (entry.msg === "server listening") resolve(entry.url);
      });
      result.then((fields) => {
        const message = `server/index.js exited with code ${fields.exitCode}: ${fields.stderr}${fields.stdout}`;
        reject(Object.assign(new Error(message), fields));
      }, reject);
    });
    return {
      url,
      logs,
      clock: SYSTEM_CLOCK,
      pid: child.pid,
      stop(signal = "SIGTERM") {
        child.kill(signal);
        return result;
      },
    };
  });
}

/** Runs server/cli.js with the settings of `server`. Resolves to `{exitCode, stdout, stderr}`. */
export function runAdminCommand(server, ...args) {
  return spawnServerScript("cli.js", args, server.env).result;
}
