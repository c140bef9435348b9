import { readFile } from "node:fs/promises";
import {
  COMMUNITY_EXPECTATIONS,
  DISCLAIMER,
  PUBLIC_PAGE_PATHS,
} from "@porchside/common";

import { openComposer } from "../support/composer.js";
import {
  expect,
  getApiProxy,
  getButton,
  getHeading,
  getOpenedUrls,
  goOffline,
  selectTab,
  test,
} from "../support/index.js";
import { getSwitch, openSetting } from "../support/settings.js";

test.use({ contextOptions: { reducedMotion: "reduce" } });

test("shows the account and the policies, and downloads the member's data", async ({
  server,
  createMember,
  openApp,
}) => {
  const maya = await createMember();
  await maya.sendMessageOrThrow(maya.rooms.main, "A small win");
  const page = await openApp({ member: maya });

  const downloadEvent = page.waitForEvent("download");
  await openSetting(page, "Download my data");
  const download = await downloadEvent;
  expect(download.suggestedFilename()).toMatch(/^porchside-data-.+\.json$/);
  expect(JSON.parse(await readFile(await download.path()))).toMatchObject({
    profile: { email: maya.email },
    messages: [{ body: "A small win" }],
  });

  for (const text of [maya.email, DISCLAIMER, /^Porchside \d+\.\d+\.\d+$/]) {
    await expect(page.getByText(text)).toBeVisible();
  }
  for (const link of await page.getByRole("link").all()) await link.click();
  expect(new Set(await getOpenedUrls(page))).toEqual(
    new Set([
      `mailto:${server.env.SUPPORT_EMAIL}`,
      ...Object.values(PUBLIC_PAGE_PATHS).map(
        (path) => getApiProxy(page).url + path
      ),
    ])
  );

  await goOffline(page);
  await openSetting(page, "Download my data");
  await expect(page.getByText("Your data wasn’t downloaded.")).toBeVisible();
  await openSetting(page, "Community expectations");
  await expect(page.getByRole("listitem")).toContainText(
    COMMUNITY_EXPECTATIONS.map(({ body }) => body)
  );
});

test("follows the system theme until one is chosen, and keeps the choice after a restart", async ({
  createMember,
  openApp,
}) => {
  const page = await openApp({ member: await createMember(), theme: "dark" });
  const expectTitleColor = (title, color) =>
    expect(getHeading(page, title)).toHaveCSS("color", color);
  await selectTab(page, "Settings");
  await expect(page.getByRole("radio", { name: "System" })).toBeChecked();
  await expectTitleColor("Settings", "rgb(237, 237, 237)");

  for (const [name, expectedColor] of [
    ["Light", "rgb(14, 32, 47)"],
    ["Dark", "rgb(237, 237, 237)"],
    ["High contrast", "rgb(255, 255, 0)"],
  ]) {
    await page.getByRole("radio", { name }).press("Space");
    await expectTitleColor("Settings", expectedColor);
  }

  await page.reload();
  await expectTitleColor("Rooms", "rgb(255, 255, 0)");
});

test("refuses new direct messages and conceals photos, also after a restart", async ({
  createMember,
  openApp,
}) => {
  const maya = await createMember();
  const theo = await createMember();
  const threadId = await theo.openThread(maya);
  const { photo_path } = (await theo.uploadPhoto()).body;
  await theo.sendMessageOrThrow(theo.rooms.main, "Sunrise", { photo_path });
  const page = await openApp({ member: maya });

  await openSetting(page, "Privacy");
  await getSwitch(page, "Allow new direct messages").click();
  await getSwitch(page, "Conceal photos").click();
  await expect
    .poll(() => maya.requestOrThrow("GET", "/me"))
    .toMatchObject({ user: { allows_direct_messages: false } });
  expect(await theo.sendMessage(threadId, "Hello")).toMatchObject({
    error: { code: "blocked" },
  });

  await page.reload();
  await openComposer(page, "Main");
  await getButton(page, "Tap to see photo").click();
  await expect(getButton(page, "Open photo")).toBeVisible();
});
