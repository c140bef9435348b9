import { createTestMember } from "@porchside/dev/testing/index.js";
import { failHeldRequests, holdRequests } from "../../support/faults.js";
import { goOffline, selectTab } from "../../support/index.js";
import {
  createReportParticipants,
  reportMessage,
} from "../../support/safety.js";
import { openSetting } from "../../support/settings.js";
import { openProfile, pressButtons } from "../steps.js";

/**
 * Returns the loading, error and offline entries of the view that
 * `openView(page)` opens and whose request URL matches `urlPattern`.
 */
function createLoadEntries(name, urlPattern, openView) {
  return {
    async [`${name}-loading`]({ startApp, moderator }) {
      const page = await startApp({
        member: moderator,
        beforeLoad: (newPage) => holdRequests(newPage, urlPattern),
      });
      await openView?.(page);
      return page.getByRole("progressbar");
    },
    [`${name}-error`]({ page }) {
      failHeldRequests(page);
      return page.getByRole("heading", { name: "We couldn’t load this" });
    },
    async [`${name}-offline`]({ page }) {
      await goOffline(page);
      return page.getByRole("heading", { name: "You’re offline" });
    },
  };
}

export const loadFailureJourney = {
  async setUp(server) {
    const { author, reporter, moderator } = await createReportParticipants(
      (options) => createTestMember(server, options)
    );
    const message = await author.sendMessageOrThrow(author.rooms.main, "Hello");
    await reportMessage(reporter, message, "spam");
    return { moderator };
  },
  entries: {
    ...createLoadEntries("RoomsScreen", /\/rooms$/),
    ...createLoadEntries("MessagesScreen", /\/conversations$/, (page) =>
      selectTab(page, "Messages")
    ),
    ...createLoadEntries("NewMessageScreen", /\/members\?/, async (page) => {
      await selectTab(page, "Messages");
      await pressButtons(page, "New message");
      await page.getByLabel("Search by display name").fill("night");
    }),
    ...createLoadEntries("ChatScreen", /\/messages(\?|$)/, (page) =>
      pressButtons(page, /^Main/)
    ),
    ...createLoadEntries("MemberProfileSheet", /\/members\//, async (page) => {
      await pressButtons(page, /^Main/);
      await openProfile(page, "night_owl");
    }),
    ...createLoadEntries("ReportsScreen", /\/moderation\//, (page) =>
      selectTab(page, "Reports")
    ),
    ...createLoadEntries("ReportContextScreen", /\/context$/, async (page) => {
      await selectTab(page, "Reports");
      await pressButtons(page, "See context");
    }),
    ...createLoadEntries(
      "NotificationSettingsScreen",
      /\/notification-pref/,
      (page) => openSetting(page, "Notifications")
    ),
    ...createLoadEntries("BlockedMembersScreen", /\/blocks$/, (page) =>
      openSetting(page, "Blocked members")
    ),
  },
};
