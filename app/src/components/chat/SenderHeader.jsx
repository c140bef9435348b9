import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { createThemedStyles, RADII, SIZES, SPACING } from "#styles";

import { Avatar, Tag, Text, Touchable } from "../base/index.js";
import { AVATAR_SIZE, BUBBLE_INSET } from "./metrics.js";

/**
 * The name and `time` above a group of messages, and the avatar beside its
 * first bubble. With `onPress`, they are one button.
 */
export function SenderHeader({ sender, time, onPress }) {
  const { t } = useTranslation(undefined, { keyPrefix: "chat.message" });
  const styles = useStyles();
  const Container = onPress ? Touchable : View;
  return (
    <Container
      {...(onPress && { onPress, accessibilityHint: t("profileHint") })}
      style={styles.header}
    >
      <View style={styles.details}>
        <Text
          variant="caption"
          weight="semibold"
          color={sender.id ? "text" : "textMuted"}
          style={styles.name}
        >
          {sender.display_name}
        </Text>
        {sender.role === "moderator" && (
          <Tag label={t("moderator")} tone="info" style={styles.tag} />
        )}
        <Text variant="caption" color="textMuted">
          {time}
        </Text>
      </View>
      <View style={styles.avatar}>
        <Avatar name={sender.display_name} size={AVATAR_SIZE} />
      </View>
    </Container>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: {
    maxWidth: "100%",
    alignSelf: "flex-start",
    marginBottom: -AVATAR_SIZE - 2,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.control,
  },
  details: {
    minHeight: SIZES.touchTarget,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: 6,
    marginLeft: BUBBLE_INSET - SPACING.lg,
    // The gap between groups is part of the touch target.
    paddingTop: 23,
    paddingBottom: 3,
  },
  name: { maxWidth: "100%", flexShrink: 1, fontSize: 13 },
  tag: { paddingHorizontal: SPACING.sm, paddingVertical: 0 },
  // The ring separates a pastel avatar from the pastel background.
  avatar: {
    alignSelf: "flex-start",
    borderRadius: RADII.pill,
    boxShadow: `0 0 0 1.5px ${colors.surface}`,
  },
}));
