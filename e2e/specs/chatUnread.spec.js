import { fillConversation } from "@porchside/dev/testing/index.js";
import {
  getMessageRow,
  openChat,
  scrollUntilVisible,
} from "../support/chat.js";
import {
  expect,
  getButton,
  goOffline,
  goOnline,
  test,
} from "../support/index.js";
import { setAppState } from "../support/settings.js";

// Runs in the page. Returns the last line of the row that holds the focus.
const readFocusedRow = () =>
  document.activeElement.closest("article")?.innerText.split("\n").at(-1);

test("offers a jump to the divider only when it is off screen", async ({
  server,
  createMember,
  openApp,
}) => {
  const author = await createMember();
  const fillRoom = (roomId, count, createBody) =>
    fillConversation(server, author.rooms[roomId], {
      senders: [author],
      count,
      createBody,
    });
  await fillRoom("main", 30);
  await fillRoom("adhd", 30);
  const member = await createMember();
  await fillRoom("main", 120, (index) => `Unread ${index + 1}`);
  await fillRoom("adhd", 3);
  const page = await openApp({ member });
  const divider = page.getByText("New messages", { exact: true });
  const jumpButton = page.getByRole("button", { name: /^Jump to first/ });

  await openChat(page, "ADHD");
  await expect(divider).toBeInViewport();
  await expect(jumpButton).toBeHidden();
  await getButton(page, "Back").click();

  await openChat(page, "Main");
  await expect(getMessageRow(page, "Unread 120")).toBeInViewport();
  await expect(jumpButton).toHaveAccessibleName(/99\+ unread$/);
  await jumpButton.click();
  await expect(getButton(page, "Jump to latest")).toBeVisible();
  await expect(jumpButton).toBeHidden();
  await author.sendMessageOrThrow(author.rooms.main, "Later message");
  await expect(getButton(page, "Jump to latest, 1 new message")).toBeVisible();
  await expect(divider).toBeInViewport();
  await expect(getMessageRow(page, "Unread 1")).toBeInViewport({ ratio: 1 });
});

test("marks what arrived in the background, but not what arrives on screen", async ({
  server,
  createMember,
  openApp,
}) => {
  const member = await createMember();
  const author = await createMember();
  await member.sendMessageOrThrow(member.rooms.main, "Own message");
  const page = await openApp({ member });
  const divider = page.getByText("New messages", { exact: true });
  await openChat(page, "Main");
  await expect(getMessageRow(page, "Own message")).toBeVisible();
  await author.sendMessageOrThrow(member.rooms.main, "Live message");
  await expect(getMessageRow(page, "Live message")).toBeInViewport();
  await expect(divider).toBeHidden();

  await setAppState(page, "background");
  await goOffline(page);
  await fillConversation(server, member.rooms.main, {
    senders: [author],
    count: 40,
  });
  await setAppState(page, "active");
  await goOnline(page);
  await getButton(page, "Jump to first unread message, 40 unread").click();
  await expect(divider).toBeInViewport();
  await expect(getMessageRow(page, "Message 1")).toBeInViewport();
});

test("shows all 50 cached messages offline, in chronological Tab order", async ({
  server,
  createMember,
  openApp,
}) => {
  const member = await createMember();
  await fillConversation(server, member.rooms.main, {
    senders: [member],
    count: 60,
  });
  const page = await openApp({ member });
  await openChat(page, "Main");
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(globalThis.localStorage)))
    .toContain("Message 11");
  await goOffline(page);
  await page.reload();
  await openChat(page, "Main");
  await expect(getMessageRow(page, "Message 60")).toBeInViewport();

  const oldestRow = getMessageRow(page, "Message 11");
  await scrollUntilVisible(oldestRow, -500);
  await oldestRow.getByRole("button").focus();
  for (let number = 12; number <= 24; number += 1) {
    await page.keyboard.press("Tab");
    expect(await page.evaluate(readFocusedRow)).toBe(`Message ${number}`);
  }
});
