import { existsSync } from "node:fs";
import path from "node:path";

const EXECUTABLE_NAMES = ["chromium", "chromium-browser", "google-chrome"];

function findChromium() {
  const directories = process.env.PATH.split(path.delimiter);
  const executablePath = EXECUTABLE_NAMES.flatMap((name) =>
    directories.map((directory) => path.join(directory, name))
  ).find(existsSync);
  if (!executablePath) {
    throw new Error(
      "Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable."
    );
  }
  return executablePath;
}

/** Returns Playwright launch options for the Chromium installed on this machine. */
export function getLaunchOptions() {
  return {
    executablePath: process.env.CHROMIUM_PATH || findChromium(),
    args: [
      "--disable-background-networking",
      "--disable-component-update",
      // Each browser context would otherwise start three renderers that no test uses.
      "--disable-features=PreloadTopChromeWebUI,WebUIOmniboxPopup,WebUIOmniboxAimPopup,SpareRendererForSitePerProcess,PaintHolding",
      "--disable-gpu",
      "--disable-quic",
      "--disable-sync",
      // No host name resolves, so no request can leave the machine.
      "--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1",
    ],
  };
}
