import { seedSampleData } from "@porchside/dev/seed/index.js";
import {
  createTestMember,
  runAdminCommand,
} from "@porchside/dev/testing/index.js";
import { getButton, goOffline, selectTab } from "../../support/index.js";
import { getQueueCard, reportMessage } from "../../support/safety.js";
import {
  createPressEntry,
  LONG_MESSAGE,
  LONG_NAME,
  pressButtons,
} from "../steps.js";

export const moderationJourney = {
  async setUp(server) {
    const { members, messages } = await seedSampleData(server);
    const author = await createTestMember(server, { displayName: LONG_NAME });
    const { photo_path } = (await author.uploadPhoto()).body;
    const message = await author.sendMessageOrThrow(
      author.rooms.depression,
      LONG_MESSAGE,
      { photo_path }
    );
    await reportMessage(members.maya, message, "explicit");
    return { moderator: members.moderator, messages };
  },
  entries: {
    async ReportsScreen({ startApp, moderator }) {
      const page = await startApp({ member: moderator });
      await selectTab(page, "Reports");
      return page.getByText("Self-harm risk");
    },
    DismissDialog: createPressEntry(["Dismiss"], "Dismiss this report?"),
    SendSupportSheet: createPressEntry(["Cancel", "Send support"], "Your note"),
    RemoveMessageSheet: createPressEntry(["Close", "Remove"], "Remove message"),
    ReportContextScreen: createPressEntry(
      ["Close", "See context"],
      "Reported message"
    ),
    "ReportsScreen-hidden": createPressEntry(["Back"], "Selling a fake cure."),
    "ReportsScreen-longText": ({ page }) =>
      getButton(getQueueCard(page, LONG_NAME), "Tap to see photo"),
    async SuspendAuthorSheet({ page }) {
      await getButton(getQueueCard(page, LONG_NAME), "Suspend").click();
      return page.getByText("Suspend member");
    },
    async "ReportsScreen-suspensions"({ page }) {
      await pressButtons(page, "Suspend for 7 days");
      await selectTab(page, "Suspended");
      return getButton(page, /^Lift the suspension/);
    },
    LiftSuspensionDialog: createPressEntry(
      [/^Lift the suspension/],
      "They can post and react again"
    ),
    async "ReportsScreen-history"({ page }) {
      await pressButtons(page, "Cancel");
      await selectTab(page, "History");
      return getButton(page, /^Undo: Suspended/).first();
    },
    UndoDialog: createPressEntry([/^Undo: Suspended/], "Undo this suspension"),
    async "ReportsScreen-cached"({ page }) {
      await pressButtons(page, "Cancel");
      await selectTab(page, "Queue");
      await goOffline(page);
      return page.getByText("Self-harm risk");
    },
    async "ReportContextScreen-reviewed"({ startApp, moderator, messages }) {
      const page = await startApp({ member: moderator });
      await selectTab(page, "Reports");
      await pressButtons(page, "See context");
      await moderator.requestOrThrow(
        "POST",
        `/moderation/messages/${messages.selfHarmRisk.id}/dismiss`
      );
      return page.getByText("This report is closed");
    },
    async "ReportContextScreen-noAccess"({ page, server, moderator }) {
      await runAdminCommand(server, "revoke-moderator", moderator.email);
      return page.getByRole("heading", { name: "For moderators only" });
    },
  },
};
