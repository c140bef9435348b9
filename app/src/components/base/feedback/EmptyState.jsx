import { View } from "react-native";

import { createThemedStyles, RADII, SPACING } from "#styles";

import { IconTile } from "../display/IconTile.jsx";
import { Text } from "../display/Text.jsx";
import { LiveText } from "./LiveText.jsx";

/** An icon circle, a title and one line, with optional actions as `children`. */
export function EmptyState({ icon, tone, title, message, isLive, children }) {
  const styles = useStyles();
  const Message = isLive ? LiveText : Text;
  return (
    <View style={styles.container}>
      <View style={styles.ring}>
        <IconTile icon={icon} tone={tone} size={72} isRound />
      </View>
      <Text role="heading" aria-level={2} variant="title" align="center">
        {title}
      </Text>
      <Message color="textMuted" align="center" style={styles.message}>
        {message}
      </Message>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, elevation }) => ({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.sm,
    padding: SPACING.xl,
  },
  ring: {
    ...elevation,
    marginBottom: SPACING.md,
    padding: SPACING.sm,
    borderRadius: RADII.pill,
    backgroundColor: colors.surface,
  },
  message: { width: "100%", maxWidth: 320 },
  actions: { minWidth: 180, marginTop: SPACING.md, gap: SPACING.sm },
}));
