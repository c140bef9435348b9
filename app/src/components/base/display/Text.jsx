import { Text as NativeText } from "react-native";

import { FONTS, MAX_FONT_SCALES, TYPOGRAPHY, useTheme } from "#styles";

/** Themed text. `variant`, `weight` and `color` are token names. */
export function Text({
  variant = "body",
  weight,
  color = "text",
  align,
  style,
  ...props
}) {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      {...props}
      style={[
        TYPOGRAPHY[variant],
        { color: colors[color], textAlign: align },
        weight && { fontFamily: FONTS[weight] },
        style,
      ]}
    />
  );
}
