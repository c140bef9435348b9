import { expect } from "@playwright/test";

import { selectTab } from "./locators.js";

/** Returns the value of a setting or record of the device fakes. */
function getDeviceValue(page, name) {
  return page.evaluate((key) => globalThis.porchsideDev[key], name);
}

/** Returns a polling assertion on getDeviceValue(). */
export function expectDeviceValue(page, name) {
  return expect.poll(() => getDeviceValue(page, name));
}

/** Changes settings of the device fakes until the next reload. */
export function setDeviceValues(page, values) {
  return page.evaluate((entries) => {
    Object.assign(globalThis.porchsideDev, entries);
  }, values);
}

/** Moves the app through each of `states` in order. */
export async function setAppState(page, ...states) {
  for (const state of states) {
    await page.evaluate(
      (name) => globalThis.porchsideDev.setAppState(name),
      state
    );
  }
}

export function tapNotification(page, conversationId) {
  return page.evaluate(
    (data) => globalThis.porchsideDev.openNotification(data),
    { conversation_id: conversationId }
  );
}

/** Waits until the socket is connected and the server has the push token. */
export function waitForPushRegistration(page) {
  return page.waitForFunction(() => globalThis.porchsideDev.pushRegistration);
}

/** Locates the switch whose accessible name starts with `title`. */
export function getSwitch(page, title) {
  return page.getByRole("switch", { name: new RegExp(`^${title}`) });
}

/** Selects the Settings tab and presses its row named `title`. */
export async function openSetting(page, title) {
  await selectTab(page, "Settings");
  await page.getByRole("button", { name: new RegExp(`^${title}`) }).click();
}
