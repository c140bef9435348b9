import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { RADII, SPACING, useTheme } from "#styles";
import { formatMessagePreview } from "#utils";

import { Text, Touchable } from "../base/index.js";

/**
 * The original `message` at the top of a reply's bubble. `status` is loading,
 * available or unavailable; all three have one height.
 */
export function Quote({ status, message, isOwn, onPress, onLongPress }) {
  const { t } = useTranslation(undefined, { keyPrefix: "chat.quote" });
  const { colors } = useTheme();
  const accentColor = isOwn ? "onAccent" : "accent";
  const name = message?.sender.display_name;
  const preview = message ? formatMessagePreview(message) : t(status);
  const Container = message ? Touchable : View;
  const buttonProps = message && {
    "aria-label": t("name", { name, preview }),
    onPress,
    onLongPress,
  };
  return (
    <Container {...buttonProps} style={styles.quote}>
      <View style={[styles.texts, { borderColor: colors[accentColor] }]}>
        {message && (
          <Text
            variant="caption"
            weight="semibold"
            color={accentColor}
            numberOfLines={1}
            style={styles.text}
          >
            {name}
          </Text>
        )}
        <Text
          variant="caption"
          color={isOwn ? "onAccent" : "textMuted"}
          numberOfLines={1}
          style={styles.text}
        >
          {preview}
        </Text>
      </View>
    </Container>
  );
}

const styles = StyleSheet.create({
  quote: {
    paddingHorizontal: 14,
    paddingTop: 10,
    paddingBottom: SPACING.xs,
    borderRadius: RADII.card,
    outlineOffset: -2,
  },
  texts: {
    minHeight: 36,
    justifyContent: "center",
    paddingLeft: SPACING.sm,
    borderLeftWidth: 3,
  },
  text: { fontSize: 13 },
});
