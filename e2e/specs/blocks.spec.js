import { getMessageRow, openChat } from "../support/chat.js";
import { failHeldRequests, holdRequests } from "../support/faults.js";
import {
  expect,
  getButton,
  getDialog,
  goOffline,
  goOnline,
  selectRadio,
  selectTab,
  test,
} from "../support/index.js";
import {
  createReportParticipants,
  fetchQueueItems,
} from "../support/safety.js";

test.use({ contextOptions: { reducedMotion: "reduce" } });

test("a member blocks from the profile sheet, unblocks in Settings and opens a thread", async ({
  createMember,
  openApp,
}) => {
  const author = await createMember({ displayName: "night_owl" });
  const { body } = await author.sendMessageOrThrow(
    author.rooms.main,
    "Good evening"
  );
  const member = await createMember();
  const page = await openApp({ member });
  const profile = getDialog(page, "Profile");
  const openProfile = () =>
    getMessageRow(page, body).getByText(author.displayName).click();

  await openChat(page, "Main");
  await openProfile();
  await expect(profile).toContainText(/Joined \w+ \d{4}/);
  await goOffline(page);
  await expect(profile).toContainText("You’re offline");
  await goOnline(page);
  await getButton(profile, "Block").click();
  const blockDialog = getDialog(page, "Block night_owl?");
  await holdRequests(page, "**/blocks/*");
  await getButton(blockDialog, "Block").click();
  await expect(getButton(blockDialog, "Cancel")).toBeDisabled();
  await page.keyboard.press("Escape");
  failHeldRequests(page);
  await expect(blockDialog).toContainText("We can’t reach Porchside");
  await page.unroute("**/blocks/*");
  await getButton(blockDialog, "Block").click();
  await expect(getButton(profile, "Unblock")).toBeVisible();
  await expect(getButton(profile, "Message")).toHaveCount(0);
  await expect(page.getByText(body)).toHaveCount(0);
  await getButton(profile, "Close").click();
  await getButton(page, "Back").click();

  await selectTab(page, "Settings");
  await getButton(page, /^Blocked members/).click();
  await getButton(page, "Unblock night_owl").click();
  await getButton(getDialog(page, "Unblock night_owl?"), "Unblock").click();
  await expect(page.getByText("You haven’t blocked anyone")).toBeVisible();
  await getButton(page, "Back").click();

  await openChat(page, "Main");
  await openProfile();
  await getButton(profile, "Message").click();
  await expect(page.getByRole("heading", { name: "night_owl" })).toBeVisible();

  await author.sendMessageOrThrow(await author.openThread(member), "Hello");
  await getButton(page, "Report").waitFor();
  await getButton(page, "Block").click();
  await getButton(blockDialog, "Block").click();
  await expect(page.getByRole("heading", { name: "Main" })).toBeVisible();
});

test("a member reports a conversation after its sender has blocked them", async ({
  createMember,
  openApp,
}) => {
  const { author, reporter, moderator } =
    await createReportParticipants(createMember);
  const conversationId = await author.openThread(reporter);
  await author.sendMessageOrThrow(conversationId, "Hello there");
  const { id, body } = await author.sendMessageOrThrow(
    conversationId,
    "Nobody likes you"
  );
  await author.requestOrThrow("PUT", `/blocks/${reporter.id}`);
  const page = await openApp({ member: reporter });

  async function reportConversation() {
    await getButton(page, "Report night_owl").click();
    await selectRadio(page, "Harassment");
    await expect(page.getByText(body)).toHaveCount(0);
    await getButton(page, "Send report").click();
  }

  await selectTab(page, "Settings");
  await getButton(page, /^Report a conversation/).click();
  await reportConversation();
  await getButton(getDialog(page, "Report sent"), "Done").click();
  await reportConversation();
  await expect(getDialog(page, "Already reported")).toBeVisible();
  expect(await fetchQueueItems(moderator)).toMatchObject([
    { message: { id }, room_title: null, report_count: 1 },
  ]);

  await page.keyboard.press("Escape");
  await holdRequests(page, "**/reports");
  await reportConversation();
  await expect(getButton(page, "Send report")).toHaveAttribute(
    "aria-busy",
    "true"
  );
  await page.keyboard.press("Escape");
  await expect(getDialog(page, "Close while it’s sending?")).toContainText(
    "may still arrive"
  );
});
