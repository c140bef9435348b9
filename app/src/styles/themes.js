import { DefaultTheme } from "@react-navigation/native";

import {
  DARK_COLORS,
  DARK_HUES,
  HIGH_CONTRAST_COLORS,
  HIGH_CONTRAST_HUES,
  LIGHT_COLORS,
  LIGHT_HUES,
} from "./colors.js";

const SEMANTIC_TONES = ["accent", "danger", "info", "warning", "success"];

// A tone is a {surface, foreground} pair, named for a semantic role or a hue.
function createTones(colors, hues) {
  const semanticEntries = SEMANTIC_TONES.map((name) => [
    name,
    [colors[`${name}Surface`], colors[name]],
  ]);
  return Object.fromEntries(
    [...semanticEntries, ...Object.entries(hues)].map(
      ([name, [surface, foreground]]) => [name, { surface, foreground }]
    )
  );
}

function createTheme(colors, hues, overrides) {
  return {
    dark: true,
    isHighContrast: false,
    fonts: DefaultTheme.fonts,
    colors: {
      ...colors,
      // React Navigation reads these four names.
      primary: colors.accent,
      card: colors.surface,
      border: colors.divider,
      notification: colors.accentSolid,
    },
    tones: createTones(colors, hues),
    // Style that separates a `surface` from the background.
    elevation: { borderWidth: 1, borderColor: colors.divider },
    // Style that gives a tinted shape a visible edge in high contrast.
    outline: {},
    ...overrides,
  };
}

/** React Navigation themes, keyed by the values of the `theme` preference. */
export const THEMES = {
  light: createTheme(LIGHT_COLORS, LIGHT_HUES, {
    dark: false,
    elevation: { boxShadow: "0 2px 12px #5436dd1a" },
  }),
  dark: createTheme(DARK_COLORS, DARK_HUES),
  highContrast: createTheme(HIGH_CONTRAST_COLORS, HIGH_CONTRAST_HUES, {
    isHighContrast: true,
    outline: { borderWidth: 1, borderColor: HIGH_CONTRAST_COLORS.divider },
  }),
};
