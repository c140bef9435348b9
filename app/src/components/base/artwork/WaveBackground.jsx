import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet } from "react-native";
import Svg, { Circle, G, Path } from "react-native-svg";

import { useTheme } from "#styles";

/** Fills its parent with the pastel waves. High contrast has no artwork. */
export function WaveBackground() {
  const { colors, isHighContrast } = useTheme();
  if (isHighContrast) return null;
  return (
    <LinearGradient
      aria-hidden
      colors={colors.backgroundGradient}
      start={[0, 0.1]}
      end={[1, 0.8]}
      style={styles.layer}
    >
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 390 844"
        preserveAspectRatio="none"
      >
        <G fill={colors.wave} stroke={colors.wave}>
          <Path d="M-2 466C70 420 120 476 190 472 270 466 310 356 392 394V846H-2Z" />
          <Path d="M-2 644C90 668 170 646 240 626 300 608 350 606 392 620V846H-2Z" />
        </G>
      </Svg>
      <Svg width="100%" height="100%" style={styles.layer}>
        <G fill={colors.wave}>
          <Circle cx="86%" cy="21%" r={34} />
          <Circle cx="18%" cy="20%" r={6} />
          <Circle cx="10%" cy="42%" r={18} />
        </G>
      </Svg>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  layer: { position: "absolute", inset: 0, pointerEvents: "none" },
});
