import { MINUTE_MS } from "@porchside/common";

import { getComposerInput, openComposer } from "../support/composer.js";
import {
  expect,
  getButton,
  getHeading,
  getOpenedUrls,
  goOffline,
  test,
} from "../support/index.js";
import {
  expectDeviceValue,
  getSwitch,
  openSetting,
  setAppState,
  setDeviceValues,
  tapNotification,
  waitForPushRegistration,
} from "../support/settings.js";

const LOCK_PREFERENCES = { isAppLockEnabled: true };

const getLockHeading = (page) => getHeading(page, "Porchside is locked");

async function advanceClock(page, minutes) {
  const nowMs = await page.evaluate(() => Date.now());
  await page.clock.setSystemTime(nowMs + minutes * MINUTE_MS);
}

async function leaveApp(page, minutes) {
  await setAppState(page, "inactive", "background");
  await advanceClock(page, minutes);
  await setAppState(page, "active");
}

async function unlockApp(page) {
  await setDeviceValues(page, { biometricsResult: true });
  await getButton(page, "Unlock").click();
  await expect(getLockHeading(page)).toBeHidden();
  await setDeviceValues(page, { biometricsResult: false });
}

async function callCrisisLine(page) {
  await getButton(page, "988 crisis help").click();
  await getButton(page, "Call 988").click();
  await expect.poll(() => getOpenedUrls(page)).toEqual(["tel:988"]);
  await page.keyboard.press("Escape");
}

// Runs in the page. Every layer beneath the cover is inert.
function recordContentExposure() {
  const selector = ":is([role=tab], textarea):not([inert] *)";
  globalThis.hasExposedContent = false;
  new MutationObserver(() => {
    globalThis.hasExposedContent ||= document.querySelector(selector) !== null;
  }).observe(document, { attributes: true, childList: true, subtree: true });
}

const hasExposedContent = (page) =>
  page.evaluate(() => globalThis.hasExposedContent);

test("enabling needs one authentication, then covers an inactive app and locks an offline restart", async ({
  createMember,
  openApp,
}) => {
  const page = await openApp({
    member: await createMember(),
    device: { biometricsResult: false },
  });
  const lockSwitch = getSwitch(page, "App lock");
  await openSetting(page, "Privacy");

  await lockSwitch.click();
  await expect(page.getByText("app lock is still off")).toBeVisible();
  await setDeviceValues(page, { hasBiometrics: false });
  await lockSwitch.click();
  await expect(page.getByText("Set a passcode")).toBeVisible();
  await expect(lockSwitch).not.toBeChecked();
  await setDeviceValues(page, { hasBiometrics: true, biometricsResult: true });
  await lockSwitch.click();
  await expect(lockSwitch).toBeChecked();

  await setAppState(page, "inactive");
  await expect(
    page.getByRole("dialog", { name: "Porchside is hidden" })
  ).toBeVisible();
  await expect(lockSwitch).toBeHidden();
  await callCrisisLine(page);

  await goOffline(page);
  await page.addInitScript(recordContentExposure);
  await page.reload();
  await expect(getLockHeading(page)).toBeVisible();
  await callCrisisLine(page);
  expect(await hasExposedContent(page)).toBe(false);
  await unlockApp(page);
  expect(await hasExposedContent(page)).toBe(true);
});

test("locks after 5 minutes away, reads nothing while locked, and returns to the chat and its draft", async ({
  createMember,
  openApp,
}) => {
  const maya = await createMember();
  const theo = await createMember();
  const fetchUnreadCount = async () =>
    (await maya.requestOrThrow("GET", `/conversations/${maya.rooms.main}`))
      .conversation.unread_count;
  const page = await openApp({
    member: maya,
    preferences: LOCK_PREFERENCES,
    beforeLoad: ({ clock }) => clock.install(),
  });
  await (await openComposer(page, "Main")).fill("Half a thought");
  await waitForPushRegistration(page);
  await setDeviceValues(page, { biometricsResult: false });

  await leaveApp(page, 4);
  await expect(getHeading(page, "Main")).toBeVisible();

  await setAppState(page, "background");
  await theo.sendMessageOrThrow(theo.rooms.main, "Are you there?");
  await expect(
    page.getByText("Are you there?", { exact: true })
  ).toBeAttached();
  await advanceClock(page, 5);
  await page.evaluate(recordContentExposure);
  await setAppState(page, "active");
  await expect(getLockHeading(page)).toBeVisible();

  await theo.sendMessageOrThrow(theo.rooms.adhd, "Hello");
  await expectDeviceValue(page, "presentedNotifications").toHaveLength(2);
  expect(await hasExposedContent(page)).toBe(false);
  expect(await page.content()).not.toMatch(/Are you there|Half a thought/);
  expect(await fetchUnreadCount()).toBe(1);

  await unlockApp(page);
  await expect(getComposerInput(page)).toHaveValue("Half a thought");
  await expect.poll(fetchUnreadCount).toBe(0);

  await leaveApp(page, -60);
  await expect(getLockHeading(page)).toBeVisible();
  await tapNotification(page, maya.rooms.adhd);
  await unlockApp(page);
  await expect(getHeading(page, "ADHD")).toBeVisible();
});

test("the prompt's own app state changes cause no loop, and a removed passcode disables the lock", async ({
  createMember,
  openApp,
}) => {
  const page = await openApp({
    member: await createMember(),
    preferences: LOCK_PREFERENCES,
    device: { biometricsResult: false },
    beforeLoad: ({ clock }) => clock.install(),
  });
  await expect(page.getByText("We couldn’t confirm it’s you.")).toBeVisible();
  await setAppState(page, "inactive", "active", "background", "active");

  await page.evaluate(() => {
    globalThis.unlockPrompt = Promise.withResolvers();
    globalThis.porchsideDev.biometricsResult = globalThis.unlockPrompt.promise;
  });
  await getButton(page, "Unlock").click();
  await setAppState(page, "background");
  await advanceClock(page, 6);
  await page.evaluate(() => globalThis.unlockPrompt.resolve(true));
  await setAppState(page, "active");
  await openSetting(page, "Privacy");
  await expectDeviceValue(page, "biometricsPrompts").toHaveLength(2);

  await setDeviceValues(page, { hasBiometrics: false });
  await leaveApp(page, 5);
  await expect(page.getByText("App lock is now off")).toBeVisible();
  await openSetting(page, "Privacy");
  await expect(getSwitch(page, "App lock")).not.toBeChecked();
});
