import { MINUTE_MS, RATE_LIMITS } from "@porchside/common";
import { fillConversation } from "@porchside/dev/testing/index.js";
import {
  getComposerInput,
  getConversationCard,
  openComposer,
} from "../support/composer.js";
import {
  expect,
  getApiProxy,
  goOffline,
  goOnline,
  selectTab,
  test,
} from "../support/index.js";

async function openMemberPicker(page) {
  await selectTab(page, "Messages");
  await page.getByRole("button", { name: "New message" }).click();
  return page.getByRole("textbox", { name: "Search by display name" });
}

async function openNewThread(page, displayName) {
  await (await openMemberPicker(page)).fill(displayName);
  await page.getByRole("button", { name: displayName }).click();
  await getComposerInput(page).waitFor();
}

test("keeps the previews, times and unread counts of rooms current", async ({
  server,
  createMember,
  openApp,
}) => {
  const member = await createMember();
  const peer = await createMember({ displayName: "quiet_river" });
  await fillConversation(server, peer.rooms.adhd, {
    senders: [peer],
    count: 120,
  });
  const page = await openApp({
    member,
    beforeLoad: (page) => page.clock.install(),
  });
  const card = getConversationCard(page, "Anxiety");
  await expect(card).toContainText("No messages yet. Say hello.");
  await expect(getConversationCard(page, "ADHD")).toContainText("99+");

  await peer.sendMessageOrThrow(peer.rooms.anxiety, "A hard memory", {
    is_sensitive: true,
  });
  await expect(card).toHaveAccessibleName(
    /^Anxiety, 1 unread, quiet_river: Sensitive message, /
  );
  const message = await peer.sendMessageOrThrow(
    peer.rooms.anxiety,
    "Made it\noutside"
  );
  await expect(card).toHaveAccessibleName(
    /^Anxiety, 2 unread, quiet_river: Made it outside, /
  );
  await peer.requestOrThrow("DELETE", `/messages/${message.id}`);
  await expect(card).toHaveAccessibleName(
    /^Anxiety, 1 unread, Message deleted, /
  );

  const readCursor = page.waitForResponse("**/read-cursor");
  await card.click();
  await readCursor;
  await page.getByRole("button", { name: "Back" }).click();
  await expect(card).toHaveAccessibleName(/^Anxiety, Message deleted, /);
  await expect(card).toContainText("Now");

  getApiProxy(page).disconnect();
  await expect(page.getByText("Reconnecting…")).toBeVisible();
  await goOffline(page);
  await expect(page.getByText("Showing what’s saved")).toBeVisible();
  await page.clock.fastForward(120 * MINUTE_MS);
  await expect(card).toContainText("2h");
  await peer.sendMessageOrThrow(peer.rooms.anxiety, "Still here");
  await goOnline(page);
  await expect(card).toContainText("quiet_river: Still here");
  await expect(page.getByText("Reconnecting…")).toBeHidden();
});

test("orders threads by activity with requests, unread counts and a tab badge", async ({
  createMember,
  openApp,
}) => {
  const member = await createMember();
  const peer = await createMember({ displayName: "peer_known" });
  const requester = await createMember({ displayName: "peer_new" });
  const threadId = await member.openThread(peer);
  await member.sendMessageOrThrow(threadId, "How did it go?");
  const page = await openApp({ member });
  const tab = page.getByRole("tab", { name: "Messages" });
  const cards = getConversationCard(page, "peer_\\w+");
  await tab.click();
  await expect(cards).toContainText(["You: How did it go?"]);

  await requester.sendMessageOrThrow(await requester.openThread(member), "Hi");
  await expect(cards.first()).toHaveAccessibleName(
    /^peer_new, 1 unread, Request, Hi, /
  );
  await peer.sendMessageOrThrow(threadId, "Well");
  await peer.sendMessageOrThrow(threadId, "Really well");
  await expect(cards.first()).toHaveAccessibleName(
    /^peer_known, 2 unread, Really well, /
  );
  await expect(tab).toHaveAccessibleName("Messages, 2 unread");

  const input = await openComposer(page, "peer_new");
  await input.fill("Hello");
  await input.press("Enter");
  await page.getByRole("button", { name: "Back" }).click();
  await expect(cards.first()).toHaveAccessibleName(/^peer_new, You: Hello, /);
  await expect(tab).toHaveAccessibleName("Messages, 1 unread");
});

test("acceptance 8: lists no thread without a sent message, even with a draft", async ({
  createMember,
  openApp,
}) => {
  await createMember({ displayName: "quiet_river" });
  const page = await openApp({ member: await createMember() });
  const backButton = page.getByRole("button", { name: "Back" });
  const emptyTitle = page.getByRole("heading", {
    name: "A quieter place to talk",
  });
  const input = getComposerInput(page);

  await openNewThread(page, "quiet_river");
  await backButton.click();
  await expect(emptyTitle).toBeVisible();

  await openNewThread(page, "quiet_river");
  await input.fill("Hello");
  await page.reload();
  await selectTab(page, "Messages");
  await expect(emptyTitle).toBeVisible();

  await openNewThread(page, "quiet_river");
  await input.press("Enter");
  await backButton.click();
  await expect(getConversationCard(page, "quiet_river")).toContainText(
    "You: Hello"
  );
});

test("finds members by name, excludes blocked ones and explains refusals", async ({
  createMember,
  openApp,
}) => {
  const member = await createMember({ displayName: "river_self" });
  const [blockedMember, closedMember] = await Promise.all(
    ["river_blocked", "river_closed", "quiet_river"].map((displayName) =>
      createMember({ displayName })
    )
  );
  await member.requestOrThrow("PUT", `/blocks/${blockedMember.id}`);
  await closedMember.requestOrThrow("PATCH", "/me", {
    allows_direct_messages: false,
  });
  const page = await openApp({ member });
  const searchField = await openMemberPicker(page);
  const results = page.getByRole("button", { name: /river/ });
  await expect(searchField).toBeFocused();
  await expect(page.getByText("Who’s on your mind?")).toBeVisible();

  await searchField.fill("RIVER");
  await expect(results).toHaveText([/river_closed/, /quiet_river/]);
  await results.first().click();
  await expect(page.getByText("You can't message this member")).toBeVisible();

  await searchField.fill("%");
  await expect(page.getByText("No one by that name")).toBeVisible();

  await searchField.fill(" @Quiet river ");
  await expect(results).toHaveText([/quiet_river/]);
  for (let index = 0; index < RATE_LIMITS.threads.count; index += 1) {
    await member.openThread(await createMember());
  }
  await results.click();
  await expect(page.getByText("You can try again in 24 hours")).toBeVisible();
});
