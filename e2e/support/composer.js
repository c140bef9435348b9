/** Returns the card of the room or thread named `title` in the selected tab. */
export function getConversationCard(page, title) {
  return page.getByRole("button", { name: new RegExp(`^${title}, `) });
}

export function getComposerInput(page) {
  return page.getByRole("textbox", { name: /^Message / });
}

export function getSendButton(page) {
  return page.getByRole("button", { name: "Send", exact: true });
}

/** Opens the conversation named `title` and returns its composer's input. */
export async function openComposer(page, title) {
  await getConversationCard(page, title).click();
  return getComposerInput(page);
}

/** Chooses a file with the contents `buffer` in the composer's photo picker. */
export async function pickPhoto(
  page,
  buffer,
  { name = "photo.jpg", mimeType = "image/jpeg" } = {}
) {
  const fileChooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: "Add a photo" }).click();
  await (await fileChooser).setFiles({ name, mimeType, buffer });
}

/** Returns the newest page of a conversation, as the server shows it to `member`. */
export async function fetchMessages(member, conversationId) {
  const { messages } = await member.requestOrThrow(
    "GET",
    `/conversations/${conversationId}/messages`
  );
  return messages;
}

/** Waits for the deferred write that lets an offline restart list the rooms. */
export function waitForCachedRooms(page) {
  return page.waitForFunction(() =>
    Object.keys(localStorage).some((key) => key.includes("rooms"))
  );
}
