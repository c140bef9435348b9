import { signIn } from "@porchside/dev/testing/index.js";
import {
  expect,
  getApiProxy,
  getButton,
  getOpenedUrls,
  test,
} from "../support/index.js";
import { activateWithKeyboard, focusWithTabKey } from "../support/keyboard.js";
import {
  captureCode,
  fillAgreement,
  openCodeEntry,
  submitAgreement,
} from "../support/signUp.js";

const EMAIL = "juniper@example.test";
// June 14 in New York, and already June 15 in UTC.
const LATE_EVENING = new Date("2027-06-14T23:30:00-04:00");

async function selectUsers(server) {
  const { rows } = await server.pool.query(
    "SELECT display_name, birth_date::text FROM users WHERE email = $1",
    [EMAIL]
  );
  return rows;
}

test("acceptance 1: a 17-year-old sees the blocked screen with 988, and no user remains", async ({
  openApp,
  server,
}) => {
  server.clock.freeze(LATE_EVENING);
  const member = await signIn(server, EMAIL);
  const page = await openApp({
    member,
    beforeLoad: ({ clock }) => clock.install({ time: LATE_EVENING }),
  });
  await fillAgreement(page, { birthDate: "6/15/2009" });
  await submitAgreement(page);

  await expect(getButton(page, "Back to start")).toBeVisible();
  await expect(page.getByText("You need to be 18 or over")).toBeVisible();
  await getButton(page, "Call 988").click();
  await expect.poll(() => getOpenedUrls(page)).toEqual(["tel:988"]);
  expect((await server.pool.query("SELECT FROM users")).rowCount).toBe(0);
  expect((await member.request("GET", "/me")).status).toBe(401);

  await getButton(page, "Back to start").click();
  const code = await openCodeEntry(page, server, EMAIL);
  await page.getByLabel("6-digit code").fill(code);
  await expect(page.getByText("for adults aged 18 and over")).toBeVisible();
  await expect(getButton(page, "Text 988")).toBeVisible();
});

test("blocks a person outside the US without the server, also after a restart, and closes the account on reconnection", async ({
  openApp,
  server,
}) => {
  const member = await signIn(server, EMAIL);
  const page = await openApp({ member, isApiReachable: false });
  await fillAgreement(page, { usAnswer: "No" });
  await submitAgreement(page);
  await expect(page.getByText("Porchside is only in the US")).toBeVisible();
  await page.reload();
  await expect(page.getByText("Porchside is only in the US")).toBeVisible();
  await expect(getButton(page, "Back")).toHaveCount(0);
  expect(await selectUsers(server)).toHaveLength(1);

  getApiProxy(page).resume();
  await expect(getButton(page, "Back to start")).toBeVisible();
  expect(await selectUsers(server)).toEqual([]);
});

test("completes sign-up by keyboard alone", async ({ openApp, server }) => {
  const page = await openApp();
  const { keyboard } = page;
  await activateWithKeyboard(getButton(page, "Get started"));
  await expect(page.getByLabel("Email address")).toBeFocused();
  await keyboard.type(EMAIL);
  const code = await captureCode(server, () => keyboard.press("Enter"));
  await expect(page.getByLabel("6-digit code")).toBeFocused();
  await keyboard.type(code);

  await focusWithTabKey(page.getByLabel("Month"));
  await keyboard.type("4/171994");
  await activateWithKeyboard(page.getByRole("radio", { name: "Yes" }), "Space");
  await focusWithTabKey(page.getByLabel("Display name"));
  await keyboard.type("juniper_22 ");
  await activateWithKeyboard(
    getButton(page, "Read the community expectations")
  );
  await expect(page.getByRole("dialog")).toContainText("Be kind");
  await activateWithKeyboard(getButton(page, "I agree"));
  await expect(page.getByRole("checkbox", { name: "I agree" })).toBeChecked();
  await activateWithKeyboard(
    page.getByRole("checkbox", { name: "I understand" }),
    "Space"
  );
  await activateWithKeyboard(getButton(page, "Join Porchside"));
  await expect(page.getByRole("dialog")).toContainText("April 17, 1994");
  await activateWithKeyboard(getButton(page, "Yes, that’s right"));

  await expect(
    page.getByRole("tab", { name: "Rooms", includeHidden: true })
  ).toBeVisible();
  expect(await selectUsers(server)).toEqual([
    { display_name: "juniper_22", birth_date: "1994-04-17" },
  ]);
});

test("shows the region notice and field errors without closing the account, and signs out", async ({
  openApp,
  createMember,
  server,
}) => {
  await createMember({ displayName: "Marlowe" });
  const page = await openApp({
    member: await signIn(server, EMAIL),
    device: { regionCode: "CA" },
  });
  const firstAlert = page.getByRole("alert").first();
  const nameInput = page.getByLabel("Display name");
  await expect(page.getByText("region is set outside")).toBeVisible();
  await getButton(page, "Join Porchside").click();
  await expect(page.getByRole("alert")).toHaveCount(6);
  await expect(page.getByLabel("Month")).toBeFocused();

  for (const [birthDate, expectedError] of [
    ["02/30/2015", "That date doesn’t exist"],
    ["01/01/2999", "in the future"],
    ["01/01/1850", "more than 120 years ago"],
    ["04/17/94", "4-digit year"],
  ]) {
    await page.getByLabel("Month").fill(birthDate);
    await expect(firstAlert).toContainText(expectedError);
  }
  await fillAgreement(page, { displayName: "two words" });
  await expect(firstAlert).toContainText("no spaces");
  await nameInput.fill("Moderator_1");
  await expect(firstAlert).toContainText("mistaken for our team");
  await nameInput.fill("marlowe");
  await submitAgreement(page);
  await expect(firstAlert).toContainText("That name is taken");
  await expect(nameInput).toBeFocused();

  await getButton(page, "Sign out").click();
  await getButton(page.getByRole("dialog"), "Sign out").click();
  await expect(getButton(page, "Get started")).toBeVisible();
  expect(await selectUsers(server)).toEqual([
    { display_name: null, birth_date: null },
  ]);
});
