import { act, fireEventAsync, screen } from "@testing-library/react-native";
import { BackHandler, ScrollView, TextInput } from "react-native";
import { KeyboardController } from "react-native-keyboard-controller";

import * as screens from "#screens";
import {
  expectNoRawText,
  findControl,
  pressControl,
  renderApp,
  TEST_USER,
} from "./support/renderApp.jsx";
import { MODERATOR, NOTICES, SAMPLE_ROUTES } from "./support/sampleData.js";

// For each route name: a text of its loaded state, then its parameters.
const ROUTES = {
  Welcome: ["Get started"],
  SignIn: ["Send code"],
  CodeEntry: [TEST_USER.email, { email: TEST_USER.email }],
  Blocked: ["Porchside is for adults", { reason: "under_18" }],
  Agreement: ["Join Porchside"],
  Rooms: ["Main"],
  Messages: ["Request"],
  Resources: [/Crisis Text Line/],
  Reports: ["See context"],
  Settings: [TEST_USER.email],
  Chat: ["Latest text", { conversationId: "room" }],
  NewMessage: ["Search by display name"],
  ReportContext: ["Reported message", { messageId: "message-4" }],
  NotificationSettings: ["Show previews"],
  PrivacySettings: ["App lock"],
  BlockedMembers: ["Unblock"],
  ReportConversation: ["quiet_river"],
  Expectations: ["Be kind"],
  DeleteAccount: ["What stays"],
};

const addBackListener = jest.spyOn(BackHandler, "addEventListener");

const renderSampleApp = (user = MODERATOR, routes) =>
  renderApp({ user, routes: { ...SAMPLE_ROUTES, ...routes } });

const getNavigation = (routeName) =>
  screen.UNSAFE_root.find(
    ({ props }) => props.route?.name === routeName && props.navigation
  ).props.navigation;

async function expectTexts(...texts) {
  for (const text of texts) await screen.findAllByText(text);
  expectNoRawText();
}

async function visitRoutes(navigation) {
  const { routeNames, type } = navigation.getState();
  for (const name of routeNames.filter((routeName) => routeName !== "Tabs")) {
    expect(ROUTES).toHaveProperty(name);
    const [expectedText, params] = ROUTES[name];
    await act(async () => navigation.navigate(name, params));
    await expectTexts(expectedText);
    if (type === "stack" && navigation.canGoBack()) {
      await act(async () => navigation.goBack());
    }
  }
}

async function openRoute(name, params) {
  await act(async () => getNavigation("Tabs").navigate(name, params));
}

async function pressHardwareBack() {
  const [, handleBackPress] = addBackListener.mock.lastCall;
  await act(async () => expect(handleBackPress()).toBe(true));
}

/** Opens an overlay that has the button `expectedName`, and closes it with Android back. */
async function visitOverlay(triggerName, expectedName) {
  await pressControl(triggerName);
  await findControl(expectedName);
  expectNoRawText();
  await pressHardwareBack();
}

test("lists every screen", () => {
  const screenNames = Object.keys(ROUTES).map((name) => `${name}Screen`);
  expect(screenNames.sort()).toEqual(Object.keys(screens).sort());
});

test("renders the signed-out routes", async () => {
  await renderApp();
  await visitRoutes(getNavigation("Welcome"));
});

test("renders the agreement and its overlays", async () => {
  await renderApp({
    user: { ...TEST_USER, agreed_at: null, display_name: null },
  });
  await visitRoutes(getNavigation("Agreement"));
  await visitOverlay("Read the community expectations", "Close");
  await visitOverlay("Back", "Keep going");
});

test("renders the signed-in routes", async () => {
  await renderSampleApp();
  await visitRoutes(getNavigation("Tabs"));
  await visitRoutes(getNavigation("Rooms"));
  await visitOverlay("Sign out", "Stay signed in");
});

