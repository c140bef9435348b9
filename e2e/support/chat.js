import { expect } from "@playwright/test";
import {
  getComposerInput,
  getConversationCard,
  getSendButton,
} from "./composer.js";
import { getButton, selectTab } from "./locators.js";

/** Returns the scroll container of the open chat. */
export function getMessageList(page) {
  return page.getByRole("region", { name: "Conversation" });
}

/** Returns the rows of the open chat that contain exactly `text`. */
export function getMessageRow(page, text) {
  return getMessageList(page)
    .getByRole("article")
    .filter({ has: page.getByText(text, { exact: true }) });
}

/** Opens the room or thread `title` from the tab `tabName`. */
export async function openChat(page, title, tabName = "Rooms") {
  await selectTab(page, tabName);
  await getConversationCard(page, title).click();
  await expect(page.getByRole("heading", { name: title })).toBeVisible();
}

export async function sendText(page, text) {
  await getComposerInput(page).fill(text);
  await getSendButton(page).click();
}

export function getActionSheet(page) {
  return page.getByRole("dialog", { name: "Message actions" });
}

/** Opens the action sheet of `row` with its visible control, and returns the sheet. */
export async function openActionSheet(row) {
  await row.getByRole("button", { name: /^Actions for/ }).click();
  return getActionSheet(row.page());
}

export async function selectMessageAction(row, name) {
  await getButton(await openActionSheet(row), name).click();
}

/** Returns the window y coordinate of `locator` once it has stopped moving. */
export async function getStableTop(locator) {
  await (await locator.elementHandle()).waitForElementState("stable");
  return Math.round((await locator.boundingBox()).y);
}

/** Scrolls the open chat by `distance` at a time until `locator` is in the viewport. */
export async function scrollUntilVisible(locator, distance) {
  await expect(async () => {
    await getMessageList(locator.page()).evaluate((list, top) => {
      list.scrollTop += top;
    }, distance);
    await expect(locator).toBeInViewport({ timeout: 150 });
  }).toPass({ intervals: [0], timeout: 20_000 });
}
