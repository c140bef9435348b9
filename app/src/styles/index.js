export { useTheme } from "@react-navigation/native";

export { ARTWORK_COLORS } from "./colors.js";
export * from "./createThemedStyles.js";
export * from "./fontAssets.js";
export * from "./hues.js";
export * from "./themes.js";
export * from "./tokens.js";
