import { View } from "react-native";

import { useTheme } from "#styles";

/** A decorative lucide `icon`. `color` is a token name. */
export function Icon({ icon: Glyph, color = "text", size = 22 }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} />
    </View>
  );
}
