import { expect } from "@playwright/test";

/** Runs in the page: removes the dialer. expo-linking parses a URL before opening it. */
export function rejectPhoneUrls() {
  globalThis.URL = class extends URL {
    constructor(...args) {
      super(...args);
      if (this.protocol === "tel:") throw new Error("No handler for tel:");
    }
  };
}

/**
 * Causes a render error in the open Age & Agreement form, removes its line from
 * `consoleErrors`, and returns the title of the crash screen.
 */
export async function crashAgreementForm(page, consoleErrors) {
  const radio = page.getByRole("radio", { name: "Yes" });
  await radio.waitFor();
  // The form reads the device's region during each render.
  await page.evaluate(() => {
    Object.defineProperty(globalThis.porchsideDev, "regionCode", {
      get() {
        throw new Error("Region lookup failed");
      },
    });
  });
  await radio.click();
  const title = page.getByText("Something went wrong");
  await expect(title).toBeVisible();
  expect(consoleErrors.splice(0)).toEqual([
    expect.stringContaining("Region lookup failed"),
  ]);
  return title;
}
