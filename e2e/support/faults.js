import { expect } from "@playwright/test";

const releaseByPage = new WeakMap();

/** Leaves requests that match `urlPattern` unanswered until failHeldRequests(). */
export function holdRequests(page, urlPattern) {
  const release = new Promise((resolve) => releaseByPage.set(page, resolve));
  return page.route(urlPattern, (route) => release.then(() => route.abort()));
}

/** Aborts the requests of holdRequests(), and later ones that match its pattern. */
export function failHeldRequests(page) {
  releaseByPage.get(page)();
}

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
