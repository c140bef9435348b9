import {
  fireEventAsync,
  screen,
  userEvent,
} from "@testing-library/react-native";

import {
  expectNoRawText,
  renderApp,
  TEST_TOKEN,
  TEST_USER,
} from "./support/renderApp.jsx";

async function pressButton(name) {
  const button = await screen.findByRole("button", { name });
  expectNoRawText();
  await userEvent.press(button);
}

const enterText = async (label, text) =>
  fireEventAsync.changeText(await screen.findByLabelText(label), text);

const findRoomsTab = () => screen.findByRole("tab", { name: "Rooms" });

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

  await pressButton("Get started");
  await enterText("Email address", TEST_USER.email);
  await pressButton("Send code");
  await enterText("6-digit code", " 012 345");

  await enterText(/Month/, "04");
  await enterText(/Day/, "17");
  await enterText(/Year/, "1994");
  await userEvent.press(screen.getByRole("radio", { name: "Yes" }));
  await enterText("Display name", TEST_USER.display_name);
  for (const checkbox of screen.getAllByRole("checkbox")) {
    await userEvent.press(checkbox);
  }
  await pressButton("Join Porchside");
  await pressButton("Yes, that’s right");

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

  await pressButton("988 crisis help");
  await pressButton("Call 988");

  expect(services.controls.openedUrls).toEqual(["tel:988"]);
});
