import { act, screen, userEvent } from "@testing-library/react-native";
import { BackHandler } from "react-native";

import { renderApp } from "./support/renderApp.jsx";

const queryButton = (name) => screen.queryByRole("button", { name });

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
