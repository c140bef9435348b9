import { startTcpProxy } from "@porchside/dev/testing/index.js";

const proxyByContext = new WeakMap();

const isWebAppUrl = (url) => url.origin === process.env.WEB_APP_URL;

// A phone has the bundle, fonts and images on disk, so they load while offline.
async function fulfillFromNode(route) {
  const response = await fetch(route.request().url());
  await route.fulfill({
    status: response.status,
    contentType: response.headers.get("Content-Type"),
    body: Buffer.from(await response.arrayBuffer()),
  });
}

/** Gives `context` its own route to `server`, and returns the API URL to use. */
export async function connectContext(context, server) {
  const proxy = await startTcpProxy(server);
  proxyByContext.set(context, proxy);
  context.once("close", proxy.close);
  return proxy.url;
}

/** Returns the proxy between `page` and the API: `{url, disconnect, pause, resume}`. */
export function getApiProxy(page) {
  return proxyByContext.get(page.context());
}

/** Airplane mode: the device reports no network, and its WebSocket closes. */
export async function goOffline(page) {
  await page.context().route(isWebAppUrl, fulfillFromNode);
  await page.context().setOffline(true);
  getApiProxy(page).disconnect();
}

/** Undoes goOffline(). */
export async function goOnline(page) {
  getApiProxy(page).resume();
  await page.context().setOffline(false);
  await page.context().unroute(isWebAppUrl, fulfillFromNode);
}
