export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };

export const RADII = {
  control: 12,
  card: 16,
  header: 20,
  dialog: 24,
  sheet: 32,
  pill: 999,
};

export const SIZES = {
  touchTarget: 44,
  button: 52,
  header: 64,
  crisisButton: 88,
  column: 560,
};

/** Limits text scaling inside fixed-size chrome: headers, tabs and badges. */
export const MAX_CHROME_FONT_SCALE = 1.3;

/** Headings scale less than body text, as the platforms' own type styles do. */
export const MAX_FONT_SCALES = { display: 1.4, headline: 1.5, title: 1.7 };

export const FONTS = {
  regular: "Inter_400Regular",
  medium: "Inter_500Medium",
  semibold: "Inter_600SemiBold",
};

export const TYPOGRAPHY = {
  display: { fontFamily: FONTS.semibold, fontSize: 32, lineHeight: 38 },
  headline: { fontFamily: FONTS.semibold, fontSize: 24, lineHeight: 30 },
  title: { fontFamily: FONTS.semibold, fontSize: 20, lineHeight: 24 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 24 },
  secondary: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 21 },
  caption: { fontFamily: FONTS.regular, fontSize: 12, lineHeight: 18 },
};

/** A critically damped spring. Reanimated skips it under reduced motion. */
export const SPRING = {
  duration: 220,
  dampingRatio: 1,
  overshootClamping: true,
};
