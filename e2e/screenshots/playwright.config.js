import { VARIANTS } from "../catalog/variants.js";
import config from "../playwright.config.js";

export default {
  ...config,
  testDir: ".",
  timeout: 300_000,
  projects: [
    ...Object.keys(VARIANTS).map((name) => ({
      name,
      testMatch: "catalog.spec.js",
    })),
    { name: "readme", testMatch: "readme.spec.js" },
  ],
};
