export { expect } from "@playwright/test";
export { test } from "./fixtures.js";
export { longPress } from "./gestures.js";
export { getOpenedUrls } from "./links.js";
export { getApiProxy, goOffline, goOnline } from "./network.js";
export {
  getButton,
  getDialog,
  getHeading,
  selectRadio,
  selectTab,
} from "./locators.js";
