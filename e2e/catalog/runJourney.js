import { test } from "../support/index.js";
import { checkPage } from "./checkPage.js";
import { scaleText } from "./scaleText.js";

// Runs in the page. An image outside the window loads lazily.
function areImagesLoaded() {
  return [...document.images].every((image) => {
    const { top, bottom } = image.getBoundingClientRect();
    return image.complete || bottom <= 0 || top >= innerHeight;
  });
}

/**
 * Visits and checks each entry of `journey` on the device `variant`, and calls
 * `onEntry(name, page)` before the checks.
 */
export async function runJourney(
  journey,
  {
    server,
    openApp,
    consoleErrors,
    variant: { fontScale, ...deviceOptions },
    onEntry,
  }
) {
  const context = {
    server,
    consoleErrors,
    async startApp({ beforeLoad, ...options } = {}) {
      await context.page?.context().close();
      context.page = await openApp({
        reducedMotion: "reduce",
        ...deviceOptions,
        ...options,
        async beforeLoad(page) {
          if (fontScale) await page.addInitScript(scaleText, fontScale);
          await beforeLoad?.(page);
        },
      });
      return context.page;
    },
  };
  Object.assign(context, await journey.setUp?.(server));

  for (const [name, openEntry] of Object.entries(journey.entries)) {
    await test.step(name, async () => {
      const readyLocator = await openEntry(context);
      await readyLocator
        .filter({ visible: true })
        .last()
        .scrollIntoViewIfNeeded();
      await context.page.waitForFunction(areImagesLoaded);
      await onEntry?.(name, context.page);
      await checkPage(context.page);
    });
  }
}
