import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";

import auth from "./en/auth.json";
import base from "./en/base.json";
import chat from "./en/chat.json";
import composer from "./en/composer.json";
import conversations from "./en/conversations.json";
import crisis from "./en/crisis.json";
import moderation from "./en/moderation.json";
import resources from "./en/resources.json";
import safety from "./en/safety.json";
import settings from "./en/settings.json";
import shell from "./en/shell.json";

/** The i18next instance. Each feature's copy is under the feature's name. */
export const i18n = createInstance();

i18n.use(initReactI18next).init({
  lng: "en",
  initAsync: false,
  // React renders interpolated values as text.
  interpolation: { escapeValue: false },
  resources: {
    en: {
      translation: {
        auth,
        base,
        chat,
        composer,
        conversations,
        crisis,
        moderation,
        resources,
        safety,
        settings,
        shell,
      },
    },
  },
});
