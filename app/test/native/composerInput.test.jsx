import { ThemeProvider } from "@react-navigation/native";
import { render, screen, userEvent } from "@testing-library/react-native";

import { ComposerInput } from "#components";
import { THEMES } from "#styles";

test("the return key breaks the line and does not submit", async () => {
  const handleChangeText = jest.fn();
  const handleSubmit = jest.fn();
  render(
    <ThemeProvider value={THEMES.light}>
      <ComposerInput
        label="Message Main"
        value="Hello"
        onChangeText={handleChangeText}
        onSubmit={handleSubmit}
      />
    </ThemeProvider>
  );
  await userEvent.type(screen.getByLabelText("Message Main"), "{Enter}");
  expect(handleChangeText).toHaveBeenCalledWith("Hello\n");
  expect(handleSubmit).not.toHaveBeenCalled();
});
