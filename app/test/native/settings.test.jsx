import { MINUTE_MS, NOTIFICATION_TARGETS } from "@porchside/common";
import { act, screen, userEvent } from "@testing-library/react-native";

import { expectNoRawText, renderApp, TEST_USER } from "./support/renderApp.jsx";

async function pressControl(role, name) {
  const control = await screen.findByRole(role, { name });
  expectNoRawText();
  await userEvent.press(control);
}

test("renders the settings screens, and restores the open one after app lock", async () => {
  const preferences = Object.fromEntries(
    NOTIFICATION_TARGETS.map((target) => [target, true])
  );
  const { services } = await renderApp({
    user: TEST_USER,
    routes: {
      "GET /me/notification-preferences": () => ({ body: { preferences } }),
    },
  });
  const { controls } = services;

  await pressControl("tab", "Settings");
  for (const [rowName, expectedText] of [
    [/^Notifications/, "Show previews"],
    ["Community expectations", "Be kind"],
    ["Delete account", "What stays"],
  ]) {
    await pressControl("button", rowName);
    await screen.findByText(expectedText);
    await pressControl("button", "Back");
  }
  await pressControl("button", /^Privacy/);
  await pressControl("switch", "App lock");
  await screen.findByRole("switch", { name: "App lock", checked: true });

  controls.biometricsResult = false;
  await act(async () => controls.setAppState("background"));
  jest.setSystemTime(Date.now() + 5 * MINUTE_MS);
  await act(async () => controls.setAppState("active"));
  await screen.findByText(/We couldn’t confirm it’s you/);
  expect(
    screen.queryByText("App lock", { includeHiddenElements: true })
  ).toBeNull();

  controls.biometricsResult = true;
  await pressControl("button", "Unlock");
  expect(await screen.findByRole("switch", { name: "App lock" })).toBeChecked();
});
