import { View } from "react-native";

import { createThemedStyles, RADII, SPACING } from "#styles";

import { Text } from "../base/index.js";

/** The dashed outline with `text` that replaces a message without content. */
export function MessagePlaceholder({ text }) {
  const styles = useStyles();
  return (
    <View style={styles.outline}>
      <Text variant="secondary" color="textMuted">
        {text}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  outline: {
    maxWidth: "96%",
    marginVertical: 2,
    paddingHorizontal: 13,
    paddingVertical: SPACING.sm,
    borderWidth: 1,
    borderStyle: "dashed",
    borderColor: colors.fieldOutline,
    borderRadius: RADII.card,
  },
}));
