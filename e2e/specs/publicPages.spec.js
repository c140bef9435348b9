import { AxeBuilder } from "@axe-core/playwright";
import { PUBLIC_PAGE_PATHS } from "@porchside/common";

import { expect, test } from "../support/index.js";

for (const [colorScheme, width] of [
  ["light", 320],
  ["dark", 1200],
]) {
  test(`public pages are accessible and self-contained in ${colorScheme} at ${width} px`, async ({
    browser,
    server,
  }) => {
    const context = await browser.newContext({
      colorScheme,
      viewport: { width, height: 800 },
    });
    const page = await context.newPage();
    const consoleMessages = [];
    const requestOrigins = new Set();
    page.on("console", (message) => consoleMessages.push(message.text()));
    page.on("request", (request) =>
      requestOrigins.add(new URL(request.url()).origin)
    );

    for (const pagePath of Object.values(PUBLIC_PAGE_PATHS)) {
      await page.goto(server.url + pagePath);
      await expect(
        page.getByRole("banner").getByRole("link", { name: "Call 988" })
      ).toBeInViewport();
      await expect(page.locator("html")).toHaveJSProperty("scrollWidth", width);
      const { violations } = await new AxeBuilder({ page })
        .setLegacyMode()
        .analyze();
      expect(violations).toEqual([]);
    }
    expect(consoleMessages).toEqual([]);
    expect([...requestOrigins]).toEqual([server.url]);
    await context.close();
  });
}
