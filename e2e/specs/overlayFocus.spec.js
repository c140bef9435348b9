import {
  expect,
  getButton,
  getDialog,
  selectTab,
  test,
} from "../support/index.js";
import { activateWithKeyboard, focusWithTabKey } from "../support/keyboard.js";

test("sheets and dialogs take the focus, let Tab reach 988, and return the focus to their opener", async ({
  createMember,
  openApp,
}) => {
  const page = await openApp({ member: await createMember() });
  const crisisButton = getButton(page, "988 crisis help");
  await selectTab(page, "Settings");

  for (const [openerName, overlayName, controlName] of [
    [/Joined/, "Profile", "Close"],
    ["Sign out", "Sign out?", "Stay signed in"],
  ]) {
    const opener = getButton(page, openerName);
    const overlay = getDialog(page, overlayName);
    await opener.press("Enter");
    await expect(overlay).toBeFocused();

    await focusWithTabKey(getButton(overlay, controlName));
    await page.keyboard.press("Tab");
    await expect(crisisButton).toBeFocused();
    await page.keyboard.press("Enter");
    await expect(getDialog(page, "Help is here, any time")).toBeFocused();
    await page.keyboard.press("Escape");
    await expect(overlay).toBeFocused();

    await activateWithKeyboard(getButton(overlay, controlName));
    await expect(opener).toBeFocused();
  }
});
