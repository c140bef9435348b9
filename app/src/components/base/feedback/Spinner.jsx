import { ActivityIndicator } from "react-native";

import { useTheme } from "#styles";

/** A decorative activity indicator. `color` is a token name. */
export function Spinner({ color = "accent", style }) {
  const { colors } = useTheme();
  return <ActivityIndicator aria-hidden color={colors[color]} style={style} />;
}
