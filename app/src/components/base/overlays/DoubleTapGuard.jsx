import { useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";

import { getRecentPressPosition } from "#utils";

const DURATION_MS = 500;
const RADIUS = 48;

/**
 * Covers the position of the press that opened an overlay for DURATION_MS, so the
 * second tap of a double tap activates nothing. Taps elsewhere and keys still work.
 */
export function DoubleTapGuard() {
  const [position, setPosition] = useState(getRecentPressPosition);

  useEffect(() => {
    if (!position) return;
    const timer = setTimeout(() => setPosition(null), DURATION_MS);
    return () => clearTimeout(timer);
  }, [position]);

  if (!position) return null;
  return (
    <View
      testID="double-tap-guard"
      // A flattened view is not a touch target.
      collapsable={false}
      style={[
        styles.guard,
        { left: position.x - RADIUS, top: position.y - RADIUS },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  guard: {
    position: "absolute",
    width: 2 * RADIUS,
    height: 2 * RADIUS,
    userSelect: "none",
  },
});
