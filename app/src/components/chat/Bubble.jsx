import { Pressable, View } from "react-native";

import { createThemedStyles, RADII, SPACING } from "#styles";

import { AccentGradient, ClampedText } from "../base/index.js";
import { PHOTO_WIDTH } from "./metrics.js";

const SENDER_CORNER_RADIUS = 4;
// Prose of the maximum length wraps to about 60 lines.
const MAX_LINE_COUNT = 100;

/** A message's surface: the elements `quote` and `photo`, then `text` or `children`. */
export function Bubble({
  isOwn,
  quote,
  photo,
  text,
  onPress,
  onLongPress,
  children,
}) {
  const styles = useStyles();
  const Surface = isOwn ? AccentGradient : View;
  return (
    // Assistive technology reaches the children, and the row's actions button.
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={onPress}
      onLongPress={onLongPress}
      style={({ pressed }) => [
        styles.frame,
        photo && styles.photoFrame,
        pressed && styles.pressed,
      ]}
    >
      <Surface style={[styles.surface, isOwn ? styles.own : styles.received]}>
        {quote}
        {photo && <View style={styles.photo}>{photo}</View>}
        {Boolean(text) && (
          <ClampedText
            text={text}
            maxLineCount={MAX_LINE_COUNT}
            color={isOwn ? "onAccent" : "text"}
            style={[styles.text, (quote || photo) && styles.followingText]}
          />
        )}
        {children}
      </Surface>
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors, elevation }) => ({
  frame: { flexShrink: 1, cursor: "auto" },
  photoFrame: { width: PHOTO_WIDTH + 2 * SPACING.xs },
  pressed: { opacity: 0.85 },
  // The clip keeps stacked combining marks off the neighboring rows.
  surface: { overflow: "hidden", borderRadius: RADII.card },
  own: { borderBottomRightRadius: SENDER_CORNER_RADIUS },
  received: {
    ...elevation,
    borderBottomLeftRadius: SENDER_CORNER_RADIUS,
    backgroundColor: colors.surface,
  },
  photo: { padding: SPACING.xs },
  text: { paddingHorizontal: 14, paddingVertical: 9, lineHeight: 22 },
  followingText: { paddingTop: 2 },
}));
