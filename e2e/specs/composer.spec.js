import { fillConversation } from "@porchside/dev/testing/index.js";
import {
  fetchMessages,
  getConversationCard,
  getSendButton,
  openComposer,
} from "../support/composer.js";
import {
  expect,
  getButton,
  goOffline,
  goOnline,
  longPress,
  selectTab,
  test,
} from "../support/index.js";

test("grows, counts code points, and sends by key and by button", async ({
  createMember,
  openApp,
}) => {
  const member = await createMember();
  const page = await openApp({ member });
  const input = await openComposer(page, "Anxiety");
  const sendButton = getSendButton(page);
  const getHeight = () =>
    page.getByTestId("composer").evaluate((element) => element.offsetHeight);
  const initialHeight = await getHeight();

  await input.fill(" \u200b ");
  await expect(sendButton).toBeDisabled();
  await input.fill("Line\n".repeat(4));
  await expect.poll(getHeight).toBeGreaterThan(2 * initialHeight);
  await input.fill("First");
  await expect.poll(getHeight).toBe(initialHeight);
  await input.press("Shift+Enter");
  await input.pressSequentially("Second");
  await expect.poll(getHeight).toBeGreaterThan(initialHeight);
  await input.press("Enter");
  await expect(input).toHaveValue("");
  await expect(input).toBeFocused();
  await expect.poll(getHeight).toBe(initialHeight);

  await input.fill("🌻".repeat(1799));
  await expect(page.getByText("/ 2,000")).toBeHidden();
  await input.fill("🌻".repeat(2001));
  await expect(page.getByText("2,001 / 2,000")).toBeVisible();
  await expect(page.getByText("Too long.")).toBeVisible();
  await expect(sendButton).toBeDisabled();
  await input.press("Enter");
  await expect(input).toHaveValue("🌻".repeat(2001));
  await expect.poll(getHeight).toBeLessThan(3 * initialHeight);

  await input.press("Backspace");
  await expect(page.getByText("2,000 / 2,000")).toBeVisible();
  const sensitiveSwitch = page.getByRole("switch", {
    name: "Mark as sensitive",
  });
  await sensitiveSwitch.check();
  await sendButton.click();
  await expect(input).toBeFocused();
  await input.fill("Next");
  await expect(sensitiveSwitch).not.toBeChecked();
  await expect.poll(getHeight).toBe(initialHeight);

  await expect
    .poll(() => fetchMessages(member, member.rooms.anxiety))
    .toMatchObject([
      { body: "First\nSecond", is_sensitive: false },
      { body: "🌻".repeat(2000), is_sensitive: true },
    ]);
});

test("restores a draft after a restart and discards a whitespace-only draft", async ({
  createMember,
  openApp,
}) => {
  const page = await openApp({ member: await createMember() });
  for (const [title, text] of [
    ["Anxiety", "Still finding the words"],
    ["Main", " \n "],
  ]) {
    await (await openComposer(page, title)).fill(text);
    await page.getByRole("button", { name: "Back" }).click();
  }
  await page.reload();

  await expect(getConversationCard(page, "Anxiety")).toContainText("Draft");
  await expect(getConversationCard(page, "Main")).not.toContainText("Draft");
  await expect(await openComposer(page, "Main")).toHaveValue("");
  await page.getByRole("button", { name: "Back" }).click();
  await expect(await openComposer(page, "Anxiety")).toHaveValue(
    "Still finding the words"
  );
});

