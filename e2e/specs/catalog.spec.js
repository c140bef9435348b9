import fs from "node:fs";
import path from "node:path";
import { JOURNEYS, runJourney, VARIANTS } from "../catalog/index.js";
import { expect, test } from "../support/index.js";

const SOURCE_DIRECTORY = path.join(import.meta.dirname, "../../app/src");
// Other screens, sheets and dialogs are built from these.
const BASE_COMPONENTS = [
  "ConfirmDialog",
  "ModerationDialog",
  "ReportFormSheet",
  "SanctionSheet",
];

test("the catalog has an entry for every screen, sheet and dialog", () => {
  const coveredNames = Object.values(JOURNEYS)
    .flatMap(({ entries }) => Object.keys(entries))
    .map((entryName) => entryName.split("-")[0])
    .concat(BASE_COMPONENTS);
  const componentNames = fs
    .readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .flatMap(
      (filePath) => filePath.match(/\w+(?:Screen|Sheet|Dialog)(?=\.jsx$)/) ?? []
    );

  expect(componentNames).toContain("RoomsScreen");
  expect(componentNames.filter((name) => !coveredNames.includes(name))).toEqual(
    []
  );
});

// `npm run screenshots` runs the same checks on every journey in every variant.
Object.entries(JOURNEYS).forEach(([name, journey], index) => {
  const variantEntries = Object.entries(VARIANTS);
  const [variantName, variant] = variantEntries[index % variantEntries.length];

  test(`${name} (${variantName}): every entry is accessible, fits, and opens 988 in one tap`, async ({
    server,
    openApp,
    consoleErrors,
  }) => {
    test.slow();
    await runJourney(journey, { server, openApp, consoleErrors, variant });
  });
});
