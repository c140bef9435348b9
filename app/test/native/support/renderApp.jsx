import { createMemoryServices } from "@porchside/dev/fakes/createMemoryServices.js";
import { createMemorySocketServer } from "@porchside/dev/fakes/createMemorySocketServer.js";
import {
  fireEventAsync,
  renderAsync,
  screen,
} from "@testing-library/react-native";

import { App } from "../../../src/App.jsx";
import { createMemberStorage } from "../../../src/sync/storage/createMemberStorage.js";
import { mockNetworking } from "./mockNetworking.js";

// Transitions and countdowns advance only while a test waits for a condition.
jest.useFakeTimers({ doNotFake: ["queueMicrotask"] });

const consoleSpies = ["error", "warn"].map((name) => jest.spyOn(console, name));

afterEach(() => {
  expect(consoleSpies.flatMap(({ mock }) => mock.calls)).toEqual([]);
});

export const TEST_TOKEN = "token-1";

export const TEST_USER = {
  id: "00000000-0000-4000-8000-000000000001",
  email: "member@example.test",
  display_name: "juniper_22",
  role: "member",
  status: "active",
  suspended_until: null,
  agreed_at: "2026-01-01T00:00:00.000Z",
  created_at: "2026-01-01T00:00:00.000Z",
  allows_direct_messages: true,
  shows_notification_previews: false,
};

async function storeSession({ storage, tokenStore }, user) {
  const memberStorage = createMemberStorage(storage);
  memberStorage.open();
  await memberStorage.writeValue("user", user);
  await tokenStore.setToken(TEST_TOKEN);
}

/**
 * Renders the whole app on in-memory services, signed in as `user` if given.
 * `routes` answers HTTP (see mockNetworking), and `socketServer` the socket.
 */
export async function renderApp({ routes = {}, user } = {}) {
  const requests = mockNetworking(routes);
  const socketServer = createMemorySocketServer(user);
  const services = createMemoryServices({
    createSocket: jest.fn(socketServer.createSocket),
  });
  if (user) await storeSession(services, user);

  await renderAsync(<App services={services} />);
  await screen.findAllByRole("heading");
  return { requests, services, socketServer };
}

function collectRawText(node) {
  if (typeof node === "string") return [node];
  if (node.type === "Text") return [];
  return (node.children ?? []).flatMap(collectRawText);
}

/** Fails on a rendered string outside `<Text>`, which only a browser accepts. */
export function expectNoRawText() {
  expect([screen.toJSON()].flat().flatMap(collectRawText)).toEqual([]);
}

/** Returns the accessible control `name`. iOS has no tab trait, so there a tab is a button. */
export function findControl(name, role = "button") {
  return screen.findByRole(role === "tab" ? /^(tab|button)$/ : role, { name });
}

/** Presses the accessible control `name` of a screen that has no raw text. */
export async function pressControl(name, role) {
  const control = await findControl(name, role);
  expectNoRawText();
  await fireEventAsync.press(control);
}
