import { getButton } from "./locators.js";

/** Runs `requestCode` and returns the code in the next mail that `server` sends. */
export async function captureCode(server, requestCode) {
  const mailIndex = server.mails.length;
  await requestCode();
  return (await server.waitForMail((_, index) => index >= mailIndex)).code;
}

/** Goes from Welcome to code entry, and returns the code sent to `email`. */
export async function openCodeEntry(page, server, email) {
  await getButton(page, "Get started").click();
  await page.getByLabel("Email address").fill(email);
  return captureCode(server, () => getButton(page, "Send code").click());
}

/** Fills the empty Age & Agreement form. `birthDate` is "M/D/YYYY". */
export async function fillAgreement(
  page,
  { birthDate = "4/17/1994", usAnswer = "Yes", displayName = "juniper_22" } = {}
) {
  await page.getByLabel("Month").fill(birthDate);
  await page.getByRole("radio", { name: usAnswer }).click();
  await page.getByLabel("Display name").fill(displayName);
  await page.getByRole("checkbox", { name: "I agree" }).click();
  await page.getByRole("checkbox", { name: "I understand" }).click();
}

/** Submits the Age & Agreement form and confirms its answers. */
export async function submitAgreement(page) {
  await getButton(page, "Join Porchside").click();
  await getButton(page, "Yes, that’s right").click();
}
