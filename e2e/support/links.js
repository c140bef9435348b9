/** Runs in the page: records links that would leave the app, and cancels them. */
export function recordOpenedUrls() {
  globalThis.openedUrls = [];
  globalThis.open = (url) => void globalThis.openedUrls.push(String(url));
  globalThis.navigation.addEventListener("navigate", (event) => {
    const { url } = event.destination;
    if (new URL(url).origin === globalThis.origin) return;
    globalThis.openedUrls.push(url);
    event.preventDefault();
  });
}

/** Returns the tel:, sms:, mailto: and web URLs opened since the page loaded. */
export function getOpenedUrls(page) {
  return page.evaluate(() => globalThis.openedUrls);
}
