import fs from "node:fs/promises";
import path from "node:path";
import { seedSampleData } from "@porchside/dev/seed/index.js";
import sharp from "sharp";
import { openChat } from "../support/chat.js";
import { getConversationCard } from "../support/composer.js";
import { expect, getButton, selectTab, test } from "../support/index.js";

const OUTPUT_DIRECTORY = path.join(
  import.meta.dirname,
  "../../docs/screenshots"
);

/** Writes the page of `readyLocator` to `name`.webp once the locator is in view. */
async function writeScreenshot(name, readyLocator) {
  await expect(readyLocator).toBeInViewport();
  await sharp(await readyLocator.page().screenshot())
    .webp({ quality: 90, smartSubsample: true })
    .toFile(path.join(OUTPUT_DIRECTORY, `${name}.webp`));
}

test.use({ deviceScaleFactor: 2, contextOptions: { reducedMotion: "reduce" } });

test("writes the README's screenshots", async ({ server, openApp }) => {
  const { members } = await seedSampleData(server);
  await fs.mkdir(OUTPUT_DIRECTORY, { recursive: true });
  await writeScreenshot("welcome", getButton(await openApp(), "Get started"));

  const page = await openApp({ member: members.maya });
  await page.getByRole("tab", { name: "unread" }).waitFor();
  await writeScreenshot("rooms", getConversationCard(page, "Main"));
  await openChat(page, "Anxiety");
  await writeScreenshot(
    "chat",
    page.getByRole("article").getByText("Rooting for you")
  );

  const darkPage = await openApp({ member: members.maya, theme: "dark" });
  await getConversationCard(darkPage, "Main").waitFor();
  await getButton(darkPage, "988 crisis help").click();
  await writeScreenshot("crisis-dark", getButton(darkPage, "Call 911"));

  const moderatorPage = await openApp({ member: members.moderator });
  await selectTab(moderatorPage, "Reports");
  await writeScreenshot("reports", getButton(moderatorPage, "Send support"));
});
