import {
  fillConversation,
  runAdminCommand,
} from "@porchside/dev/testing/index.js";
import {
  expect,
  getButton,
  getDialog,
  selectRadio,
  selectTab,
  test,
} from "../support/index.js";
import {
  createReportParticipants,
  fetchQueueItems,
  getQueueCard,
  reportMessage,
} from "../support/safety.js";

const getContextRegion = (page) =>
  page.getByRole("region", { name: "Messages around the report" });

test.use({ contextOptions: { reducedMotion: "reduce" } });

test("a decision stays on its message through a reorder, and the second moderator is told that it was reviewed", async ({
  createMember,
  openApp,
}) => {
  const { author, reporter, moderator } =
    await createReportParticipants(createMember);
  const spam = await author.sendMessageOrThrow(
    author.rooms.main,
    "Buy my cure"
  );
  const urgent = await author.sendMessageOrThrow(
    author.rooms.main,
    "I can’t go on"
  );
  await reportMessage(reporter, spam, "spam");
  const firstPage = await openApp({ member: moderator });
  const secondPage = await openApp({
    member: await createMember({ role: "moderator" }),
  });
  await selectTab(firstPage, "Reports");
  await selectTab(secondPage, "Reports");
  await getButton(secondPage, "Dismiss").click();

  await reportMessage(reporter, urgent, "self_harm_risk");
  await expect(getQueueCard(firstPage, "night_owl")).toContainText([
    urgent.body,
    spam.body,
  ]);
  await getButton(getQueueCard(firstPage, spam.body), "See context").click();
  await expect(getContextRegion(firstPage)).toContainText(urgent.body);
  await getButton(firstPage, "Remove").click();
  await getButton(firstPage, "Remove message").click();
  await expect(
    firstPage.getByRole("tab", { name: "Reports, 1 open" })
  ).toBeVisible();

  const dialog = getDialog(secondPage, "Dismiss this report?");
  await expect(
    secondPage.getByText(urgent.body, { exact: true })
  ).toBeVisible();
  await expect(dialog).toContainText(spam.body);
  await getButton(dialog, "Dismiss").click();
  await expect(secondPage.getByText("This was already reviewed")).toBeVisible();
  await expect(getQueueCard(secondPage, "night_owl")).toHaveCount(1);
  expect(await fetchQueueItems(moderator)).toMatchObject([
    { message: { id: urgent.id } },
  ]);
});

test("granting the role opens the queue and its context at once, and revoking it closes them", async ({
  server,
  createMember,
  openApp,
}) => {
  const { author, reporter } = await createReportParticipants(createMember);
  const conversationId = await author.openThread(reporter);
  await fillConversation(server, conversationId, {
    senders: [author, reporter],
    count: 6,
  });
  const {
    body: { photo_path },
  } = await author.uploadPhoto();
  const message = await author.sendMessageOrThrow(
    conversationId,
    "Look at this",
    { photo_path }
  );
  await reportMessage(reporter, message, "explicit");
  await author.requestOrThrow("DELETE", `/messages/${message.id}`);
  await author.requestOrThrow("POST", "/me/deletion", {
    confirmation: "DELETE",
  });
  const member = await createMember();
  const page = await openApp({ member });
  const reportsTab = page.getByRole("tab", { name: "Reports" });
  await expect(page.getByRole("tab", { name: "Rooms" })).toBeVisible();
  await expect(reportsTab).toHaveCount(0);

  await runAdminCommand(server, "grant-moderator", member.email);
  await reportsTab.click();
  const card = getQueueCard(page, message.body);
  for (const text of [
    "Former member in a direct message",
    "Deleted by author",
    "Account deleted",
  ]) {
    await expect(card).toContainText(text);
  }
  await expect(getButton(card, "Suspend")).toHaveCount(0);
  await getButton(card, "Tap to see photo").click();
  await getButton(card, "Open photo").click();
  await getButton(page, "Close photo").click();
  await getButton(card, "See context").click();
  await expect(getContextRegion(page).getByText(/^Message \d$/)).toHaveText(
    [2, 3, 4, 5, 6].map((number) => `Message ${number}`)
  );
  await getButton(page, "Remove").click();

  await runAdminCommand(server, "revoke-moderator", member.email);
  await expect(
    page.getByRole("heading", { name: "For moderators only" })
  ).toBeVisible();
  await expect(page.getByText(message.body)).toHaveCount(0);
  await getButton(page, "Back").click();
  await expect(page.getByRole("tab", { name: "Rooms" })).toBeVisible();
  await expect(reportsTab).toHaveCount(0);
});

test("History loads its second page on scroll and undoes a permanent suspension", async ({
  server,
  createMember,
  openApp,
}) => {
  const { author, reporter, moderator } =
    await createReportParticipants(createMember);
  const messages = await fillConversation(server, author.rooms.main, {
    senders: [author],
    count: 50,
  });
  await reportMessage(reporter, messages[0], "spam");
  await moderator.requestOrThrow(
    "POST",
    `/moderation/messages/${messages[0].id}/dismiss`
  );
  await reportMessage(reporter, messages[1], "spam");
  const page = await openApp({ member: moderator });
  await selectTab(page, "Reports");
  await getButton(page, "Suspend").click();
  await selectRadio(page, "Permanent");
  await page.getByRole("checkbox", { name: "last 24 hours" }).click();
  await getButton(page, "Suspend permanently").click();

  await selectTab(page, "History");
  await getButton(page, "Undo: Suspended night_owl permanently").click();
  await getButton(page, "Undo suspension").click();
  await page
    .getByRole("article", { name: "Lifted a suspension of night_owl" })
    .hover();
  await expect
    .poll(
      async () => {
        await page.mouse.wheel(0, 5000);
        return page.getByText("Dismissed reports about night_owl").count();
      },
      { intervals: [100] }
    )
    .toBe(1);
});
