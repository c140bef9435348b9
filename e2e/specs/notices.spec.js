import { DAY_MS } from "@porchside/common";
import {
  getMessageRow,
  openChat,
  selectMessageAction,
} from "../support/chat.js";
import { getComposerInput } from "../support/composer.js";
import {
  expect,
  getButton,
  getDialog,
  getOpenedUrls,
  goOffline,
  goOnline,
  selectRadio,
  selectTab,
  test,
} from "../support/index.js";
import {
  createReportParticipants,
  getNoticeSheet,
  getQueueCard,
  reportMessage,
} from "../support/safety.js";

const REMOVAL_PLACEHOLDER = "Message removed by moderators";

async function fetchNotices(member) {
  return (await member.requestOrThrow("GET", "/me/notices")).notices;
}

test.use({ contextOptions: { reducedMotion: "reduce" } });

test("acceptance 7: a 7-day suspension replaces the composer with its end date until it is lifted", async ({
  createMember,
  openApp,
  timezoneId,
}) => {
  const { author, reporter, moderator } =
    await createReportParticipants(createMember);
  await author.sendMessageOrThrow(author.rooms.main, "Half price today");
  const message = await author.sendMessageOrThrow(
    author.rooms.main,
    "Buy my cure"
  );
  await reportMessage(reporter, message, "spam");
  const authorPage = await openApp({ member: author });
  const moderatorPage = await openApp({ member: moderator });
  await openChat(authorPage, "Main");
  await expect(getComposerInput(authorPage)).toBeVisible();

  await selectTab(moderatorPage, "Reports");
  await getButton(getQueueCard(moderatorPage, message.body), "Suspend").click();
  await moderatorPage.getByRole("checkbox", { name: "last 24 hours" }).click();
  await getButton(moderatorPage, "Suspend for 7 days").click();

  const noticeSheet = getNoticeSheet(authorPage);
  await expect(noticeSheet).toContainText("Reason: spam");
  const suspension = (await fetchNotices(author)).at(-1);
  const endTime = Date.parse(suspension.created_at) + 7 * DAY_MS;
  const endDate = new Date(endTime).toLocaleDateString("en-US", {
    dateStyle: "long",
    timeZone: timezoneId,
  });
  await expect(noticeSheet).toContainText(`until ${endDate}`);
  await getButton(noticeSheet, "I’ve read these 2 notices").click();
  await expect(getMessageRow(authorPage, REMOVAL_PLACEHOLDER)).toHaveCount(2);
  await expect(
    authorPage.getByText(`You’re suspended until ${endDate}`)
  ).toBeVisible();
  await expect(getComposerInput(authorPage)).toHaveCount(0);
  const { error } = await author.sendMessage(author.rooms.main, "Let me in");
  expect(error.code).toBe("suspended");

  await selectTab(moderatorPage, "Suspended");
  await getButton(moderatorPage, "Lift the suspension of night_owl").click();
  await getButton(moderatorPage, "Lift suspension").click();
  await expect(moderatorPage.getByText("Nobody is suspended")).toBeVisible();
  await expect(noticeSheet).toContainText("Your suspension was lifted");
  await getButton(noticeSheet, "I’ve read this").click();
  await expect(getComposerInput(authorPage)).toBeVisible();
});

test("a removal from the chat tells the author why, stays unread until acknowledged and can be undone", async ({
  createMember,
  openApp,
}) => {
  const { author, moderator } = await createReportParticipants(createMember);
  const { body } = await author.sendMessageOrThrow(
    author.rooms.main,
    "Stop whining"
  );
  const authorPage = await openApp({ member: author });
  const moderatorPage = await openApp({ member: moderator });
  await openChat(moderatorPage, "Main");
  await selectMessageAction(getMessageRow(moderatorPage, body), "Remove");
  const removalSheet = getDialog(moderatorPage, "Remove message");
  await getButton(removalSheet, "Remove message").click();
  await expect(removalSheet.getByRole("alert")).toContainText(
    "Choose the reason"
  );
  await selectRadio(removalSheet, "Harassment");
  await getButton(removalSheet, "Remove message").click();
  await expect(getMessageRow(moderatorPage, REMOVAL_PLACEHOLDER)).toBeVisible();

  const noticeSheet = getNoticeSheet(authorPage);
  await expect(noticeSheet).toContainText("the message you posted in Main");
  await expect(noticeSheet).toContainText("Reason: harassment");
  await expect(noticeSheet).not.toContainText(moderator.displayName);
  await getButton(noticeSheet, "Close").click();
  await expect(noticeSheet).toHaveCount(0);
  await authorPage.reload();
  const [{ support_email: supportEmail }] = await fetchNotices(author);
  await noticeSheet.getByRole("link", { name: supportEmail }).click();
  await expect
    .poll(() => getOpenedUrls(authorPage))
    .toEqual([`mailto:${supportEmail}`]);
  await getButton(noticeSheet, "I’ve read this").click();
  await expect.poll(() => fetchNotices(author)).toEqual([]);
  await openChat(authorPage, "Main");

  await getButton(moderatorPage, "Back").click();
  await selectTab(moderatorPage, "Reports");
  await selectTab(moderatorPage, "History");
  const entry = moderatorPage.getByRole("article", {
    name: "Removed a message from night_owl",
  });
  await getButton(entry, /^Undo/).click();
  await getButton(moderatorPage, "Restore message").click();
  await expect(entry).toContainText("Undone");
  await expect(noticeSheet).toContainText("Your message is back");
  await getButton(noticeSheet, "I’ve read this").click();
  await expect(getMessageRow(authorPage, body)).toBeVisible();
});

test("an edited support notice reaches the author live, offers 988 and can be acknowledged offline", async ({
  createMember,
  openApp,
}) => {
  const { author, reporter, moderator } =
    await createReportParticipants(createMember);
  const message = await author.sendMessageOrThrow(
    author.rooms.main,
    "I can’t go on"
  );
  await reportMessage(reporter, message, "self_harm_risk");
  const authorPage = await openApp({ member: author });
  const moderatorPage = await openApp({ member: moderator });
  await selectTab(moderatorPage, "Reports");
  const card = getQueueCard(moderatorPage, message.body);
  await getButton(card, "Suspend").click();
  await expect(
    moderatorPage.getByRole("radio", { name: "self-harm" })
  ).not.toBeChecked();
  await getButton(moderatorPage, "Close").click();

  await getButton(card, "Send support").click();
  const supportSheet = getDialog(moderatorPage, "Send support");
  const input = supportSheet.getByRole("textbox");
  await expect(input).toHaveValue(/^Hi night_owl,.*988/s);
  await input.fill("  ");
  await expect(supportSheet.getByRole("alert")).toContainText(
    "Write a few words"
  );
  await input.fill("We’re glad you told us.");
  await getButton(supportSheet, "Send support").click();
  await expect(card).toContainText("Support sent");

  const noticeSheet = getNoticeSheet(authorPage);
  await expect(noticeSheet).toContainText("We’re glad you told us.");
  await expect(noticeSheet).not.toContainText(/appeal|June_W/);
  await goOffline(authorPage);
  await getButton(noticeSheet, "Call or text 988").click();
  await getButton(authorPage, "Call 988").click();
  await expect.poll(() => getOpenedUrls(authorPage)).toEqual(["tel:988"]);
  await getButton(authorPage, "Close").click();
  await getButton(noticeSheet, "I’ve read this").click();
  await expect(noticeSheet).toHaveCount(0);
  await goOnline(authorPage);
  await expect.poll(() => fetchNotices(author)).toEqual([]);
});
