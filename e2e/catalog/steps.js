import { MAX_MESSAGE_LENGTH } from "@porchside/common";
import { getMessageList } from "../support/chat.js";
import { getButton } from "../support/index.js";

/** A display name of the maximum length, in wide letters. */
export const LONG_NAME = "Wandering_Meadowlark";

export const LONG_EMAIL = "wandering.meadowlark.1994@mail.example.test";

/** A message of the maximum length, which ends in an unbreakable word. */
export const LONG_MESSAGE =
  "I have been meaning to write this down for a long time. "
    .repeat(34)
    .padEnd(MAX_MESSAGE_LENGTH, "z");

/** Presses the button with each of `names`, in order. */
export async function pressButtons(page, ...names) {
  for (const name of names) await getButton(page, name).first().click();
}

/** Opens the profile of the sender `displayName` in the open chat. */
export function openProfile(page, displayName) {
  return getMessageList(page).getByText(displayName, { exact: true }).click();
}

/** Returns an entry that presses each of `buttonNames` and then shows `text`. */
export function createPressEntry(buttonNames, text) {
  return async ({ page }) => {
    await pressButtons(page, ...buttonNames);
    return page.getByText(text);
  };
}
