import { View } from "react-native";

import { createThemedStyles, RADII, SPACING } from "#styles";

import { Text } from "../base/display/Text.jsx";

/** A tinted quotation: the author's `name`, an optional `caption`, then `children`. */
export function MessagePanel({ name, caption, children, style }) {
  const styles = useStyles();
  return (
    <View style={[styles.panel, style]}>
      <Text variant="caption" color="textMuted">
        <Text variant="secondary" weight="semibold">
          {name}
        </Text>
        {Boolean(caption) && ` ${caption}`}
      </Text>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, outline }) => ({
  panel: {
    ...outline,
    gap: 2,
    paddingHorizontal: SPACING.md,
    paddingVertical: 10,
    borderRadius: RADII.control,
    backgroundColor: colors.accentSurface,
    // Clips stacked combining marks.
    overflow: "hidden",
  },
}));
