import { fillConversation } from "@porchside/dev/testing/index.js";
import {
  getMessageList,
  getMessageRow,
  getStableTop,
  openChat,
  scrollUntilVisible,
} from "../support/chat.js";
import { countRowRenders, recordRowRenders } from "../support/chatRenders.js";
import { getComposerInput } from "../support/composer.js";
import {
  expect,
  getButton,
  goOffline,
  goOnline,
  test,
} from "../support/index.js";

const isOlderPageUrl = (url) => Boolean(url.searchParams.get("before"));

async function getUnreadCount(member, conversationId) {
  const path = `/conversations/${conversationId}`;
  return (await member.requestOrThrow("GET", path)).conversation.unread_count;
}

// Runs in the page. Returns the text of every row, top to bottom.
async function readAllRows(list) {
  const waitForFrame = () => new Promise(globalThis.requestAnimationFrame);
  const getTop = (row) => row.getBoundingClientRect().top;
  let texts = [];
  for (let isAtStart = false; !isAtStart; list.scrollTop -= 400) {
    await waitForFrame();
    await waitForFrame();
    isAtStart = list.scrollTop === 0;
    const renderedTexts = [...list.querySelectorAll("article")]
      .sort((left, right) => getTop(left) - getTop(right))
      .map((row) => row.innerText.split("\n").at(-1));
    texts = [
      ...renderedTexts.filter((text) => !texts.includes(text)),
      ...texts,
    ];
  }
  return texts;
}

test("keeps the scroll position for older pages and for others' messages, and renders few rows", async ({
  server,
  createMember,
  openApp,
}) => {
  const member = await createMember();
  const author = await createMember();
  const conversationId = member.rooms.main;
  await fillConversation(server, conversationId, {
    senders: [author],
    count: 130,
    // Rows of unequal height make the estimates of an older page wrong.
    createBody: (index) =>
      `Message ${index + 1}${"\nMore".repeat(index < 81 ? index % 7 : 0)}`,
  });
  const page = await openApp({ member, beforeLoad: recordRowRenders });
  await page.route(isOlderPageUrl, (route) => route.abort());
  await openChat(page, "Main");
  await expect(getMessageRow(page, "Message 130")).toBeInViewport();
  await expect.poll(() => getUnreadCount(member, conversationId)).toBe(0);

  const retryButton = page.getByRole("button", { name: /^Earlier messages/ });
  await scrollUntilVisible(retryButton, -1500);
  await getMessageList(page).evaluate((list) => {
    list.scrollTop = 0;
  });
  const anchorRow = getMessageRow(page, "Message 83");
  const anchorTop = await getStableTop(anchorRow);
  await page.unroute(isOlderPageUrl);
  await retryButton.click();
  await expect(page.getByText("Message 80")).toBeAttached();
  expect(await getStableTop(anchorRow)).toBe(anchorTop);

  await author.sendMessageOrThrow(conversationId, "First new");
  await author.sendMessageOrThrow(conversationId, "Second new");
  const jumpButton = getButton(page, "Jump to latest, 2 new messages");
  await expect(jumpButton).toBeVisible();
  expect(await getStableTop(anchorRow)).toBe(anchorTop);
  expect(await getUnreadCount(member, conversationId)).toBe(2);
  await jumpButton.click();
  await expect(getMessageRow(page, "Second new")).toBeInViewport({ ratio: 1 });
  await expect(page.getByText("New messages")).toBeInViewport();
  await expect.poll(() => getUnreadCount(member, conversationId)).toBe(0);

  const keystrokeRenderCount = await countRowRenders(page, () =>
    getComposerInput(page).pressSequentially("Own message")
  );
  expect(keystrokeRenderCount).toBe(0);
  const messageRenderCount = await countRowRenders(page, async () => {
    await author.sendMessageOrThrow(conversationId, "Third new");
    await expect(getMessageRow(page, "Third new")).toBeInViewport({ ratio: 1 });
  });
  expect([1, 2, 3]).toContain(messageRenderCount);

  await scrollUntilVisible(getButton(page, "Jump to latest"), -1500);
  await getButton(page, "Send").click();
  await expect(getMessageRow(page, "Own message")).toBeInViewport({ ratio: 1 });
});

test("catches up on 120 messages and a removal that occurred while offline", async ({
  server,
  createMember,
  openApp,
}) => {
  const member = await createMember();
  const author = await createMember();
  const moderator = await createMember({ role: "moderator" });
  const conversationId = member.rooms.main;
  const { id, body } = await author.sendMessageOrThrow(
    conversationId,
    "Unkind words"
  );
  const page = await openApp({ member });
  const readStorage = () =>
    page.evaluate(() => JSON.stringify(globalThis.localStorage));
  await openChat(page, "Main");
  await expect(getMessageRow(page, body)).toBeVisible();
  await expect.poll(readStorage).toContain(body);

  await goOffline(page);
  await moderator.requestOrThrow("POST", `/moderation/messages/${id}/remove`, {
    reason: "harassment",
  });
  const missedMessages = await fillConversation(server, conversationId, {
    senders: [author],
    count: 120,
  });
  await page.route(
    `**/conversations/${conversationId}/messages*`,
    async (route) => {
      const response = await route.fetch();
      await author.sendMessageOrThrow(conversationId, "During catch-up");
      await route.fulfill({ response });
    },
    { times: 1 }
  );
  await goOnline(page);

  await expect(getMessageRow(page, "Message 120")).toBeInViewport();
  await expect(getMessageRow(page, "During catch-up")).toBeInViewport();
  await expect.poll(() => getUnreadCount(member, conversationId)).toBe(0);
  expect(await getMessageList(page).evaluate(readAllRows)).toEqual([
    "Message removed by moderators",
    ...missedMessages.map((message) => message.body),
    "During catch-up",
  ]);
  await expect.poll(readStorage).not.toContain(body);
});
