import { LinearGradient } from "expo-linear-gradient";

import { useTheme } from "#styles";

/** A View filled with the diagonal accent gradient. Its text uses `onAccent`. */
export function AccentGradient(props) {
  const { colors } = useTheme();
  return (
    <LinearGradient
      colors={colors.accentGradient}
      start={[0, 0]}
      end={[1, 1]}
      {...props}
    />
  );
}
