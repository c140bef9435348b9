import { createTestMember } from "@porchside/dev/testing/index.js";
import { getButton, getDialog, selectTab } from "../../support/index.js";
import {
  getSwitch,
  setAppState,
  setDeviceValues,
} from "../../support/settings.js";
import { createPressEntry, LONG_EMAIL, LONG_NAME } from "../steps.js";

function createTabEntry(tabName, text) {
  return async ({ page }) => {
    await selectTab(page, tabName);
    return page.getByText(text);
  };
}

export const settingsJourney = {
  setUp: async (server) => ({
    member: await createTestMember(server, {
      displayName: LONG_NAME,
      email: LONG_EMAIL,
      role: "moderator",
    }),
  }),
  entries: {
    async "ReportsScreen-empty"({ startApp, member }) {
      const page = await startApp({
        member,
        device: { notificationPermission: "denied" },
      });
      await selectTab(page, "Reports");
      return page.getByText("All caught up");
    },
    "ReportsScreen-emptyHistory": createTabEntry("History", "No actions yet"),
    "ReportsScreen-emptySuspensions": createTabEntry(
      "Suspended",
      "Nobody is suspended"
    ),
    SettingsScreen: createTabEntry("Settings", LONG_NAME),
    "MemberProfileSheet-own": createPressEntry([/Joined/], "This is you."),
    "SettingsScreen-theme": createPressEntry(["Close"], "High contrast"),
    "SettingsScreen-end": ({ page }) => page.getByText(/^Porchside \d/),
    SignOutDialog: createPressEntry(["Sign out"], "Sign out?"),
    NotificationSettingsScreen: createPressEntry(
      ["Stay signed in", /^Notifications/],
      "Allow notifications"
    ),
    "NotificationSettingsScreen-end": ({ page }) =>
      page.getByText("Your phone decides"),
    PrivacySettingsScreen: createPressEntry(
      ["Back", /^Privacy/],
      "With other members"
    ),
    async "PrivacySettingsScreen-noPasscode"({ page }) {
      await setDeviceValues(page, { hasBiometrics: false });
      await getSwitch(page, "App lock").click();
      return page.getByText("Set a passcode");
    },
    "BlockedMembersScreen-empty": createPressEntry(
      ["Back", "Blocked members"],
      "You haven’t blocked anyone"
    ),
    "ReportConversationScreen-empty": createPressEntry(
      ["Back", "Report a conversation"],
      "Nobody has messaged you"
    ),
    ExpectationsScreen: createPressEntry(
      ["Back", "Community expectations"],
      "Everyone here has agreed"
    ),
    DeleteAccountScreen: createPressEntry(
      ["Back", "Delete account"],
      "Before you go"
    ),
    "DeleteAccountScreen-invalid": createPressEntry(
      ["Delete my account"],
      "Type the word DELETE"
    ),
    async LockScreen({ startApp, member }) {
      const page = await startApp({
        member,
        preferences: { isAppLockEnabled: true },
        device: { biometricsResult: false },
      });
      return page.getByText("We couldn’t confirm it’s you");
    },
    async PrivacyCover({ page }) {
      await setDeviceValues(page, { biometricsResult: true });
      await getButton(page, "Unlock").click();
      await selectTab(page, "Rooms");
      await setAppState(page, "inactive");
      return getDialog(page, "Porchside is hidden");
    },
  },
};
