import { expect } from "@playwright/test";

const MAX_TAB_COUNT = 40;

/** Presses Tab until `locator` has the focus. */
export async function focusWithTabKey(locator) {
  await expect(locator).toBeVisible();
  const hasFocus = () =>
    locator.evaluate((element) => element.matches(":focus"));
  for (let count = 0; count < MAX_TAB_COUNT && !(await hasFocus()); count++) {
    await locator.page().keyboard.press("Tab");
  }
  await expect(locator).toBeFocused();
}

export async function activateWithKeyboard(locator, key = "Enter") {
  await focusWithTabKey(locator);
  await locator.page().keyboard.press(key);
}
