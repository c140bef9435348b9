import fs from "node:fs/promises";
import path from "node:path";
import { JOURNEYS, runJourney, VARIANTS } from "../catalog/index.js";
import { test } from "../support/index.js";
import { writeContactSheets } from "./writeContactSheets.js";

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, "../../screenshots");

for (const [journeyName, journey] of Object.entries(JOURNEYS)) {
  test(journeyName, async ({ server, openApp, consoleErrors }, { project }) => {
    const directory = path.join(OUTPUT_DIRECTORY, project.name, journeyName);
    const variant = VARIANTS[project.name];
    const screenshots = [];
    await fs.rm(directory, { recursive: true, force: true });

    await runJourney(journey, {
      server,
      openApp,
      consoleErrors,
      variant,
      async onEntry(name, page) {
        const image = await page.screenshot({
          path: path.join(directory, `${name}.png`),
        });
        screenshots.push({ name, image });
      },
    });
    await writeContactSheets(screenshots, variant.viewport, directory);
  });
}