test("shows a toast at the posting limit and keeps the 21st queued message in the composer", async ({
  server,
  createMember,
  openApp,
}) => {
  const member = await createMember();
  server.clock.freeze();
  await fillConversation(server, member.rooms.adhd, {
    senders: [member],
    count: 10,
    endTime: server.clock.now(),
  });
  const page = await openApp({ member });
  const input = await openComposer(page, "Main");
  await input.fill("Queued 1");
  await input.press("Enter");
  await input.fill("1\n2\n3\n4\n5");
  const toast = page.getByText("Slow down a little", { exact: true });
  await expect(async () => {
    const { y, height } = await toast.boundingBox();
    expect(y + height).toBeLessThan(
      (await page.getByTestId("composer").boundingBox()).y
    );
  }).toPass();
  await input.clear();

  await goOffline(page);
  for (let number = 2; number <= 21; number += 1) {
    await page.keyboard.insertText(`Queued ${number}`);
    await page.keyboard.press("Enter");
  }
  await expect(page.getByText("20 messages are already waiting")).toBeVisible();
  await expect(input).toHaveValue("Queued 21");

  await page.getByRole("button", { name: "Back" }).click();
  await expect(getConversationCard(page, "Main")).toContainText("Unsent");
});

test("conceals a sensitive original in the reply preview and follows its visibility", async ({
  createMember,
  openApp,
}) => {
  const member = await createMember();
  const author = await createMember({ displayName: "quiet_river" });
  await author.sendMessageOrThrow(author.rooms.ptsd, "A hard memory", {
    is_sensitive: true,
  });
  const page = await openApp({ member });
  const input = await openComposer(page, "PTSD");
  await longPress(page.getByText("Sensitive message", { exact: true }));
  await page.getByRole("button", { name: "Reply", exact: true }).click();

  const cancelButton = page.getByRole("button", { name: "Cancel reply" });
  const preview = cancelButton.locator("..");
  await expect(preview).toHaveText("Replying to quiet_riverSensitive message");
  await expect(input).toBeFocused();
  await input.fill("I hear you");

  await member.requestOrThrow("PUT", `/blocks/${author.id}`);
  await expect(preview).toHaveText("ReplyingMessage unavailable");
  await cancelButton.click();
  await page.keyboard.press("Enter");
  await expect
    .poll(() => fetchMessages(member, member.rooms.ptsd))
    .toMatchObject([{ body: "I hear you", reply_to_message_id: null }]);
});

test("replaces the editor during a suspension and in a former member's thread", async ({
  createMember,
  openApp,
}) => {
  const member = await createMember();
  const peer = await createMember({ displayName: "quiet_river" });
  const moderator = await createMember({ role: "moderator" });
  const message = await member.sendMessageOrThrow(member.rooms.main, "Hello");
  await member.sendMessageOrThrow(await member.openThread(peer), "Hello");
  const { support_email: supportEmail } = await member.requestOrThrow(
    "GET",
    "/resources"
  );
  const page = await openApp({ member });
  await selectTab(page, "Messages");
  const input = await openComposer(page, "quiet_river");
  await input.fill("A draft");

  await moderator.requestOrThrow(
    "POST",
    `/moderation/messages/${message.id}/suspend-author`,
    { duration: "permanent", reason: "spam" }
  );
  const composer = page.getByTestId("composer");
  await expect(composer).toContainText("Your account is permanently suspended");
  await expect(composer).toContainText(supportEmail);

  // The moderators' notice covers the chat, which hides the input's role.
  const textarea = composer.locator("textarea");
  await expect(textarea).toHaveCount(0);
  await moderator.requestOrThrow(
    "DELETE",
    `/moderation/suspensions/${member.id}`
  );
  await expect(textarea).toHaveValue("A draft");

  await getButton(page, "I’ve read these 3 notices").click();
  await goOffline(page);
  await input.press("Enter");
  await expect(input).toHaveValue("");
  await input.fill("A second draft");
  await peer.requestOrThrow("POST", "/me/deletion", { confirmation: "DELETE" });
  await goOnline(page);
  await expect(composer).toContainText("This conversation is read-only");
  await expect(textarea).toHaveCount(0);

  const readClipboard = () =>
    page.evaluate(() => navigator.clipboard.readText());
  await getButton(page, "Copy").click();
  await expect.poll(readClipboard).toBe("A draft");
  await expect(getButton(page, "Edit")).toHaveCount(0);
  await getButton(page, "Copy your draft").click();
  await expect.poll(readClipboard).toBe("A second draft");
});
