import assert from "node:assert/strict";
import { execFile } from "node:child_process";
import fs from "node:fs";
import os from "node:os";
import path from "node:path";
import { after, before, describe, test } from "node:test";
import { promisify } from "node:util";

const API_URL = "https://api.bundle.test";
const MAX_BYTECODE_BYTES = 5_000_000;
const HERMES_MAGIC_HEX = "c61fbc03c103191f";
const APP_DIRECTORY = path.join(import.meta.dirname, "../..");

describe("npm run build", () => {
  let outputDirectory;

  const readOutputFile = (relativePath) =>
    fs.readFileSync(path.join(outputDirectory, relativePath));

  function getBundlePath(platform) {
    const { fileMetadata } = JSON.parse(readOutputFile("metadata.json"));
    return fileMetadata[platform].bundle;
  }

  before(async () => {
    outputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), "porchside-dist-"));
    await promisify(execFile)(
      "npm",
      [
        ...["run", "build", "--"],
        ...["--output-dir", outputDirectory],
        // Metro's default on 2 cores is 1 worker.
        ...["--max-workers", String(os.availableParallelism())],
      ],
      {
        cwd: APP_DIRECTORY,
        env: {
          ...process.env,
          EXPO_NO_TELEMETRY: "1",
          EXPO_OFFLINE: "1",
          EXPO_PUBLIC_API_URL: API_URL,
        },
      }
    );
  });

  after(() => fs.rmSync(outputDirectory, { recursive: true, force: true }));

  for (const platform of ["ios", "android"]) {
    test(`the ${platform} bundle has no module from dev/, server/ or a test`, () => {
      const { sources } = JSON.parse(
        readOutputFile(`${getBundlePath(platform)}.map`)
      );
      // Paths are relative to the repository root, with symbolic links resolved.
      const projectSources = sources.filter(
        (source) => source.startsWith("/") && !source.includes("/node_modules/")
      );

      assert.ok(projectSources.includes("/app/src/App.jsx"));
      assert.ok(projectSources.includes("/common/limits.js"));
      assert.deepEqual(
        projectSources.filter(
          (source) => !/^\/(app|common)\/(?!test\/)/.test(source)
        ),
        []
      );
    });

    test(`the ${platform} bundle is at most 5 MB of Hermes bytecode`, (context) => {
      const bytecode = readOutputFile(getBundlePath(platform));
      context.diagnostic(`${bytecode.length} bytes`);

      assert.equal(bytecode.toString("hex", 0, 8), HERMES_MAGIC_HEX);
      assert.ok(
        bytecode.length <= MAX_BYTECODE_BYTES,
        `bytecode must be at most ${MAX_BYTECODE_BYTES} bytes, received ${bytecode.length}`
      );
    });

    test(`the ${platform} bundle contains EXPO_PUBLIC_API_URL`, () => {
      assert.ok(readOutputFile(getBundlePath(platform)).includes(API_URL));
    });
  }
});
