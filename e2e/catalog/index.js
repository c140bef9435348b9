import { chatJourney } from "./journeys/chat.js";
import { loadFailureJourney } from "./journeys/loadFailure.js";
import { moderationJourney } from "./journeys/moderation.js";
import { safetyJourney } from "./journeys/safety.js";
import { sendingJourney } from "./journeys/sending.js";
import { settingsJourney } from "./journeys/settings.js";
import { signUpJourney } from "./journeys/signUp.js";

export { runJourney } from "./runJourney.js";
export { VARIANTS } from "./variants.js";

/**
 * Every screen, sheet, dialog and state of the app. A journey is
 * `{setUp?(server), entries}`. An entry is keyed COMPONENT or COMPONENT-STATE.
 * It continues from the previous entry, receives the context of runJourney() and
 * the result of `setUp`, and returns a locator that is visible in its state.
 */
export const JOURNEYS = {
  loadFailure: loadFailureJourney,
  chat: chatJourney,
  moderation: moderationJourney,
  signUp: signUpJourney,
  safety: safetyJourney,
  sending: sendingJourney,
  settings: settingsJourney,
};
