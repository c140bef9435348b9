import { signIn } from "@porchside/dev/testing/index.js";
import { crashAgreementForm, rejectPhoneUrls } from "../support/faults.js";
import {
  expect,
  getButton,
  getOpenedUrls,
  selectTab,
  test,
} from "../support/index.js";

const CRISIS_BUTTON_NAME = "988 crisis help";
const CRISIS_SHEET_NAME = "Help is here, any time";

test("acceptance 2: on every tab, 988 and Text 988 open the messages app", async ({
  openApp,
  createMember,
}) => {
  const page = await openApp({
    member: await createMember({ role: "moderator" }),
  });
  const tabNames = ["Rooms", "Messages", "Resources", "Reports", "Settings"];
  for (const name of tabNames) {
    await selectTab(page, name);
    await getButton(page, CRISIS_BUTTON_NAME).click();
    await getButton(page, "Text 988").click();
    await getButton(page, "Close").click();
  }
  expect(await getOpenedUrls(page)).toEqual(tabNames.map(() => "sms:988"));
});

test("dials with no network or account, and offers Copy when the dialer does not open", async ({
  openApp,
}) => {
  const page = await openApp({ isOffline: true });
  await getButton(page, CRISIS_BUTTON_NAME).click();
  await getButton(page, "Call 988").click();
  await getButton(page, "Call 911").click();
  await expect.poll(() => getOpenedUrls(page)).toEqual(["tel:988", "tel:911"]);

  await page.evaluate(rejectPhoneUrls);
  await getButton(page, "Call 988").click();
  await expect(page.getByRole("alert")).toContainText("The dialer didn’t open");
  await getButton(page, "Copy").click();
  await expect(getButton(page, "Copied")).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe("988");
});

test("opens above another sheet and on the crash screen, and closes by Escape, drag and overlay tap", async ({
  openApp,
  server,
  consoleErrors,
}) => {
  const page = await openApp({
    member: await signIn(server, "juniper@example.test"),
  });
  const dialog = page.getByRole("dialog");
  const expectationsButton = getButton(page, "Read the community expectations");
  await expectationsButton.click();
  await getButton(page, CRISIS_BUTTON_NAME).click();
  await expect(dialog).toHaveAccessibleName(CRISIS_SHEET_NAME);
  await expect(dialog).toBeFocused();
  await page.keyboard.press("Escape");
  await expect(dialog).toHaveAccessibleName("Community expectations");

  await dialog.getByRole("heading").hover();
  await page.mouse.down();
  await page.mouse.move(180, 500, { steps: 8 });
  await page.mouse.up();
  await expect(expectationsButton).toBeFocused();

  await crashAgreementForm(page, consoleErrors);
  await getButton(page, CRISIS_BUTTON_NAME).click();
  await expect(dialog).toHaveAccessibleName(CRISIS_SHEET_NAME);
  await page.mouse.click(100, 120);
  await expect(dialog).toHaveCount(0);

  await page.evaluate(() => {
    Object.defineProperty(globalThis.porchsideDev, "regionCode", {
      value: "US",
    });
  });
  await getButton(page, "Try again").click();
  await expect(expectationsButton).toBeVisible();
});
