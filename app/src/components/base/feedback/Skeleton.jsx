import { useEffect } from "react";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";

import { RADII, useTheme } from "#styles";

const PULSE_DURATION_MS = 900;

/** A pulsing placeholder shape. */
export function Skeleton({ width, height = 14, radius = RADII.card, style }) {
  const { colors, isHighContrast } = useTheme();
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(
      withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true)
    );
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  const backgroundColor = isHighContrast
    ? colors.accentSurface
    : colors.divider;
  return (
    <Animated.View
      style={[
        { width, height, borderRadius: radius, backgroundColor },
        pulseStyle,
        style,
      ]}
    />
  );
}
