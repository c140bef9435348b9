import Svg, { Path } from "react-native-svg";

import { ARTWORK_COLORS } from "#styles";

import { AccentGradient } from "./AccentGradient.jsx";

const HOUSE_PATH =
  "M46.2 19.1a6 6 0 0 1 7.6 0l22 18a6 6 0 0 1 2.2 4.6V67a7 7 0 0 1-7 7H46l-11.7 9.4a2 2 0 0 1-3.3-1.6V74h-2a7 7 0 0 1-7-7V41.7a6 6 0 0 1 2.2-4.6z";

/** The logo's heart, centered at (50, 53). */
export const HEART_PATH =
  "M48.7 64.5C41.5 59.5 36 54.5 36 48.2c0-4.3 3.3-7.5 7.4-7.5 2.8 0 5.2 1.5 6.6 3.9 1.4-2.4 3.8-3.9 6.6-3.9 4.1 0 7.4 3.2 7.4 7.5 0 6.3-5.5 11.3-12.7 16.3a2.3 2.3 0 0 1-2.6 0z";

/** The house-shaped speech bubble with an amber heart. */
export function Logo({ size = 36 }) {
  return (
    <AccentGradient
      aria-hidden
      colors={ARTWORK_COLORS.logoGradient}
      style={{ width: size, height: size, borderRadius: size * 0.26 }}
    >
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Path d={HOUSE_PATH} fill={ARTWORK_COLORS.white} />
        <Path d={HEART_PATH} fill={ARTWORK_COLORS.amber} />
      </Svg>
    </AccentGradient>
  );
}
