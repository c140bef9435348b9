import {
  getMessageRow,
  openActionSheet,
  openChat,
  sendText,
} from "../support/chat.js";
import {
  expect,
  getButton,
  goOffline,
  goOnline,
  test,
} from "../support/index.js";

test("keeps a sensitive message out of the document until it is revealed, also after an offline restart", async ({
  createMember,
  openApp,
}) => {
  const author = await createMember({ displayName: "juniper" });
  const page = await openApp({ member: await createMember() });
  await openChat(page, "PTSD");
  await expect(page.getByText("It’s quiet here")).toBeVisible();
  const { id, body } = await author.sendMessageOrThrow(
    author.rooms.ptsd,
    "A difficult memory",
    { is_sensitive: true }
  );
  await expect(page.getByRole("log").getByRole("note")).toHaveAccessibleName(
    "juniper says: Sensitive message"
  );
  await author.sendMessageOrThrow(author.rooms.ptsd, "Thanks for reading", {
    reply_to_message_id: id,
  });
  await expect(
    getButton(page, "Reply to juniper: Sensitive message")
  ).toBeVisible();

  const concealedRow = getMessageRow(page, "Tap to read when you are ready");
  const sheet = await openActionSheet(concealedRow);
  await expect(getButton(sheet, "Report")).toBeVisible();
  await expect(getButton(sheet, "Copy")).toHaveCount(0);
  expect(await page.content()).not.toContain(body);
  await page.keyboard.press("Escape");
  await concealedRow.getByText("Sensitive message").click();
  await expect(getMessageRow(page, body)).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(globalThis.localStorage)))
    .toMatch(/window\..*A difficult memory/);

  await goOffline(page);
  await page.reload();
  await openChat(page, "PTSD");
  await expect(concealedRow).toBeVisible();
  expect(await page.content()).not.toContain(body);
  await concealedRow.getByText("Sensitive message").click();
  await expect(getMessageRow(page, body)).toBeVisible();
});

test("shows the safety note and conceals photos in a thread until the member replies", async ({
  createMember,
  openApp,
}) => {
  const member = await createMember();
  const sender = await createMember({ displayName: "marlowe" });
  const { photo_path } = (await sender.uploadPhoto()).body;
  await sender.sendMessageOrThrow(await sender.openThread(member), "Hi there", {
    photo_path,
  });
  const page = await openApp({ member });
  const note = page.getByText("A message from someone new");

  async function expectRequest() {
    await openChat(page, "marlowe", "Messages");
    await expect(note).toBeInViewport();
    await expect(getButton(page, "Block")).toBeInViewport();
    await expect(getButton(page, "Tap to see photo")).toBeVisible();
  }

  await expectRequest();
  await expect
    .poll(() =>
      page.evaluate(() => Object.keys(globalThis.localStorage).join())
    )
    .toContain(`window.${await sender.openThread(member)}`);
  await goOffline(page);
  await page.reload();
  await expectRequest();
  await getButton(page, "Tap to see photo").click();
  const retryButton = page.getByRole("button", { name: /photo didn’t load/ });
  await expect(retryButton).toBeVisible();

  await goOnline(page);
  await sendText(page, "Hello");
  await expect(note).toBeHidden();
  await retryButton.click();
  await getButton(page, "Open photo").click();
  const photo = page.getByRole("dialog").getByRole("img", { name: "Photo" });
  const { width } = await photo.boundingBox();
  await photo.dblclick();
  await expect
    .poll(async () => (await photo.boundingBox()).width)
    .toBeGreaterThan(2 * width);
  await getButton(page, "988 crisis help").click();
  await expect(getButton(page, "Call 988")).toBeVisible();
});
