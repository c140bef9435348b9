import {
  BUNDLED_RESOURCES,
  DISCLAIMER,
  MEETING_RESOURCE_ID,
} from "@porchside/common";
import {
  expect,
  getButton,
  getOpenedUrls,
  goOffline,
  selectTab,
  test,
} from "../support/index.js";

const MEETING_URL = "https://zoom.us/j/5550100";

function waitForStoredText(page, text) {
  return page.waitForFunction(
    (expectedText) => JSON.stringify(localStorage).includes(expectedText),
    text
  );
}

test("acceptance 3: in airplane mode, a hotline opens the dialer with its number", async ({
  openApp,
  createMember,
}) => {
  const page = await openApp({ member: await createMember(), isOffline: true });
  await selectTab(page, "Resources");
  await expect(page.getByText(DISCLAIMER).last()).toBeVisible();
  for (const { label } of BUNDLED_RESOURCES) {
    await expect(page.getByText(label, { exact: true })).toBeVisible();
  }
  await expect(page.getByText("No meeting is scheduled")).toBeVisible();
  await expect(getButton(page, /^Community meeting/)).toHaveCount(0);

  await getButton(page, /^NAMI HelpLine/).click();
  await getButton(page, /^Crisis Text Line/).click();
  await getButton(page, "Text 838255, Veterans Crisis Line").click();
  await getButton(page, /^Find a warmline/).click();
  await expect
    .poll(() => getOpenedUrls(page))
    .toEqual([
      "tel:18009506264",
      "sms:741741?body=HOME",
      "sms:838255",
      "https://warmline.org/",
    ]);
});

test("stores the server's list for offline use, and ignores an empty or invalid one", async ({
  openApp,
  createMember,
  server,
}) => {
  await server.pool.query("UPDATE resources SET value = $1 WHERE id = $2", [
    MEETING_URL,
    MEETING_RESOURCE_ID,
  ]);
  const member = await createMember();
  const page = await openApp({ member });
  await waitForStoredText(page, MEETING_URL);
  await goOffline(page);
  await page.reload();
  await selectTab(page, "Resources");
  await getButton(page, /^Community meeting/).click();
  await expect.poll(() => getOpenedUrls(page)).toEqual([MEETING_URL]);

  for (const resources of [[], [{ ...BUNDLED_RESOURCES[0], value: "none" }]]) {
    const json = { resources, support_email: "replaced@example.test" };
    const otherPage = await openApp({
      member,
      beforeLoad: (newPage) =>
        newPage.route("**/resources", (route) => route.fulfill({ json })),
    });
    await waitForStoredText(otherPage, json.support_email);
    await selectTab(otherPage, "Resources");
    await expect(getButton(otherPage, /^NAMI HelpLine/)).toBeVisible();
  }
});
