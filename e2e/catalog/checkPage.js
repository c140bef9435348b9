import { AxeBuilder } from "@axe-core/playwright";
import { expect, getButton, getDialog } from "../support/index.js";
import { findLayoutProblems } from "./findLayoutProblems.js";

const MIN_TARGET_SIZE = 44;
// These include the rules that require a name of every control.
const WCAG_TAGS = ["wcag2a", "wcag2aa", "wcag21a", "wcag21aa", "wcag22aa"];

async function findAxeViolations(page) {
  // AxeBuilder evaluates `axeSource`, 1.3 MB by default, twice in each run.
  const isAxeLoaded = await page.evaluate(() => "axe" in globalThis);
  const axeSource = isAxeLoaded ? "void 0" : undefined;
  const { violations } = await new AxeBuilder({ page, axeSource })
    // The default mode opens a second page for each run, to merge iframes.
    .setLegacyMode()
    .options({ resultTypes: ["violations"] })
    .withTags(WCAG_TAGS)
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`)
  );
}

// Runs in the page.
function isFocusInTopmostLayer() {
  const dialog = document.querySelector("[role=dialog]:not([inert] *)");
  return !dialog || dialog.contains(document.activeElement);
}

/** Taps by coordinates, so that any element above the 988 button takes the tap. */
async function checkCrisisAccess(page) {
  const { x, y, width, height } = await getButton(
    page,
    "988 crisis help"
  ).boundingBox();
  await page.mouse.click(x + width / 2, y + height / 2);
  const sheet = getDialog(page, "Help is here, any time");

  await expect(getButton(sheet, "Call 988")).toBeInViewport();
  await getButton(sheet, "Close").click();
  await expect(sheet).toBeHidden();
}

/** Asserts what must hold in every state of the app. */
export async function checkPage(page) {
  expect.soft(await findAxeViolations(page), "axe violations").toEqual([]);
  expect
    .soft(
      await page.evaluate(findLayoutProblems, MIN_TARGET_SIZE),
      "layout problems"
    )
    .toEqual([]);
  await expect.soft
    .poll(
      () => page.evaluate(isFocusInTopmostLayer),
      "the open overlay has the focus"
    )
    .toBe(true);
  await checkCrisisAccess(page);
}
