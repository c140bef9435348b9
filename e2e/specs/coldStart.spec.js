import {
  expect,
  getOpenedUrls,
  goOffline,
  goOnline,
  test,
} from "../support/index.js";

test("calls and texts 988 on a first start with no network", async ({
  openApp,
}) => {
  const page = await openApp({ isOffline: true });

  await page.getByRole("button", { name: "988 crisis help" }).click();
  await page.getByRole("button", { name: "Call 988" }).click();
  await page.getByRole("button", { name: "Text 988" }).click();

  await expect.poll(() => getOpenedUrls(page)).toEqual(["tel:988", "sms:988"]);
});

test("keeps the session through an offline restart, then reconnects", async ({
  createMember,
  openApp,
}) => {
  const webSockets = [];
  const countOpenWebSockets = () =>
    webSockets.filter((webSocket) => !webSocket.isClosed()).length;
  const page = await openApp({
    member: await createMember(),
    beforeLoad: (newPage) =>
      newPage.on("websocket", (webSocket) => webSockets.push(webSocket)),
  });
  await expect.poll(countOpenWebSockets).toBe(1);

  await goOffline(page);
  await expect.poll(countOpenWebSockets).toBe(0);
  await page.reload();
  await expect(page.getByRole("tab", { name: "Rooms" })).toBeVisible();

  await goOnline(page);
  await expect.poll(countOpenWebSockets).toBe(1);
});
