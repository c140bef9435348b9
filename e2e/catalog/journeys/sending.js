import {
  createTestMember,
  createTestPhoto,
  fillConversation,
} from "@porchside/dev/testing/index.js";
import {
  getMessageRow,
  openActionSheet,
  openChat,
  selectMessageAction,
  sendText,
} from "../../support/chat.js";
import {
  getComposerInput,
  getConversationCard,
  pickPhoto,
} from "../../support/composer.js";
import { failHeldRequests, holdRequests } from "../../support/faults.js";
import { getButton, goOffline, selectTab } from "../../support/index.js";
import {
  createPressEntry,
  LONG_MESSAGE,
  LONG_NAME,
  pressButtons,
} from "../steps.js";

const REPLY_BODY = "Still thinking about this one.";

export const sendingJourney = {
  async setUp(server) {
    const member = await createTestMember(server);
    const author = await createTestMember(server, {
      displayName: LONG_NAME,
      role: "moderator",
    });
    const { main, anxiety } = author.rooms;
    const [original] = await fillConversation(server, main, {
      senders: [author],
      count: 120,
      createBody: () => "Is anyone else awake?",
    });
    await author.sendMessageOrThrow(main, LONG_MESSAGE);
    await author.sendMessageOrThrow(main, REPLY_BODY, {
      reply_to_message_id: original.id,
    });
    await author.sendMessageOrThrow(anxiety, REPLY_BODY);
    return { member, author };
  },
  entries: {
    "RoomsScreen-longText": async ({ startApp, member }) =>
      getConversationCard(await startApp({ member }), "Main"),
    async "MessagesScreen-empty"({ page }) {
      await selectTab(page, "Messages");
      return page.getByText("A quieter place to talk");
    },
    async "ChatScreen-longText"({ page }) {
      await openChat(page, "Main");
      return getMessageRow(page, REPLY_BODY);
    },
    OriginalMessageSheet: createPressEntry([/^Reply to/], "Original message"),
    "ChatScreen-emptyRoom": createPressEntry(
      ["Close", "Back", /^Bi-Polar/],
      "It’s quiet here"
    ),
    async "ChatScreen-crisisPrompt"({ page }) {
      await getComposerInput(page).fill("I want to die");
      return page.getByText("You’re not alone in this.");
    },
    async "ChatScreen-draftTooLong"({ page }) {
      await pressButtons(page, "Not now");
      await getComposerInput(page).fill(`${LONG_MESSAGE}!`);
      return page.getByText("Shorten or split it");
    },
    async "ChatScreen-photoError"({ page }) {
      await pressButtons(page, "Back", /^Anxiety/);
      await pickPhoto(page, Buffer.from("not a photo"));
      return getButton(page, "Dismiss");
    },
    async "ChatScreen-fullDraft"({ page }) {
      await pressButtons(page, "Dismiss");
      await selectMessageAction(getMessageRow(page, REPLY_BODY), "Reply");
      await pickPhoto(page, await createTestPhoto());
      await getComposerInput(page).fill("This helped me today.");
      await page.getByLabel("Mark as sensitive").click();
      return page.getByText("Photo attached");
    },
    async "ChatScreen-uploading"({ page }) {
      await holdRequests(page, /\/media$/);
      await pressButtons(page, "Send");
      return page.getByText("Uploading photo");
    },
    async "ChatScreen-failedSend"({ page }) {
      failHeldRequests(page);
      return page.getByText("Not sent – tap to retry");
    },
    async "ChatScreen-emptyThread"({ page }) {
      await pressButtons(page, "Back");
      await selectTab(page, "Messages");
      await pressButtons(page, "New message");
      await page.getByLabel("Search by display name").fill(LONG_NAME);
      await pressButtons(page, new RegExp(LONG_NAME));
      return page.getByText("This is between the two of you");
    },
    async "ChatScreen-rejectedSend"({ page, member, author }) {
      await author.requestOrThrow("PUT", `/blocks/${member.id}`);
      await sendText(page, "Are you there?");
      return getButton(page, "Discard");
    },
    "MessagesScreen-unsent": createPressEntry(["Back"], "You: Are you there?"),
    async "ChatScreen-waitingSend"({ page }) {
      await openChat(page, "ADHD");
      await page.getByText("It’s quiet here").waitFor();
      await goOffline(page);
      await sendText(page, "Good night");
      return page.getByText("nobody has received this yet");
    },
    PendingActionSheet: async ({ page }) =>
      getButton(
        await openActionSheet(getMessageRow(page, "Good night")),
        "Discard"
      ),
    async "RoomsScreen-unsent"({ page }) {
      await page.keyboard.press("Escape");
      await pressButtons(page, "Back");
      return getConversationCard(page, "Anxiety");
    },
  },
};
