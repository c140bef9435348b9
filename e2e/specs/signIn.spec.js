import {
  RATE_LIMITS,
  REQUEST_TIMEOUT_MS,
  SIGN_IN_CODE_TTL_MS,
} from "@porchside/common";
import { requestSignInCode } from "@porchside/dev/testing/index.js";
import {
  expect,
  getApiProxy,
  getButton,
  getOpenedUrls,
  test,
} from "../support/index.js";
import { captureCode, openCodeEntry } from "../support/signUp.js";

const EMAIL = "juniper@example.test";

// Playwright's clock does not control XMLHttpRequest's timer. This runs in the
// page: it records the next request's timeout, then lets it elapse at once.
function expireNextRequest() {
  const { prototype } = globalThis.XMLHttpRequest;
  const { send } = prototype;
  prototype.send = function sendWithElapsedTimeout(body) {
    prototype.send = send;
    globalThis.requestTimeoutMs = this.timeout;
    this.timeout = 1;
    send.call(this, body);
  };
}

test("shows the notice and policy links, then the cause of each failed code request", async ({
  openApp,
  server,
}) => {
  const page = await openApp();
  const proxy = getApiProxy(page);
  const alert = page.getByRole("alert");
  await expect(page.getByText("is not a healthcare provider")).toBeVisible();
  await page.getByRole("link", { name: "Privacy" }).click();
  await page.getByRole("link", { name: "Terms" }).press("Enter");
  await expect
    .poll(() => getOpenedUrls(page))
    .toEqual([`${proxy.url}/privacy`, `${proxy.url}/terms`]);

  await getButton(page, "Get started").click();
  await page.getByLabel("Email address").fill("juniper@example");
  await getButton(page, "Send code").click();
  await expect(alert).toContainText("Enter an email address like");

  proxy.disconnect();
  await page.getByLabel("Email address").fill(EMAIL);
  await getButton(page, "Send code").click();
  await expect(alert).toContainText("We can’t reach Porchside");

  proxy.resume();
  server.setMailRejecting(true);
  await page.getByLabel("Email address").fill("mistyped@example.test");
  await getButton(page, "Send code").click();
  await expect(alert).toContainText("Check the address");

  server.setMailRejecting(false);
  await page.getByLabel("Email address").fill(EMAIL);
  for (let index = 0; index < RATE_LIMITS.codesPerEmail.count; index += 1) {
    await requestSignInCode(server, EMAIL);
  }
  await getButton(page, "Send code").click();
  await expect(alert).toContainText(/try again in \d+ minutes/);
});

test("signs a member in after a wrong code, an expired code, a resend and a timeout", async ({
  openApp,
  createMember,
  server,
}) => {
  await createMember({ email: EMAIL });
  const page = await openApp({ beforeLoad: ({ clock }) => clock.install() });
  const alert = page.getByRole("alert").first();
  const codeInput = page.getByLabel("6-digit code");
  const firstCode = await openCodeEntry(page, server, " Juniper@Example.TEST ");
  await expect(page.getByText(/Send a new code in \d+s/)).toBeVisible();

  await codeInput.fill(firstCode === "000000" ? "111111" : "000000");
  await expect(alert).toContainText("That code isn’t right");
  await expect(codeInput).toHaveValue("");
  await expect(codeInput).toBeFocused();

  server.clock.advance(SIGN_IN_CODE_TTL_MS);
  await page.clock.fastForward(SIGN_IN_CODE_TTL_MS);
  await codeInput.fill(firstCode);
  await expect(alert).toContainText("That code has expired");
  const code = await captureCode(server, () =>
    getButton(page, "Send a new code").click()
  );
  await expect(alert).toHaveText("We sent you a new code");
  await expect(page.getByText(/Send a new code in \d+s/)).toBeVisible();

  // A handler that never continues keeps the request from using up the code.
  await page.route("**/auth/verify", () => {});
  await page.evaluate(expireNextRequest);
  await codeInput.fill("12");
  await page.keyboard.insertText(` ${code.slice(0, 3)} ${code.slice(3)}`);
  await expect(alert).toContainText("That took too long");
  await expect(codeInput).toHaveValue(code);
  expect(await page.evaluate(() => globalThis.requestTimeoutMs)).toBe(
    REQUEST_TIMEOUT_MS
  );

  await page.route("**/auth/verify", async (route) => {
    await expect(getButton(page, "Checking…")).toHaveAttribute(
      "aria-busy",
      "true"
    );
    await route.continue();
  });
  await getButton(page, "Try again").click();
  await expect(page.getByRole("tab", { name: "Rooms" })).toBeVisible();
});

test("shows a permanently suspended member the refusal and the appeal address", async ({
  openApp,
  createMember,
  server,
}) => {
  const member = await createMember();
  await server.pool.query("UPDATE users SET status = 'suspended'");
  const page = await openApp();
  const code = await openCodeEntry(page, server, member.email);
  await page.getByLabel("6-digit code").fill(code);
  await expect(page.getByRole("alert")).toContainText(
    "permanently suspended. To appeal, write to"
  );
});
