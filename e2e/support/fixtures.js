import { test as baseTest, expect } from "@playwright/test";
import {
  createTestMember,
  startTestServer,
} from "@porchside/dev/testing/index.js";
import { recordConsoleErrors } from "./consoleErrors.js";
import { recordOpenedUrls } from "./links.js";
import { connectContext, getApiProxy, goOffline } from "./network.js";
import { createStorageState } from "./storageState.js";

function setDevicePresets(presets) {
  globalThis.porchsideDev = presets;
}

export const test = baseTest.extend({
  /** Options of startTestServer(). Set them with test.use(). */
  serverOptions: [{}, { option: true }],

  /** A server and database for this test alone. */
  server: async ({ serverOptions }, use) => {
    const server = await startTestServer(serverOptions);
    await use(server);
    await server.close();
  },

  createMember: ({ server }, use) =>
    use((options) => createTestMember(server, options)),

  /** Fails the test unless empty at its end. A test removes the lines it expects. */
  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
  consoleErrors: async ({}, use) => {
    const lines = [];
    await use(lines);
    expect(lines, "browser console errors and warnings").toEqual([]);
  },

  /** Opens the app on a new device, which is a browser context, and returns its page. */
  openApp: async ({ browser, server, consoleErrors }, use) => {
    const contexts = [];

    await use(
      async ({
        member,
        theme = "light",
        preferences,
        device,
        isOffline = false,
        isApiReachable = true,
        beforeLoad,
        ...contextOptions
      } = {}) => {
        const context = await browser.newContext({
          colorScheme: theme === "dark" ? "dark" : "light",
          storageState: createStorageState(member, {
            ...(theme === "highContrast" && { theme }),
            ...preferences,
          }),
          ...contextOptions,
        });
        contexts.push(context);
        recordConsoleErrors(context, consoleErrors);
        const apiUrl = await connectContext(context, server);
        await context.addInitScript(setDevicePresets, { apiUrl, ...device });
        await context.addInitScript(recordOpenedUrls);

        const page = await context.newPage();
        if (isOffline) await goOffline(page);
        if (!isApiReachable) getApiProxy(page).disconnect();
        await beforeLoad?.(page);
        await page.goto(process.env.WEB_APP_URL);
        return page;
      }
    );

    await Promise.all(contexts.map((context) => context.close()));
  },
});
