import Svg, { Path } from "react-native-svg";

import { ARTWORK_COLORS } from "#styles";

import { AccentGradient } from "./AccentGradient.jsx";

/** The house-shaped speech bubble with an amber heart. */
export function Logo({ size = 36 }) {
  return (
    <AccentGradient
      aria-hidden
      colors={ARTWORK_COLORS.logoGradient}
      style={{ width: size, height: size, borderRadius: size * 0.28 }}
    >
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Path
          d="M50 20 77 41V71H43L29 82V71H23V41Z"
          fill={ARTWORK_COLORS.white}
          stroke={ARTWORK_COLORS.white}
          strokeWidth={7}
          strokeLinejoin="round"
        />
        <Path
          d="M50 64C42 58 36 53 36 47A7.5 7.5 0 0 1 50 43.5 7.5 7.5 0 0 1 64 47C64 53 58 58 50 64Z"
          fill={ARTWORK_COLORS.amber}
        />
      </Svg>
    </AccentGradient>
  );
}
