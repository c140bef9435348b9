import { ROOM_TITLES } from "@porchside/common";
import { signIn } from "@porchside/dev/testing/index.js";

import { openComposer } from "../support/composer.js";
import {
  expect,
  getApiProxy,
  getButton,
  getHeading,
  selectTab,
  test,
} from "../support/index.js";
import {
  expectDeviceValue,
  getSwitch,
  openSetting,
  setAppState,
  setDeviceValues,
  tapNotification,
  waitForPushRegistration,
} from "../support/settings.js";
import { fillAgreement, submitAgreement } from "../support/signUp.js";

test.use({ contextOptions: { reducedMotion: "reduce" } });

/** Waits until the notification record `name` holds exactly these conversations. */
function expectNotifications(page, name, conversationIds) {
  return expectDeviceValue(page, name).toMatchObject(
    conversationIds.map((id) => ({ data: { conversation_id: id } }))
  );
}

test("acceptance 9: all 7 rooms are on after sign-up, and a post in ADHD produces a push", async ({
  server,
  createMember,
  openApp,
}) => {
  const theo = await createMember();
  const page = await openApp({
    member: await signIn(server, "new@example.test"),
  });
  await fillAgreement(page);
  await expectDeviceValue(page, "notificationPermission").toBe("undetermined");
  await submitAgreement(page);

  await openSetting(page, "Notifications");
  for (const title of Object.values(ROOM_TITLES)) {
    await expect(getSwitch(page, title)).toBeChecked();
  }
  await waitForPushRegistration(page);
  await theo.sendMessageOrThrow(theo.rooms.adhd, "Lost my keys again");

  await expectDeviceValue(page, "shownNotifications").toMatchObject([
    {
      title: "Porchside",
      body: "New message in a support room",
      data: { conversation_id: theo.rooms.adhd },
    },
  ]);
});

test("saves rapid toggles in order, rolls back only a failed one, and keeps choices under the master switch", async ({
  createMember,
  openApp,
}) => {
  const maya = await createMember();
  const page = await openApp({ member: maya });
  const expectSaved = (preferences) =>
    expect
      .poll(() => maya.requestOrThrow("GET", "/me/notification-preferences"))
      .toMatchObject({ preferences });
  await openSetting(page, "Notifications");
  await expect(getSwitch(page, "Main")).toBeChecked();

  await page.route("**/notification-preferences/anxiety", (route) =>
    route.abort()
  );
  getApiProxy(page).pause();
  for (const title of ["Main", "Anxiety", "Main", "Main", "Depression"]) {
    const isChecked = await getSwitch(page, title).isChecked();
    await getSwitch(page, title).click();
    await expect(getSwitch(page, title)).toBeChecked({ checked: !isChecked });
  }
  getApiProxy(page).resume();

  await expect(page.getByText("That change wasn’t saved.")).toBeVisible();
  await expectSaved({ main: false, anxiety: true, depression: false });
  await expect(getSwitch(page, "Anxiety")).toBeChecked();
  await expect(getSwitch(page, "Depression")).not.toBeChecked();

  await getSwitch(page, "Allow notifications").click();
  await expect(getSwitch(page, "Anxiety")).toBeDisabled();
  await expectSaved({ all: false, main: false, anxiety: true });
  await getSwitch(page, "Allow notifications").click();
  await expectSaved({ all: true, main: false, anxiety: true });
  await expect(getSwitch(page, "Main")).not.toBeChecked();
});

test("previews reveal a room post but never a direct message, and a room that is off sends nothing", async ({
  createMember,
  openApp,
}) => {
  const maya = await createMember();
  const theo = await createMember({ displayName: "theo_b" });
  const page = await openApp({ member: maya });
  await openSetting(page, "Notifications");
  await waitForPushRegistration(page);

  for (const [title, method] of [
    ["Main", "PUT"],
    ["Show previews", "PATCH"],
  ]) {
    await Promise.all([
      page.waitForResponse(
        (response) => response.request().method() === method
      ),
      getSwitch(page, title).click(),
    ]);
  }
  await theo.sendMessageOrThrow(theo.rooms.main, "Good morning");
  await theo.sendMessageOrThrow(theo.rooms.ptsd, "Slept all night");
  await expectNotifications(page, "shownNotifications", [theo.rooms.ptsd]);
  await theo.sendMessageOrThrow(await theo.openThread(maya), "Just for you");

  await expectDeviceValue(page, "shownNotifications").toMatchObject([
    { title: "PTSD", body: "theo_b: Slept all night" },
    { title: "Porchside", body: "New direct message" },
  ]);
});

test("notifies for the open conversation only in the background, and dismisses what is read", async ({
  createMember,
  openApp,
}) => {
  const maya = await createMember();
  const theo = await createMember();
  const { main, adhd } = maya.rooms;
  const page = await openApp({ member: maya });
  await openComposer(page, "Main");
  await waitForPushRegistration(page);
  const receiveMainPush = () =>
    page.evaluate((push) => globalThis.porchsideDev.receivePush(push), {
      data: { conversation_id: main },
    });

  await receiveMainPush();
  const { sequence_number } = await theo.sendMessageOrThrow(adhd, "Hello");
  await expectNotifications(page, "shownNotifications", [adhd]);

  await setAppState(page, "background");
  await receiveMainPush();
  await expectNotifications(page, "presentedNotifications", [adhd, main]);
  await setAppState(page, "active");
  await expectNotifications(page, "presentedNotifications", [adhd]);

  await maya.requestOrThrow("PUT", `/conversations/${adhd}/read-cursor`, {
    sequence_number,
  });
  await setAppState(page, "background", "active");
  await expectNotifications(page, "presentedNotifications", []);
});

test("a tap opens its conversation, also from a cold start, and never stacks it twice", async ({
  createMember,
  openApp,
}) => {
  const maya = await createMember();
  const page = await openApp({
    member: maya,
    device: { launchNotificationData: { conversation_id: maya.rooms.adhd } },
  });
  await expect(getHeading(page, "ADHD")).toBeVisible();

  for (const roomId of ["adhd", "ptsd", "adhd"]) {
    await tapNotification(page, maya.rooms[roomId]);
    await expect(getHeading(page, ROOM_TITLES[roomId])).toBeVisible();
  }

  await getButton(page, "Back").click();
  await expect(getHeading(page, "Rooms")).toBeVisible();
});

test("shows the denied banner until the permission is granted in the system settings", async ({
  createMember,
  openApp,
}) => {
  const page = await openApp({
    member: await createMember(),
    device: { permissionPromptResult: "denied" },
  });
  const settingsButton = getButton(page, "Open system settings");
  await selectTab(page, "Settings");
  await expect(settingsButton).toBeVisible();
  await openSetting(page, "Notifications");

  await settingsButton.click();
  await expectDeviceValue(page, "openedSettingsCount").toBe(1);
  await setDeviceValues(page, { notificationPermission: "granted" });
  await setAppState(page, "background", "active");

  await expect(settingsButton).toBeHidden();
});
