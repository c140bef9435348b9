import { Text as NativeText } from "react-native";

import { FONTS, TYPOGRAPHY, useTheme } from "#styles";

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
