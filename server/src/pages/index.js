import { createRequire } from "node:module";
import path from "node:path";

import * as common from "@porchside/common";
import { Eta } from "eta";

const FONT_WEIGHTS = ["400Regular", "600SemiBold"];

const NAVIGATION_LABELS = {
  privacy: "Privacy",
  terms: "Terms",
  childSafety: "Child safety",
  contact: "Contact",
  deleteAccount: "Delete account",
};

const eta = new Eta({
  views: path.join(import.meta.dirname, "templates"),
  autoTrim: false,
  cache: true,
});

function getFontDirectory(weight) {
  return path.dirname(
    createRequire(import.meta.url).resolve(`@expo-google-fonts/inter/${weight}`)
  );
}

function formatDays(dayCount) {
  return dayCount === 1 ? "1 day" : `${dayCount} days`;
}

/** The directories whose files the pages load from /assets. */
export const ASSET_DIRECTORIES = [
  path.join(import.meta.dirname, "assets"),
  ...FONT_WEIGHTS.map(getFontDirectory),
];

/** Returns the HTML of `pageName`, a key of PUBLIC_PAGE_PATHS. */
export function renderPage(pageName, { supportEmail }) {
  return eta.render(pageName, {
    ...common,
    NAVIGATION_LABELS,
    formatDays,
    pageName,
    supportEmail,
  });
}
