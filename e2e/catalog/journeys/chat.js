import { seedSampleData } from "@porchside/dev/seed/index.js";
import {
  getMessageList,
  openActionSheet,
  openChat,
} from "../../support/chat.js";
import { getConversationCard } from "../../support/composer.js";
import { getButton, goOffline, selectTab } from "../../support/index.js";
import { createPressEntry, pressButtons } from "../steps.js";

const getRow = (page, text) =>
  getMessageList(page).getByRole("article").filter({ hasText: text }).first();

function createChatEntry(title, text, tabName) {
  return async ({ page }) => {
    await pressButtons(page, "Back");
    await openChat(page, title, tabName);
    return getRow(page, text);
  };
}

function createSearchEntry(query, text) {
  return async ({ page }) => {
    await page.getByLabel("Search by display name").fill(query);
    return page.getByText(text);
  };
}

export const chatJourney = {
  setUp: seedSampleData,
  entries: {
    RoomsScreen: async ({ startApp, members }) =>
      getConversationCard(await startApp({ member: members.maya }), "Main"),
    async "ChatScreen-room"({ page }) {
      await openChat(page, "Anxiety");
      return getRow(page, "Rooting for you");
    },
    async MessageActionSheet({ page }) {
      return getButton(
        await openActionSheet(getRow(page, "Rooting for you")),
        "Reply"
      );
    },
    async "MessageActionSheet-own"({ page }) {
      await page.keyboard.press("Escape");
      return getButton(
        await openActionSheet(getRow(page, "Company, I think")),
        "Delete"
      );
    },
    DeleteMessageDialog: createPressEntry(["Delete"], "Delete this message?"),
    async "ChatScreen-photo"({ page }) {
      await pressButtons(page, "Cancel", "Back");
      await openChat(page, "Main");
      return getButton(page, "Open photo").locator("img");
    },
    async PhotoViewer({ page }) {
      await pressButtons(page, "Open photo");
      return page.getByRole("dialog").locator("img");
    },
    async "ChatScreen-sensitive"({ page }) {
      await pressButtons(page, "Close photo", "Back");
      await openChat(page, "PTSD");
      return getRow(page, "Sensitive message");
    },
    "ChatScreen-removed": createChatEntry("Depression", "Message removed"),
    "ChatScreen-thread": createChatEntry("slow_sunday", "My turn", "Messages"),
    MessagesScreen: createPressEntry(["Back"], "Request"),
    "ChatScreen-request": createPressEntry(
      [/^small_steps/],
      "A message from someone new"
    ),
    NewMessageScreen: createPressEntry(
      ["Back", "New message"],
      "Who’s on your mind?"
    ),
    "NewMessageScreen-results": createSearchEntry("s", "SamDraws"),
    "NewMessageScreen-empty": createSearchEntry("zz", "No one by that name"),
    async ResourcesScreen({ page }) {
      await pressButtons(page, "Back");
      await selectTab(page, "Resources");
      return page.getByText("Crisis lines");
    },
    "ResourcesScreen-end": ({ page }) =>
      page.getByRole("button", { name: /Call|Text|Opens/ }),
    async "ResourcesScreen-offline"({ page }) {
      await goOffline(page);
      return page.getByText("Calls and texts still work");
    },
    async "RoomsScreen-cached"({ page }) {
      await selectTab(page, "Rooms");
      return page.getByText("Showing what’s saved");
    },
  },
};
