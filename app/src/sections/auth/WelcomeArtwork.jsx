import { useId } from "react";
import { StyleSheet, View } from "react-native";
import Svg, {
  Circle,
  Defs,
  G,
  Path,
  RadialGradient,
  Rect,
  Stop,
} from "react-native-svg";

import { HEART_PATH } from "#components";
import { ARTWORK_COLORS, useTheme } from "#styles";

const { amber, face, glow, green, pink, teal, violet, white } = ARTWORK_COLORS;
const FLOOR_Y = 206;

function Person({ x, scale, tilt, color }) {
  return (
    <G transform={`translate(${x} ${FLOOR_Y}) scale(${scale})`}>
      <Path d="M-36 0C-36-30-22-48 0-48S36-30 36 0Z" fill={color} />
      <G transform={`rotate(${tilt} 0 -46)`}>
        <Circle cy={-70} r={19} fill={color} />
        <Path
          d="M-11-72q3.5 3.5 7 0M4-72q3.5 3.5 7 0M-5-63q5 4.5 10 0"
          fill="none"
          stroke={face}
          strokeWidth={1.8}
          strokeLinecap="round"
        />
      </G>
    </G>
  );
}

function Plant({ x, scaleX }) {
  return (
    <G transform={`translate(${x} ${FLOOR_Y}) scale(${scaleX} 1)`}>
      <Path
        d="M0-18C-14-22-17-33-15-42-5-39 0-30 0-18ZM0-18C-3-34 2-47 11-54 16-41 12-26 0-18Z"
        fill={green}
      />
      <Path d="M-11-19H11L8 0H-8Z" fill={amber} />
    </G>
  );
}

/** Three people on a porch under a glowing heart. Absent in high contrast. */
export function WelcomeArtwork() {
  const { colors, dark, isHighContrast } = useTheme();
  const glowId = useId();
  if (isHighContrast) return null;
  return (
    <View aria-hidden style={styles.frame}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 320 228"
        style={StyleSheet.absoluteFill}
      >
        <Defs>
          <RadialGradient id={glowId}>
            <Stop offset={0} stopColor={glow} stopOpacity={dark ? 0.5 : 0.9} />
            <Stop offset={1} stopColor={glow} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Path
          d="M44 78 160 10 276 78V206H44Z"
          fill={white}
          opacity={dark ? 0.07 : 0.65}
        />
        <Circle cx={160} cy={70} r={66} fill={`url(#${glowId})`} />
        <Path
          d={HEART_PATH}
          fill={amber}
          transform="translate(85 -11) scale(1.5)"
        />
        <Path
          d="M26 87 160 9 294 87"
          fill="none"
          stroke={colors.accentSolid}
          strokeWidth={8}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Person x={100} scale={0.95} tilt={9} color={teal} />
        <Person x={220} scale={0.95} tilt={-9} color={pink} />
        <Person x={160} scale={1.1} tilt={0} color={violet} />
        <Plant x={24} scaleX={-1} />
        <Plant x={296} scaleX={1} />
        <G fill={colors.accentSolid}>
          <Rect x={4} y={FLOOR_Y} width={312} height={8} rx={4} />
          <Rect
            x={104}
            y={220}
            width={112}
            height={7}
            rx={3.5}
            opacity={0.35}
          />
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, minHeight: 96, maxHeight: 250 },
});
