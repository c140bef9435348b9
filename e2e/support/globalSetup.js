import { startWebApp } from "@porchside/dev/testing/webApp.js";

/** Serves one export to every worker, and returns the teardown function. */
export default async function serveWebApp() {
  const webApp = await startWebApp();
  process.env.WEB_APP_URL = webApp.url;
  return webApp.close;
}
