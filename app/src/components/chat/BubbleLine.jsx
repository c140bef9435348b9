import Ellipsis from "lucide-react-native/icons/ellipsis";
import { StyleSheet, View } from "react-native";

import { RADII, SIZES, SPACING } from "#styles";

import { Icon, Touchable } from "../base/index.js";

const BUBBLE_MARGIN = 2;

/** A bubble, as `children`, beside the button `actionsLabel` that opens its actions. */
export function BubbleLine({ isOwn, actionsLabel, onOpenActions, children }) {
  return (
    <View style={[styles.line, isOwn && styles.reversed]}>
      {children}
      <Touchable
        aria-label={actionsLabel}
        onPress={onOpenActions}
        style={[styles.button, isOwn && styles.reversed]}
      >
        <Icon icon={Ellipsis} color="fieldOutline" size={16} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    alignSelf: "stretch",
    flexDirection: "row",
    alignItems: "center",
    paddingVertical: BUBBLE_MARGIN,
  },
  button: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    marginVertical: -BUBBLE_MARGIN,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.control,
  },
  reversed: { flexDirection: "row-reverse" },
});
