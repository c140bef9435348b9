import { fillConversation } from "@porchside/dev/testing/index.js";
import {
  getActionSheet,
  getMessageList,
  getMessageRow,
  openActionSheet,
  openChat,
  selectMessageAction,
  sendText,
} from "../support/chat.js";
import {
  expect,
  getButton,
  getApiProxy,
  longPress,
  test,
} from "../support/index.js";

test("shows reactions at once and live, rolls a failed one back, and offers none during a suspension", async ({
  createMember,
  openApp,
}) => {
  const member = await createMember();
  const author = await createMember({ role: "moderator" });
  const ownMessage = await member.sendMessageOrThrow(member.rooms.main, "Hi");
  const { id, body } = await author.sendMessageOrThrow(
    author.rooms.main,
    "I made the call"
  );
  const page = await openApp({ member });
  await openChat(page, "Main");
  const row = getMessageRow(page, body);
  await expect(row).toContainText("Moderator");

  await longPress(row.getByText(body));
  const reactionResponse = page.waitForResponse("**/reactions/hug");
  await getButton(getActionSheet(page), "Hug").click();
  await (await reactionResponse).finished();
  await author.requestOrThrow("PUT", `/messages/${id}/reactions/hug`);
  const chip = row.getByRole("button", { name: /^Hug/ });
  await expect(chip).toHaveAccessibleName("Hug, 2 reactions");
  await expect(chip).toHaveAttribute("aria-pressed", "true");

  getApiProxy(page).pause();
  await chip.click();
  await expect(chip).toHaveAccessibleName("Hug, 1 reaction");
  await expect(chip).toHaveAttribute("aria-pressed", "false");
  getApiProxy(page).disconnect();
  await expect(page.getByText("Your reaction wasn’t saved.")).toBeVisible();
  await expect(chip).toHaveAccessibleName("Hug, 2 reactions");
  getApiProxy(page).resume();

  await author.requestOrThrow(
    "POST",
    `/moderation/messages/${ownMessage.id}/suspend-author`,
    {
      duration: "7_days",
      reason: "spam",
      remove_message: false,
      expects_open_report: false,
    }
  );
  await getButton(page, "I’ve read this").click();
  await expect(chip).toBeDisabled();
  const sheet = await openActionSheet(row);
  await expect(sheet.getByRole("button").filter({ hasText: /./ })).toHaveText([
    "Copy",
    "Report",
    "Block sender",
  ]);
  await getButton(sheet, "Copy").click();
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toBe(body);
});

test("shows a reply's original in the list or in a sheet until it is deleted", async ({
  server,
  createMember,
  openApp,
}) => {
  const member = await createMember();
  const author = await createMember({ displayName: "juniper" });
  const conversationId = member.rooms.main;
  const messages = await fillConversation(server, conversationId, {
    senders: [author],
    count: 120,
  });
  const sendReply = (body, { id }) =>
    author.sendMessageOrThrow(conversationId, body, {
      reply_to_message_id: id,
    });
  await sendReply("To an unloaded original", messages[0]);
  await sendReply("To a loaded original", messages[94]);
  const page = await openApp({ member });
  await openChat(page, "Main");

  await getButton(page, "Reply to juniper: Message 1").click();
  const sheet = page.getByRole("dialog", { name: "Original message" });
  await expect(sheet).toContainText("Message 1");
  await author.requestOrThrow("DELETE", `/messages/${messages[0].id}`);
  await expect(sheet).toBeHidden();
  await expect(getMessageRow(page, "To an unloaded original")).toContainText(
    "Message unavailable"
  );

  await getButton(page, "Reply to juniper: Message 95").click();
  const originalRow = getMessageRow(page, "Message 95").filter({
    hasNotText: "original",
  });
  await expect(originalRow.getByTestId("highlight")).toBeInViewport();

  await selectMessageAction(originalRow, "Reply");
  await sendText(page, "Own reply");
  const replyRow = getMessageRow(page, "Own reply");
  await expect(replyRow).toContainText(/juniperMessage 95Own reply.*[AP]M/);
  await selectMessageAction(replyRow, "Delete");
  await getButton(page, "Delete message").click();
  await expect(getMessageRow(page, "Message deleted")).toBeInViewport();
  await expect(getMessageList(page)).not.toContainText("Own reply");
});

test("conceals photos by preference, offers 988 under an own hidden message, and anonymizes a former member", async ({
  createMember,
  openApp,
}) => {
  const member = await createMember();
  const reporters = await Promise.all([1, 2, 3].map(() => createMember()));
  const [author] = reporters;
  const conversationId = member.rooms.main;
  const { photo_path } = (await author.uploadPhoto()).body;
  await author.sendMessageOrThrow(conversationId, "", { photo_path });
  await author.sendMessageOrThrow(conversationId, "Goodbye");
  const { id, body } = await member.sendMessageOrThrow(
    conversationId,
    "I am so tired"
  );
  const page = await openApp({ member, preferences: { concealsPhotos: true } });
  await openChat(page, "Main");

  await getButton(page, "Tap to see photo").click();
  await getButton(page, "Open photo").click();
  const viewer = page.getByRole("dialog", { name: "Photo" });
  await expect(viewer).toBeVisible();
  for (const reporter of reporters) {
    await reporter.requestOrThrow("POST", `/messages/${id}/reports`, {
      reason: "self_harm_risk",
    });
  }
  await author.requestOrThrow("POST", "/me/deletion", {
    confirmation: "DELETE",
  });
  await expect(viewer).toBeHidden();
  await expect(getMessageRow(page, "Photo no longer available")).toBeVisible();
  await expect(getMessageRow(page, "Goodbye")).toContainText("Former member");

  const hiddenRow = getMessageRow(page, body);
  await expect(hiddenRow).toContainText("Awaiting review");
  await getButton(hiddenRow, "Call or text 988").click();
  await expect(getButton(page, "Text 988")).toBeVisible();
});

test("opens the report, removal and profile sheets from a row", async ({
  createMember,
  openApp,
}) => {
  const moderator = await createMember({ role: "moderator" });
  const author = await createMember({ displayName: "juniper" });
  await author.sendMessageOrThrow(author.rooms.main, "Hello");
  await author.sendMessageOrThrow(author.rooms.main, "Buy my course");
  const page = await openApp({ member: moderator });
  await openChat(page, "Main");
  const row = getMessageRow(page, "Buy my course");
  const spamReason = page.getByRole("radio", { name: /^Spam/ });

  await selectMessageAction(row, "Report");
  await spamReason.click();
  await getButton(page, "Send report").click();
  await getButton(page, "Done").click();
  await expect(row).toContainText("Reported");

  const sheet = await openActionSheet(row);
  await expect(getButton(sheet, "Reported")).toBeDisabled();
  await getButton(sheet, "Remove").click();
  await spamReason.click();
  await getButton(page, "Remove message").click();
  await expect(
    getMessageRow(page, "Message removed by moderators")
  ).toBeVisible();

  await getMessageRow(page, "Hello").getByText("juniper").click();
  await getButton(page, "Message").click();
  await expect(page.getByRole("heading", { name: "Say hello" })).toBeVisible();
  await getButton(page, "View profile of juniper").click();
  await getButton(page, "Block").click();
  await getButton(
    page.getByRole("dialog", { name: /^Block/ }),
    "Block"
  ).click();
  await expect(
    page.getByText("This conversation isn’t available")
  ).toBeVisible();
});
