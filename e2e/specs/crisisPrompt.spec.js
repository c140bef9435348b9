import {
  fetchMessages,
  openComposer,
  waitForCachedRooms,
} from "../support/composer.js";
import { expect, getOpenedUrls, goOffline, test } from "../support/index.js";

const CRISIS_TEXT = "I want to die";
const PAUSE_MS = 1000;

const getPrompt = (page) =>
  page.getByRole("button", { name: /Call or text 988, any time/ });

test("offers 988 after a pause or a quick send, and never holds the message back", async ({
  createMember,
  openApp,
}) => {
  const member = await createMember();
  const page = await openApp({
    member,
    beforeLoad: (page) => page.clock.install(),
  });
  const input = await openComposer(page, "Depression");
  const prompt = getPrompt(page);
  await input.focus();
  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 5000));

  await input.pressSequentially("I want to diet");
  await page.clock.fastForward(PAUSE_MS);
  await expect(prompt).toBeHidden();

  await input.press("Backspace");
  await page.clock.fastForward(PAUSE_MS);
  await expect(prompt).toBeVisible();
  await expect(input).toBeFocused();
  await input.press("Backspace");
  await page.clock.fastForward(PAUSE_MS);
  await expect(prompt).toBeVisible();

  await page.getByRole("button", { name: "Not now" }).press("Enter");
  await input.fill(CRISIS_TEXT);
  await page.clock.fastForward(PAUSE_MS);
  await expect(prompt).toBeHidden();

  await input.clear();
  await input.fill(CRISIS_TEXT);
  await input.press("Enter");
  await expect(input).toHaveValue("");
  await page.clock.fastForward(PAUSE_MS);
  await page.clock.resume();
  await expect
    .poll(() => fetchMessages(member, member.rooms.depression))
    .toMatchObject([{ body: CRISIS_TEXT }]);
  await expect(prompt).toBeVisible();
});

test("offers 988 offline for a restored draft and stores nothing about it", async ({
  createMember,
  openApp,
}) => {
  const page = await openApp({ member: await createMember() });
  const readStorage = () => page.evaluate(() => ({ ...localStorage }));
  await (await openComposer(page, "Main")).fill(CRISIS_TEXT);
  await waitForCachedRooms(page);
  await goOffline(page);
  await page.reload();

  await page.getByRole("tab", { name: "Rooms" }).waitFor();
  const expectedStorage = await readStorage();
  await openComposer(page, "Main");
  await getPrompt(page).click();
  await page.getByRole("button", { name: "Text 988", exact: true }).click();
  await expect.poll(() => getOpenedUrls(page)).toEqual(["sms:988"]);
  expect(await readStorage()).toEqual(expectedStorage);
});
