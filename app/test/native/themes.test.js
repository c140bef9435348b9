import { THEMES } from "../../src/styles/themes.js";

const MIN_TEXT_CONTRAST = 4.5;

// WCAG 2.2 relative luminance of "#rrggbb".
function calculateLuminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map((digits) => {
    const channel = parseInt(digits, 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(colorPair) {
  const luminances = colorPair.map((color) => calculateLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

// axe cannot measure text on a gradient, so the tokens are checked directly.
test.each(Object.entries(THEMES))(
  "the %s theme's text meets WCAG AA contrast",
  (_, { colors, tones }) => {
    const backgrounds = [
      colors.background,
      colors.surface,
      colors.accentSurface,
      ...colors.backgroundGradient,
    ];
    const colorPairs = [
      ...["text", "textMuted", "accent", "danger"].flatMap((name) =>
        backgrounds.map((background) => [colors[name], background])
      ),
      ...[colors.accentSolid, ...colors.accentGradient].map((fill) => [
        colors.onAccent,
        fill,
      ]),
      ...Object.values(tones).map(Object.values),
      [colors.onCrisis, colors.crisis],
    ];
    expect(
      colorPairs.filter((pair) => calculateContrast(pair) < MIN_TEXT_CONTRAST)
    ).toEqual([]);
  }
);
