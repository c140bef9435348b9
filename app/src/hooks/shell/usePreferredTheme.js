import { useColorScheme } from "react-native";

import { THEMES } from "#styles";

import { usePreference } from "../runtime/index.js";

/** Returns the theme that the member chose, or else the system's. */
export function usePreferredTheme() {
  const [themeName] = usePreference("theme");
  const systemTheme = useColorScheme() === "dark" ? THEMES.dark : THEMES.light;
  return THEMES[themeName] ?? systemTheme;
}
