import { createHash } from "node:crypto";
import { once } from "node:events";
import fs from "node:fs";
import { availableParallelism } from "node:os";
import path from "node:path";
import { text } from "node:stream/consumers";
import express from "express";
import { spawnExpo } from "../server/expo.js";

const ROOT_DIRECTORY = path.join(import.meta.dirname, "../..");
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, "dev/dist");
const SOURCE_PATHS = [
  "app",
  "common",
  "dev/app.config.js",
  "dev/fakes",
  "dev/index.js",
  "package-lock.json",
];
const IGNORED_NAME = /^(\..*|android|dist|ios|node_modules|test)$/;

function listFiles(sourcePath) {
  if (fs.statSync(sourcePath).isFile()) return [sourcePath];
  return fs
    .readdirSync(sourcePath)
    .filter((name) => !IGNORED_NAME.test(name))
    .flatMap((name) => listFiles(path.join(sourcePath, name)));
}

function hashSources() {
  const hash = createHash("sha256");
  for (const sourcePath of SOURCE_PATHS) {
    for (const filePath of listFiles(path.join(ROOT_DIRECTORY, sourcePath))) {
      hash.update(filePath).update(fs.readFileSync(filePath));
    }
  }
  return hash.digest("hex");
}

async function exportWebApp() {
  const markerPath = path.join(OUTPUT_DIRECTORY, `.sources-${hashSources()}`);
  if (fs.existsSync(markerPath)) return;
  // Metro's default on 2 cores is 1 worker.
  const workerCount = String(availableParallelism());
  const child = spawnExpo(
    ["export", "--platform", "web", "--max-workers", workerCount],
    {
      stdio: ["ignore", "pipe", "pipe"],
    }
  );
  const [[exitCode], stdout, stderr] = await Promise.all([
    once(child, "close"),
    text(child.stdout),
    text(child.stderr),
  ]);
  if (exitCode !== 0) {
    throw new Error(
      `expo export exited with code ${exitCode}:\n${stdout}${stderr}`
    );
  }
  fs.writeFileSync(markerPath, "");
}

/**
 * Serves a production-mode web export of dev/ on a free loopback port. The last
 * export is reused when no source file has changed.
 */
export async function startWebApp() {
  await exportWebApp();
  const httpServer = express()
    .use(express.static(OUTPUT_DIRECTORY))
    .listen(0, "127.0.0.1");
  await once(httpServer, "listening");
  return {
    url: `http://127.0.0.1:${httpServer.address().port}`,
    close() {
      httpServer.close().closeAllConnections();
    },
  };
}
