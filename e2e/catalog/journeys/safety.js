import { createTestMember } from "@porchside/dev/testing/index.js";
import {
  getMessageRow,
  openChat,
  selectMessageAction,
} from "../../support/chat.js";
import { getButton, getDialog, selectRadio } from "../../support/index.js";
import { reportMessage } from "../../support/safety.js";
import { openSetting } from "../../support/settings.js";
import {
  createPressEntry,
  LONG_NAME,
  openProfile,
  pressButtons,
} from "../steps.js";

const REPORTED_BODY = "I don’t see the point of any of this.";

function moderateMessage(moderator, message, action, body) {
  return moderator.requestOrThrow(
    "POST",
    `/moderation/messages/${message.id}/${action}`,
    body
  );
}

export const safetyJourney = {
  async setUp(server) {
    const member = await createTestMember(server, {
      displayName: "quiet_river",
    });
    const author = await createTestMember(server, { displayName: LONG_NAME });
    const moderator = await createTestMember(server, { role: "moderator" });
    const { main, anxiety } = member.rooms;
    await author.sendMessageOrThrow(main, REPORTED_BODY);
    await author.sendMessageOrThrow(await author.openThread(member), "Hello");
    const ownMessage = await member.sendMessageOrThrow(
      anxiety,
      "Tonight is very hard."
    );
    return { member, author, moderator, ownMessage };
  },
  entries: {
    async ReportSheet({ startApp, member }) {
      const page = await startApp({ member });
      await openChat(page, "Main");
      await selectMessageAction(getMessageRow(page, REPORTED_BODY), "Report");
      return page.getByText("What worries you");
    },
    "ReportSheet-invalid": createPressEntry(["Send report"], "Choose a reason"),
    async "ReportSheet-end"({ page }) {
      await selectRadio(page, "self-harm");
      await page.getByLabel("Add a note").fill("Could someone check in?");
      return page.getByText("The sender is never told");
    },
    DiscardDialog: createPressEntry(["Close"], "Leave without sending?"),
    async ReportSentDialog({ page }) {
      await pressButtons(page, "Keep editing", "Send report");
      await getButton(
        getDialog(page, "Help is here, any time"),
        "Close"
      ).click();
      return page.getByText("Thank you for caring");
    },
    async MemberProfileSheet({ page }) {
      await pressButtons(page, "Done");
      await openProfile(page, LONG_NAME);
      return page.getByText("Joined");
    },
    BlockDialog: createPressEntry(["Block"], `Block ${LONG_NAME}?`),
    "MemberProfileSheet-blocked": createPressEntry(
      ["Block"],
      "You blocked this member"
    ),
    async BlockedMembersScreen({ page }) {
      await pressButtons(page, "Close", "Back");
      await openSetting(page, "Blocked members");
      return getButton(page, `Unblock ${LONG_NAME}`);
    },
    UnblockDialog: createPressEntry(
      [`Unblock ${LONG_NAME}`],
      "They may see your messages"
    ),
    ReportConversationScreen: createPressEntry(
      ["Cancel", "Back", /^Report a conversation/],
      "Choose who messaged you"
    ),
    ReportConversationSheet: createPressEntry(
      [`Report ${LONG_NAME}`],
      "What worries you"
    ),
    async "ChatScreen-awaitingReview"({
      page,
      server,
      author,
      moderator,
      ownMessage,
    }) {
      await pressButtons(page, "Close", "Back");
      for (const reporter of [
        author,
        moderator,
        await createTestMember(server),
      ]) {
        await reportMessage(reporter, ownMessage, "self_harm_risk");
      }
      await openChat(page, "Anxiety");
      return page.getByText("Awaiting review", { exact: true });
    },
    async "NoticeSheet-support"({ page, moderator, ownMessage }) {
      const body = "You’re not in trouble, and we’re glad you’re here.";
      await moderateMessage(moderator, ownMessage, "support", { body });
      return page.getByText(body);
    },
    async "NoticeSheet-suspension"({ page, moderator, ownMessage }) {
      await pressButtons(page, "I’ve read this");
      await moderateMessage(moderator, ownMessage, "suspend-author", {
        reason: "harassment",
        duration: "7_days",
      });
      return page.getByText("Your account was suspended");
    },
    "ChatScreen-suspended": createPressEntry(
      [/^I’ve read/],
      "You’re suspended until"
    ),
    async "ChatScreen-readOnly"({ page, server, member }) {
      const sender = await createTestMember(server);
      await sender.sendMessageOrThrow(
        await sender.openThread(member),
        "Take care of yourself."
      );
      await sender.requestOrThrow("POST", "/me/deletion", {
        confirmation: "DELETE",
      });
      await page.reload();
      await openChat(page, "Former member", "Messages");
      return page.getByText("This conversation is read-only");
    },
  },
};
