export const LIGHT_COLORS = {
  background: "#f8f7ff",
  backgroundGradient: ["#fef4ec", "#faebf8", "#d9d5fd", "#cfdffd"],
  wave: "#ffffff59",
  surface: "#ffffff",
  divider: "#e4e2f5",
  text: "#0e202f",
  textMuted: "#4d596b",
  accent: "#5436dd",
  accentSurface: "#efebff",
  accentSolid: "#5436dd",
  accentGradient: ["#7657ea", "#5436dd"],
  onAccent: "#ffffff",
  fieldOutline: "#76879c",
  crisis: "#c42d3f",
  onCrisis: "#ffffff",
  danger: "#b42336",
  dangerSurface: "#fdecee",
  info: "#14677f",
  infoSurface: "#e0f4f7",
  warning: "#7a4a00",
  warningSurface: "#fff3dc",
  success: "#26703c",
  successSurface: "#e2f4e6",
  scrim: "#0f172880",
  photoBackground: "#070b14",
  onPhoto: "#ffffff",
  transparent: "transparent",
};

export const DARK_COLORS = {
  ...LIGHT_COLORS,
  background: "#0f1728",
  backgroundGradient: ["#1a1740", "#121a38", "#0f1728", "#0d1a33"],
  wave: "#b3b0fb08",
  surface: "#1a2440",
  divider: "#2c375c",
  text: "#ededed",
  textMuted: "#aebad0",
  accent: "#b3b0fb",
  accentSurface: "#272f57",
  accentSolid: "#7657ea",
  fieldOutline: "#7484a8",
  danger: "#ff9ba6",
  dangerSurface: "#43202e",
  info: "#7fd6e6",
  infoSurface: "#12394a",
  warning: "#ffd58a",
  warningSurface: "#3d3016",
  success: "#86d9a0",
  successSurface: "#173a2e",
  scrim: "#03060db3",
};

const YELLOW = "#ffff00";
const CHARCOAL = "#242127";
const NEAR_BLACK = "#1e1e1e";

export const HIGH_CONTRAST_COLORS = {
  ...DARK_COLORS,
  background: CHARCOAL,
  surface: NEAR_BLACK,
  divider: YELLOW,
  text: YELLOW,
  textMuted: YELLOW,
  accent: YELLOW,
  accentSurface: "#3a3a12",
  accentSolid: YELLOW,
  accentGradient: [YELLOW, YELLOW],
  onAccent: NEAR_BLACK,
  fieldOutline: YELLOW,
  danger: "#ffb8c0",
  dangerSurface: NEAR_BLACK,
  info: YELLOW,
  infoSurface: NEAR_BLACK,
  warning: YELLOW,
  warningSurface: NEAR_BLACK,
  success: YELLOW,
  successSurface: NEAR_BLACK,
  scrim: "#000000d9",
  onPhoto: YELLOW,
};

/** Colors of the logo and illustrations, which are equal in every theme. */
export const ARTWORK_COLORS = {
  logoGradient: LIGHT_COLORS.accentGradient,
  white: "#ffffff",
  amber: "#ffb347",
  glow: "#ffd58a",
  violet: "#8b6cf6",
  teal: "#54cfd9",
  pink: "#f5a3c0",
  green: "#6cc58d",
  face: "#2b1a70",
};

// Each entry is [surface, foreground].
export const LIGHT_HUES = {
  violet: ["#ebe6ff", "#5436dd"],
  teal: ["#dcf4f6", "#14677f"],
  blue: ["#e0ebff", "#2a54bc"],
  pink: ["#fde7f3", "#a32a6c"],
  green: ["#e2f4e6", "#26703c"],
  amber: ["#fff0d6", "#8a5200"],
  coral: ["#ffe8de", "#a8431a"],
};

export const DARK_HUES = {
  violet: ["#322d66", "#c4b8ff"],
  teal: ["#153f50", "#7fd6e6"],
  blue: ["#203669", "#9dbfff"],
  pink: ["#4a2850", "#ffa3d4"],
  green: ["#1a413b", "#86d9a0"],
  amber: ["#453a2c", "#ffcd7a"],
  coral: ["#4d2f38", "#ffab8a"],
};

export const HIGH_CONTRAST_HUES = Object.fromEntries(
  Object.keys(LIGHT_HUES).map((name) => [name, [CHARCOAL, YELLOW]])
);
