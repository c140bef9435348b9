import { StyleSheet } from "react-native";

import { RADII, SIZES } from "#styles";

import { AccentGradient } from "../artwork/AccentGradient.jsx";
import { Icon } from "../display/Icon.jsx";
import { Touchable } from "./Touchable.jsx";

/** An icon-only button named by `label`. `isFilled` adds a gradient disc. */
export function IconButton({ icon, label, color, isFilled, style, ...props }) {
  return (
    <Touchable aria-label={label} style={[styles.button, style]} {...props}>
      {isFilled && <AccentGradient style={styles.fill} />}
      <Icon icon={icon} color={isFilled ? "onAccent" : color} size={24} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.pill,
  },
  fill: { position: "absolute", inset: 2, borderRadius: RADII.pill },
});
