import { MAX_UNREAD_COUNT } from "@porchside/common";
import { View } from "react-native";

import { createThemedStyles, MAX_CHROME_FONT_SCALE, RADII } from "#styles";

import { Text } from "./Text.jsx";

/** Shows `count` up to "99+", and nothing for zero. */
export function CountBadge({ count, style }) {
  const styles = useStyles();
  if (!count) return null;
  return (
    <View style={[styles.badge, style]}>
      <Text
        variant="caption"
        weight="semibold"
        color="onAccent"
        maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
      >
        {count < MAX_UNREAD_COUNT ? count : `${MAX_UNREAD_COUNT - 1}+`}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  badge: {
    minWidth: 22,
    minHeight: 22,
    paddingHorizontal: 6,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.pill,
    backgroundColor: colors.accentSolid,
  },
}));
