import { MINUTE_MS } from "@porchside/common";
import {
  act,
  fireEventAsync,
  screen,
  userEvent,
} from "@testing-library/react-native";
import { BackHandler } from "react-native";

import { showToast } from "#utils";
import {
  expectNoRawText,
  findControl,
  pressControl,
  renderApp,
  TEST_TOKEN,
  TEST_USER,
} from "./support/renderApp.jsx";

const enterText = async (label, text) =>
  fireEventAsync.changeText(await screen.findByLabelText(label), text);

const findRoomsTab = () => findControl("Rooms", "tab");

const queryButton = (name) => screen.queryByRole("button", { name });

function getRequestBody(requests, expectedRoute) {
  const { data } = requests.find(({ route }) => route === expectedRoute);
  return JSON.parse(data.string);
}

test("signs in with a code, accepts the agreement and opens the tabs", async () => {
  const newUser = { ...TEST_USER, agreed_at: null, display_name: null };
  const { requests, services } = await renderApp({
    routes: {
      "POST /auth/code": () => ({ status: 204 }),
      "POST /auth/verify": () => ({
        body: { token: TEST_TOKEN, user: newUser, isNew: true },
      }),
      "POST /me/agreement": () => ({ body: { user: TEST_USER } }),
    },
  });

  await pressControl("Get started");
  await enterText("Email address", TEST_USER.email);
  await pressControl("Send code");
  await enterText("6-digit code", " 012 345");

  await enterText(/Month/, "04");
  await enterText(/Day/, "17");
  await enterText(/Year/, "1994");
  await userEvent.press(screen.getByRole("radio", { name: "Yes" }));
  await enterText("Display name", TEST_USER.display_name);
  for (const checkbox of screen.getAllByRole("checkbox")) {
    await userEvent.press(checkbox);
  }
  await pressControl("Join Porchside");
  await pressControl("Yes, that’s right");

  expect(await findRoomsTab()).toBeSelected();
  expect(getRequestBody(requests, "POST /auth/verify")).toEqual({
    email: TEST_USER.email,
    code: "012345",
  });
  expect(getRequestBody(requests, "POST /me/agreement")).toMatchObject({
    birth_date: "1994-04-17",
    time_zone: services.controls.timeZone,
  });
  expect(await services.tokenStore.getToken()).toBe(TEST_TOKEN);
});

test("restores a stored session while the server is unavailable", async () => {
  const { services } = await renderApp({ user: TEST_USER });

  expect(await findRoomsTab()).toBeSelected();
  expectNoRawText();
  expect(services.createSocket).toHaveBeenCalledWith(
    services.apiUrl,
    expect.objectContaining({ auth: { token: TEST_TOKEN } })
  );
});

test("dials 988 from the crisis sheet before sign-in", async () => {
  const { services } = await renderApp();

  await pressControl("988 crisis help");
  await pressControl("Call 988");

  expect(services.controls.openedUrls).toEqual(["tel:988"]);
});

test("an overlay briefly covers the position of the tap that opened it", async () => {
  await renderApp();
  await fireEventAsync.press(await findControl("988 crisis help"), {
    nativeEvent: { pageX: 300, pageY: 60 },
  });
  expect(screen.getByTestId("double-tap-guard")).toHaveStyle({
    left: 252,
    top: 12,
    width: 96,
    height: 96,
  });
  await act(async () => jest.advanceTimersByTime(500));
  expect(screen.queryByTestId("double-tap-guard")).toBeNull();

  // A press without coordinates comes from a key or assistive technology.
  await pressControl("Close");
  await pressControl("988 crisis help");
  await findControl("Call 988");
  expect(screen.queryByTestId("double-tap-guard")).toBeNull();
});

test("Android back asks before leaving the agreement form", async () => {
  const addBackListener = jest.spyOn(BackHandler, "addEventListener");
  addBackListener.mockClear();
  await renderApp({ user: { ...TEST_USER, agreed_at: null } });
  const listeners = addBackListener.mock.calls.map(([, listener]) => listener);
  // BackHandler calls the newest listener first, until one returns true.
  await act(async () => listeners.reverse().some((listener) => listener()));
  expect(queryButton("Join Porchside")).toBeNull();
  expect(
    screen.getByRole("heading", { name: "Sign out for now?" })
  ).toBeOnTheScreen();
});

test("a sheet hides the screen but not 988 from assistive technology, and closes on back", async () => {
  const addBackListener = jest.spyOn(BackHandler, "addEventListener");
  await renderApp();
  await userEvent.press(queryButton("988 crisis help"));
  expect(queryButton("Call 988")).not.toBeNull();
  expect(queryButton("988 crisis help")).not.toBeNull();
  expect(queryButton("Get started")).toBeNull();

  const [, handleBackPress] = addBackListener.mock.lastCall;
  await act(async () => expect(handleBackPress()).toBe(true));
  expect(queryButton("Call 988")).toBeNull();
  expect(queryButton("Get started")).not.toBeNull();
});

test("app lock hides the preview, and restores the open screen after unlocking", async () => {
  const { controls } = (await renderApp({ user: TEST_USER })).services;
  await pressControl("Settings", "tab");
  await pressControl(/^Privacy/);
  expect(controls.isPreviewHidden).toBe(false);
  await pressControl("App lock", "switch");
  await screen.findByRole("switch", { name: "App lock", checked: true });

  controls.biometricsResult = false;
  await act(async () => controls.setAppState("background"));
  jest.setSystemTime(Date.now() + 5 * MINUTE_MS);
  await act(async () => controls.setAppState("active"));
  await screen.findByText(/We couldn’t confirm it’s you/);
  expect(controls.isPreviewHidden).toBe(true);
  expect(
    screen.queryByText("App lock", { includeHiddenElements: true })
  ).toBeNull();

  controls.biometricsResult = true;
  await pressControl("Unlock");
  await pressControl("App lock", "switch");
  expect(controls.isPreviewHidden).toBe(false);
});

test("a toast ends with the session", async () => {
  await renderApp({ user: TEST_USER });
  await pressControl("Settings", "tab");
  await pressControl("Sign out");
  await act(async () => showToast("You blocked quiet_river"));
  expect(screen.getByText("You blocked quiet_river")).toBeOnTheScreen();

  await pressControl("Sign out");
  await findControl("Get started");
  expect(screen.queryByText("You blocked quiet_river")).toBeNull();
});
