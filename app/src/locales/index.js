import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";

import en from "./en.json";

/** The i18next instance. Each feature's copy is under the feature's name. */
export const i18n = createInstance();

i18n.use(initReactI18next).init({
  lng: "en",
  initAsync: false,
  // React renders interpolated values as text.
  interpolation: { escapeValue: false },
  resources: { en: { translation: en } },
});
