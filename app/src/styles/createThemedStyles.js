import { useTheme } from "@react-navigation/native";
import { StyleSheet } from "react-native";

/** Returns a hook for the StyleSheet of `getStyles(theme)`, cached per theme. */
export function createThemedStyles(getStyles) {
  const stylesByTheme = new Map();
  return function useStyles() {
    const theme = useTheme();
    if (!stylesByTheme.has(theme)) {
      stylesByTheme.set(theme, StyleSheet.create(getStyles(theme)));
    }
    return stylesByTheme.get(theme);
  };
}