test("renders every message state and the chat's overlays", async () => {
  await renderSampleApp();
  await openRoute("Chat", { conversationId: "room" });
  await expectTexts(
    "New messages",
    "Marked sensitive",
    "Message unavailable",
    "Photo no longer available",
    "Sensitive message",
    "Reported",
    "Message removed by moderators",
    "Message deleted",
    "Awaiting review"
  );
  await findControl("Hug, 2 reactions");

  await visitOverlay("Open photo", "Close photo");
  for (const [actionName, expectedName] of [
    ["Report", "Send report"],
    ["Block sender", "Block"],
    ["Remove", "Remove message"],
  ]) {
    await pressControl("Actions for message from sam");
    await visitOverlay(actionName, expectedName);
  }
  await fireEventAsync(screen.getByText("Hidden text"), "longPress");
  await visitOverlay("Delete", "Delete message");
  await pressControl("Actions for message from sam");
  await pressControl("Reply");
  await expectTexts("Replying to sam");
});

test("renders the states of a thread, a draft and an unsent message", async () => {
  const { services, socketServer } = await renderSampleApp();
  await openRoute("Chat", { conversationId: "request" });
  await expectTexts("A message from someone new", "Tap to see photo");
  await visitOverlay("View profile of quiet_river", "Block");
  await openRoute("Chat", { conversationId: "readOnly" });
  await expectTexts("This conversation is read-only");
  await openRoute("Chat", { conversationId: "empty" });
  await expectTexts("Say hello");

  const input = screen.getByLabelText("Message quiet_river");
  services.photos.nextPick = { bytes: new Uint8Array(1), width: 4, height: 3 };
  await pressControl("Add a photo");
  await fireEventAsync.changeText(input, "I want to die");
  await expectTexts("Photo attached", "Call or text 988, any time");
  await pressControl("Remove photo");

  socketServer.findSendError = () => ({ code: "blocked", message: "Refused" });
  await pressControl("Send");
  await expectTexts("Refused");
  socketServer.findSendError = () => ({ code: "timeout" });
  await pressControl("Retry");
  await expectTexts("Not sent – tap to retry");
  await visitOverlay("Actions for your message", "Discard");
  await act(async () => services.controls.setOnline(false));
  await fireEventAsync.changeText(input, "Hello");
  await pressControl("Send");
  await expectTexts("waiting", "Reconnecting…");
});

test("renders the moderation views and their overlays", async () => {
  await renderSampleApp();
  await pressControl(/^Reports/, "tab");
  await visitOverlay("Send support", "Close");
  await visitOverlay("Dismiss", "Cancel");
  await visitOverlay("Suspend", "Suspend for 7 days");
  await pressControl("History", "tab");
  await visitOverlay(/^Undo/, "Restore message");
  await pressControl("Suspended", "tab");
  await visitOverlay(/^Lift/, "Lift suspension");
  await openRoute("BlockedMembers");
  await visitOverlay("Unblock quiet_river", "Cancel");
  await openRoute("ReportConversation");
  await visitOverlay("Report quiet_river", "Send report");
});

test("renders every notice and a suspended member's chat", async () => {
  await renderSampleApp(
    { ...TEST_USER, status: "suspended" },
    { "GET /me/notices": () => ({ body: { notices: NOTICES } }) }
  );
  await expectTexts("From the moderators", "Your message was removed");
  await pressHardwareBack();
  await openRoute("Chat", { conversationId: "empty" });
  await expectTexts("Your account is permanently suspended");
});

test("a sheet that the keyboard shrinks scrolls to its focused field", async () => {
  await renderSampleApp();
  await openRoute("ReportConversation");
  await pressControl("Report quiet_river");
  KeyboardController.isVisible.mockReturnValueOnce(true);
  jest.spyOn(TextInput.State, "currentlyFocusedInput").mockReturnValueOnce({
    measureLayout: (_container, onSuccess) => onSuccess(20, 300),
  });

  await fireEventAsync(screen.getByText("Add a note (optional)"), "layout");

  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({
    y: 268,
    animated: false,
  });
});
