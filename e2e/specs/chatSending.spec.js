import { fillConversation } from "@porchside/dev/testing/index.js";
import {
  getActionSheet,
  getMessageRow,
  getStableTop,
  openChat,
  selectMessageAction,
  sendText,
} from "../support/chat.js";
import { getComposerInput } from "../support/composer.js";
import {
  expect,
  getButton,
  goOffline,
  goOnline,
  test,
} from "../support/index.js";
import { focusWithTabKey } from "../support/keyboard.js";

test("acceptance 4: a room message and a reaction, sent by keyboard alone, arrive without a refresh", async ({
  createMember,
  openApp,
}) => {
  const [senderPage, readerPage] = await Promise.all(
    ["juniper", "marlowe"].map(async (displayName) => {
      const page = await openApp({
        member: await createMember({ displayName }),
      });
      await openChat(page, "Anxiety");
      await expect(page.getByText("It’s quiet here")).toBeVisible();
      return page;
    })
  );

  await focusWithTabKey(getComposerInput(senderPage));
  await senderPage.keyboard.type("Hello");
  await focusWithTabKey(getButton(senderPage, "Send"));
  await senderPage.keyboard.press("Enter");

  const row = getMessageRow(readerPage, "Hello");
  await expect(row).toBeInViewport();
  await expect(row).toContainText(/juniper\d+:\d\d [AP]M/);
  await expect(
    readerPage.getByRole("log").getByRole("note")
  ).toHaveAccessibleName("juniper says: Hello");

  const actionsButton = getButton(row, "Actions for message from juniper");
  await focusWithTabKey(actionsButton);
  await readerPage.keyboard.press("Enter");
  await focusWithTabKey(getButton(getActionSheet(readerPage), "Hug"));
  await readerPage.keyboard.press("Enter");
  await expect(actionsButton).toBeFocused();
  await expect(getButton(senderPage, "Hug, 1 reaction")).toHaveAttribute(
    "aria-pressed",
    "false"
  );

  await sendText(senderPage, `Tall${"\n".repeat(1990)}end`);
  const tallRow = getMessageRow(readerPage, /^Tall/);
  const getHeight = async () => (await tallRow.boundingBox()).height;
  expect(await getHeight()).toBeLessThan(400);
  await getButton(tallRow, "Show more").click();
  await expect.poll(getHeight).toBeGreaterThan(40_000);
});

test("acceptance 5: a block hides room messages and rejects direct messages", async ({
  server,
  createMember,
  openApp,
}) => {
  const blocker = await createMember({ displayName: "juniper" });
  const blocked = await createMember({ displayName: "marlowe" });
  const observer = await createMember();
  await blocker.sendMessageOrThrow(await blocker.openThread(blocked), "Hi");
  // The block shortens the list to below the indexes of its rendered rows.
  await fillConversation(server, blocked.rooms.main, {
    senders: [blocked, blocked, blocked, observer],
    count: 200,
  });
  await blocked.sendMessageOrThrow(blocked.rooms.main, "Before the block");
  const [blockerPage, blockedPage] = await Promise.all([
    openApp({ member: blocker }),
    openApp({ member: blocked }),
  ]);
  await openChat(blockerPage, "Main");
  await openChat(blockedPage, "juniper", "Messages");
  await expect(getMessageRow(blockedPage, "Hi")).toBeVisible();

  await selectMessageAction(
    getMessageRow(blockerPage, "Before the block"),
    "Block sender"
  );
  await getButton(blockerPage.getByRole("dialog"), "Block").click();
  await expect(blockerPage.getByText("Before the block")).toHaveCount(0);
  await blocked.sendMessageOrThrow(blocked.rooms.main, "After the block");
  await observer.sendMessageOrThrow(observer.rooms.main, "Marker");
  await expect(getMessageRow(blockerPage, "Marker")).toBeVisible();
  await expect(blockerPage.getByText(/(Before|After) the block/)).toHaveCount(
    0
  );

  await sendText(blockedPage, "Are you there?");
  const rejectedRow = getMessageRow(blockedPage, "Are you there?");
  await expect(rejectedRow.getByRole("alert")).toHaveText(
    "You can't message this member"
  );
  await getButton(rejectedRow, "Edit").click();
  await expect(getComposerInput(blockedPage)).toHaveValue("Are you there?");
  await expect(rejectedRow).toHaveCount(0);
  await getButton(blockedPage, "Send").click();
  await getButton(rejectedRow, "Discard").click();
  await expect(rejectedRow).toHaveCount(0);
});

test("acceptance 11: an offline message waits through a cold start and is delivered once", async ({
  createMember,
  openApp,
}) => {
  const member = await createMember();
  const reader = await createMember();
  const conversationId = member.rooms.main;
  await reader.sendMessageOrThrow(conversationId, "Cached");
  const page = await openApp({ member });
  await openChat(page, "Main");
  const cachedRow = getMessageRow(page, "Cached");
  await sendText(page, "Sent online");
  await expect(getMessageRow(page, "Sent online")).toContainText(/[AP]M/);
  const onlineTop = await getStableTop(cachedRow);

  await goOffline(page);
  const banner = page.getByRole("alert").getByText("Reconnecting…");
  await expect(banner).toBeVisible();
  expect(await getStableTop(cachedRow)).toBe(onlineTop);
  await sendText(page, "Sent offline");
  const row = getMessageRow(page, "Sent offline");
  await expect(row.getByText("waiting", { exact: true })).toBeVisible();

  await page.reload();
  await openChat(page, "Main");
  await expect(cachedRow).toBeInViewport();
  await expect(row).toContainText("nobody has received this yet");

  await goOnline(page);
  await expect(row).toContainText(/[AP]M/);
  await expect(row).not.toContainText("waiting");
  await expect(banner).toBeHidden();
  const { messages } = await reader.requestOrThrow(
    "GET",
    `/conversations/${conversationId}/messages`
  );
  expect(messages.map(({ body }) => body)).toEqual([
    "Cached",
    "Sent online",
    "Sent offline",
  ]);
});
