import { createTestMember, signIn } from "@porchside/dev/testing/index.js";
import { getButton } from "../../support/index.js";
import { crashAgreementForm, rejectPhoneUrls } from "../../support/faults.js";
import {
  captureCode,
  fillAgreement,
  submitAgreement,
} from "../../support/signUp.js";
import {
  createPressEntry,
  LONG_EMAIL,
  LONG_NAME,
  pressButtons,
} from "../steps.js";

// Runs in the page. The token store awaits the value that it reads.
function suspendTokenRead() {
  const { getItem } = Storage.prototype;
  Storage.prototype.getItem = function (key) {
    return key.endsWith(":token")
      ? new Promise(() => {})
      : getItem.call(this, key);
  };
}

export const signUpJourney = {
  entries: {
    async LoadingScreen({ startApp }) {
      const page = await startApp({
        beforeLoad: (newPage) => newPage.addInitScript(suspendTokenRead),
      });
      return page.getByLabel("Opening Porchside");
    },
    WelcomeScreen: async ({ startApp }) =>
      getButton(
        await startApp({ device: { regionCode: "CA" } }),
        "Get started"
      ),
    CrisisSheet: createPressEntry(["988 crisis help"], "Call 988"),
    async "CrisisSheet-noDialer"({ page }) {
      await page.evaluate(rejectPhoneUrls);
      await pressButtons(page, "988 crisis help", "Call 988");
      return getButton(page, "Copy");
    },
    SignInScreen: createPressEntry(["Get started"], "What’s your email?"),
    "SignInScreen-invalid": createPressEntry(
      ["Send code"],
      "Enter your email address."
    ),
    async CodeEntryScreen({ page, server }) {
      await page.getByLabel("Email address").fill(LONG_EMAIL);
      await captureCode(server, () => pressButtons(page, "Send code"));
      return page.getByText("Check your email");
    },
    async "CodeEntryScreen-invalid"({ page, server }) {
      const wrongCode = server.mails[0].code === "123456" ? "654321" : "123456";
      await page.getByLabel("6-digit code").fill(wrongCode);
      return page.getByRole("alert");
    },
    async AgreementScreen({ page, server }) {
      await page.getByLabel("6-digit code").fill(server.mails[0].code);
      return page.getByLabel("Month");
    },
    "AgreementScreen-invalid": createPressEntry(
      ["Join Porchside"],
      "Signed in as"
    ),
    ExpectationsSheet: createPressEntry(
      ["Read the community expectations"],
      "Be kind"
    ),
    LeaveSignUpDialog: createPressEntry(
      ["Close", "Sign out"],
      "Sign out for now?"
    ),
    async ConfirmAnswersDialog({ page }) {
      await pressButtons(page, "Keep going");
      await fillAgreement(page, {
        birthDate: "9/27/1994",
        usAnswer: "No",
        displayName: LONG_NAME,
      });
      await pressButtons(page, "Join Porchside");
      return page.getByText("Is this right?");
    },
    "BlockedScreen-outsideUs": createPressEntry(
      ["Yes, that’s right"],
      "Back to start"
    ),
    async "BlockedScreen-under18"({ server, startApp }) {
      const page = await startApp({
        member: await signIn(server, "minor@example.test"),
      });
      await fillAgreement(page, {
        birthDate: `1/1/${new Date().getFullYear() - 15}`,
      });
      await submitAgreement(page);
      await getButton(page, "Back to start").waitFor();
      return page.getByText("Porchside is for adults");
    },
    async "WelcomeScreen-expired"({ server, startApp }) {
      const member = await createTestMember(server);
      const page = await startApp({ member: { ...member, token: "expired" } });
      return page.getByText("You’ve been signed out");
    },
    async CrashScreen({ server, startApp, consoleErrors }) {
      const page = await startApp({
        member: await signIn(server, "crash@example.test"),
      });
      return crashAgreementForm(page, consoleErrors);
    },
  },
};
