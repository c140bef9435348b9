import {
  getActionSheet,
  getMessageRow,
  openChat,
  selectMessageAction,
} from "../support/chat.js";
import {
  expect,
  getApiProxy,
  getButton,
  getDialog,
  goOffline,
  goOnline,
  selectRadio,
  selectTab,
  test,
} from "../support/index.js";
import { activateWithKeyboard, focusWithTabKey } from "../support/keyboard.js";
import {
  createReportParticipants,
  fetchQueueItems,
  getQueueCard,
  reportMessage,
} from "../support/safety.js";

const getNoteInput = (sheet) =>
  sheet.getByRole("textbox", { name: "Add a note" });

test.use({ contextOptions: { reducedMotion: "reduce" } });

test("acceptance 6: the third report hides a message and lists it in the queue until it is dismissed", async ({
  createMember,
  openApp,
}) => {
  const { author, reporter, moderator } =
    await createReportParticipants(createMember);
  const message = await author.sendMessageOrThrow(
    author.rooms.main,
    "Buy my cure"
  );
  const reporterPage = await openApp({ member: reporter });
  const readerPage = await openApp({ member: await createMember() });
  const moderatorPage = await openApp({ member: moderator });
  await selectTab(moderatorPage, "Reports");
  await expect(moderatorPage.getByText("All caught up")).toBeVisible();
  await reportMessage(await createMember(), message, "spam");
  await reportMessage(await createMember(), message, "other");
  await openChat(readerPage, "Main");
  await expect(getMessageRow(readerPage, message.body)).toBeVisible();

  await openChat(reporterPage, "Main");
  await selectMessageAction(
    getMessageRow(reporterPage, message.body),
    "Report"
  );
  const sheet = getDialog(reporterPage, "Report message");
  await expect(sheet).toContainText("not monitored around the clock");
  await expect(sheet).toContainText("up to 5 messages on each side");
  await getButton(sheet, "Send report").click();
  await expect(sheet.getByRole("alert")).toContainText("Choose a reason");
  await selectRadio(sheet, "Spam");
  await getNoteInput(sheet).fill("🌱".repeat(301));
  await getButton(sheet, "Send report").click();
  await expect(sheet.getByRole("alert")).toContainText("300 characters");
  await getNoteInput(sheet).fill("🌱".repeat(300));
  await getButton(sheet, "Send report").click();

  const acknowledgement = getDialog(reporterPage, "Report sent");
  await expect(getButton(acknowledgement, "Block sender")).toBeVisible();
  await getButton(acknowledgement, "Done").click();
  await expect(getMessageRow(readerPage, message.body)).toHaveCount(0);
  await expect(
    moderatorPage.getByRole("tab", { name: "Reports, 1 open" })
  ).toBeVisible();
  const card = getQueueCard(moderatorPage, message.body);
  for (const text of ["3 reports", "Hidden", "Spam ×2", "🌱".repeat(300)]) {
    await expect(card).toContainText(text);
  }
  await expect(card).not.toContainText(reporter.displayName);

  await getButton(card, "Dismiss").click();
  await getButton(
    getDialog(moderatorPage, "Dismiss 3 reports?"),
    "Dismiss"
  ).click();
  await expect(moderatorPage.getByText("All caught up")).toBeVisible();
  await expect(getMessageRow(readerPage, message.body)).toBeVisible();
  await expect(getMessageRow(reporterPage, message.body)).toContainText(
    "Reported"
  );
});

test("a self-harm report opens the crisis sheet before any response, and keeps its form for a retry", async ({
  createMember,
  openApp,
}) => {
  const { author, reporter, moderator } =
    await createReportParticipants(createMember);
  const { body } = await author.sendMessageOrThrow(
    author.rooms.main,
    "I can’t go on"
  );
  const page = await openApp({ member: reporter });
  await openChat(page, "Main");
  await selectMessageAction(getMessageRow(page, body), "Report");
  const sheet = getDialog(page, "Report message");
  await selectRadio(sheet, "self-harm");
  await getNoteInput(sheet).fill("Please check on them");

  await getApiProxy(page).pause();
  await getButton(sheet, "Send report").click();
  const crisisSheet = getDialog(page, "Help is here, any time");
  await expect(getButton(crisisSheet, "Call 988")).toBeVisible();
  await goOffline(page);
  await getButton(crisisSheet, "Close").click();
  await expect(sheet.getByRole("alert")).toContainText("can’t reach Porchside");
  expect(await fetchQueueItems(moderator)).toEqual([]);

  await page.keyboard.press("Escape");
  await getButton(page, "Keep editing").click();
  await goOnline(page);
  await getButton(sheet, "Retry").click();
  await expect(getDialog(page, "Report sent")).toContainText("988");
  expect(await fetchQueueItems(moderator)).toMatchObject([
    { reports: [{ reason: "self_harm_risk", note: "Please check on them" }] },
  ]);
});

test("the report form survives the deletion of its message and still offers a block", async ({
  createMember,
  openApp,
}) => {
  const { author, reporter } = await createReportParticipants(createMember);
  const { id, body } = await author.sendMessageOrThrow(
    author.rooms.main,
    "Go away"
  );
  const page = await openApp({ member: reporter });
  await openChat(page, "Main");
  await selectMessageAction(getMessageRow(page, body), "Report");
  await selectRadio(page, "Harassment");
  await author.requestOrThrow("DELETE", `/messages/${id}`);
  await expect(page.getByText(body)).toHaveCount(0);

  await getButton(page, "Send report").click();
  await getButton(
    getDialog(page, "That message is already gone"),
    "Block sender"
  ).click();
  await getButton(getDialog(page, "Block night_owl?"), "Block").click();
  await expect(page.getByText("You blocked night_owl")).toBeVisible();
  expect(await reporter.requestOrThrow("GET", "/blocks")).toMatchObject({
    members: [{ id: author.id }],
  });
});

test("a message can be reported by keyboard alone", async ({
  createMember,
  openApp,
}) => {
  const { author, reporter, moderator } =
    await createReportParticipants(createMember);
  const { body } = await author.sendMessageOrThrow(
    author.rooms.main,
    "Go away"
  );
  const page = await openApp({ member: reporter });
  await activateWithKeyboard(page.getByRole("button", { name: /^Main, / }));
  const actionsButton = getButton(page, "Actions for message from night_owl");
  await activateWithKeyboard(actionsButton);
  await activateWithKeyboard(getButton(getActionSheet(page), "Report"));
  await activateWithKeyboard(
    page.getByRole("radio", { name: "Harassment" }),
    "Space"
  );
  await focusWithTabKey(getNoteInput(page));
  await page.keyboard.type("Not kind");
  await activateWithKeyboard(getButton(page, "Send report"));
  await activateWithKeyboard(getButton(page, "Done"));

  await expect(actionsButton).toBeFocused();
  await expect(getMessageRow(page, body)).toContainText("Reported");
  expect(await fetchQueueItems(moderator)).toMatchObject([
    { reports: [{ reason: "harassment", note: "Not kind" }] },
  ]);
});
