const SMALL_PHONE = { width: 320, height: 568 };
const PHONE = { width: 390, height: 844 };

/** The devices on which the catalog runs, as options of openApp() and `fontScale`. */
export const VARIANTS = {
  "light-320": { theme: "light", viewport: SMALL_PHONE },
  "dark-390": { theme: "dark", viewport: PHONE },
  "contrast-320": { theme: "highContrast", viewport: SMALL_PHONE },
  "light-390": { theme: "light", viewport: PHONE },
  "dark-320": { theme: "dark", viewport: SMALL_PHONE },
  "contrast-390": { theme: "highContrast", viewport: PHONE },
  desktop: { theme: "light", viewport: { width: 1280, height: 800 } },
  "large-text": { theme: "light", viewport: PHONE, fontScale: 2 },
};
