import { createTestPhoto } from "@porchside/dev/testing/index.js";

import {
  fetchMessages,
  getSendButton,
  openComposer,
  pickPhoto,
} from "../support/composer.js";
import {
  expect,
  getButton,
  getHeading,
  goOffline,
  goOnline,
  selectTab,
  test,
} from "../support/index.js";
import {
  expectDeviceValue,
  openSetting,
  setDeviceValues,
  waitForPushRegistration,
} from "../support/settings.js";
import {
  fillAgreement,
  openCodeEntry,
  submitAgreement,
} from "../support/signUp.js";

test.use({ contextOptions: { reducedMotion: "reduce" } });

const getDeletionNotice = (page) =>
  page.getByText("Your account has been deleted.");

const readStorage = (page) => page.evaluate(() => JSON.stringify(localStorage));

const getPhotoFileNames = (page) =>
  page.evaluate(() => globalThis.porchsideDev.getPhotoFileNames());

async function submitDeletion(page, confirmation) {
  await page.getByLabel("Type DELETE to confirm").fill(confirmation);
  await getButton(page, "Delete my account").click();
}

async function submitSignIn(page, server, email) {
  const code = await openCodeEntry(page, server, email);
  await page.getByLabel("6-digit code").fill(code);
}

test("acceptance 12: after deletion, the address starts a fresh sign-up and old posts show Former member", async ({
  server,
  createMember,
  openApp,
}) => {
  const maya = await createMember({ displayName: "quiet_river" });
  await maya.sendMessageOrThrow(maya.rooms.main, "Thank you all");
  const page = await openApp({ member: maya });
  await openSetting(page, "Delete account");

  await submitDeletion(page, "don’t delete");
  await expect(page.getByText("Type the word DELETE")).toBeVisible();
  await submitDeletion(page, "DELETE");
  await expect(getDeletionNotice(page)).toBeVisible();

  await submitSignIn(page, server, maya.email);
  await fillAgreement(page);
  await submitAgreement(page);
  await openComposer(page, "Main");
  await expect(page.getByText("Thank you all", { exact: true })).toBeVisible();
  await expect(page.getByText("Former member", { exact: true })).toBeVisible();
  expect(await page.content()).not.toContain("quiet_river");
});

test("keeps the deletion form after a failure, and erases the messages on request", async ({
  createMember,
  openApp,
}) => {
  const maya = await createMember();
  const theo = await createMember();
  await maya.sendMessageOrThrow(maya.rooms.main, "Something personal");
  const page = await openApp({ member: maya, isOffline: true });
  await openSetting(page, "Delete account");

  await page
    .getByRole("checkbox", { name: "Also erase everything I wrote" })
    .click();
  await submitDeletion(page, " Delete. ");
  await expect(page.getByText("We can’t reach Porchside.")).toBeVisible();
  await goOnline(page);
  await getButton(page, "Delete my account").click();

  await expect(getDeletionNotice(page)).toBeVisible();
  expect(await fetchMessages(theo, theo.rooms.main)).toMatchObject([
    { status: "deleted", body: null },
  ]);
});

test("after an offline sign-out, nothing of the member is shown, stored, sent or pushed to the next one", async ({
  server,
  createMember,
  openApp,
}) => {
  const maya = await createMember({ displayName: "quiet_river" });
  const theo = await createMember({ displayName: "theo_b" });
  const nextMember = await createMember();
  const otherMember = await createMember();
  const threadId = await theo.openThread(maya);
  await theo.sendMessageOrThrow(threadId, "Confidential history");
  const privatePattern = new RegExp(
    [
      "Confidential",
      "quiet_river",
      "theo_b",
      maya.id,
      maya.token,
      threadId,
    ].join("|")
  );
  const page = await openApp({ member: maya });
  await waitForPushRegistration(page);
  await otherMember.sendMessageOrThrow(maya.rooms.ptsd, "Hello");
  await selectTab(page, "Messages");
  const input = await openComposer(page, "theo_b");
  await expect.poll(() => readStorage(page)).toContain("Confidential history");
  await expectDeviceValue(page, "presentedNotifications").toContainEqual(
    expect.objectContaining({ body: "New message in a support room" })
  );

  await goOffline(page);
  await input.fill("Confidential queued message");
  await getSendButton(page).click();
  await input.fill("Confidential draft");
  await pickPhoto(page, await createTestPhoto({ width: 80, height: 60 }));
  await expect.poll(() => getPhotoFileNames(page)).toHaveLength(1);
  await getButton(page, "Back").click();
  await openSetting(page, "Sign out");
  await expect(page.getByText("1 message hasn’t been sent yet.")).toBeVisible();
  await expect.poll(() => readStorage(page)).toContain("Confidential draft");
  await getButton(page, "Sign out anyway").click();

  await expect.poll(() => readStorage(page)).not.toMatch(privatePattern);
  await expect.poll(() => getPhotoFileNames(page)).toEqual([]);
  await expectDeviceValue(page, "presentedNotifications").toEqual([]);

  await setDeviceValues(page, { pushRegistration: null, receivedPushes: [] });
  await goOnline(page);
  await submitSignIn(page, server, nextMember.email);
  await waitForPushRegistration(page);
  const reply = await theo.sendMessageOrThrow(threadId, "Confidential reply");
  // This later push shows that the earlier one has been dispatched.
  await otherMember.sendMessageOrThrow(maya.rooms.main, "Welcome");
  await expectDeviceValue(page, "receivedPushes").toMatchObject([
    { data: { conversation_id: maya.rooms.main } },
  ]);
  expect(server.pushes.map(({ data }) => data)).not.toContainEqual({
    conversation_id: threadId,
    sequence_number: reply.sequence_number,
  });

  await selectTab(page, "Messages");
  await expect(getHeading(page, "Messages")).toBeVisible();
  expect(await page.content()).not.toMatch(privatePattern);
  expect(await readStorage(page)).not.toMatch(privatePattern);
  expect(await fetchMessages(theo, threadId)).toMatchObject([
    { body: "Confidential history" },
    { body: "Confidential reply" },
  ]);
});
