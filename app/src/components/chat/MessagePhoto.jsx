import EyeOff from "lucide-react-native/icons/eye-off";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { createThemedStyles, RADII, SPACING } from "#styles";

import { Icon, Text, Touchable } from "../base/index.js";
import { PHOTO_WIDTH } from "./metrics.js";
import { PhotoImage } from "./PhotoImage.jsx";

// A panorama or a long screenshot is cropped; the viewer shows all of it.
const MIN_ASPECT_RATIO = 3 / 4;
const MAX_ASPECT_RATIO = 2;
const CONCEALED_BLUR_RADIUS = 60;

function PhotoButton({
  source,
  width,
  height,
  isConcealed,
  onReveal,
  onPress,
  onLongPress,
  style,
}) {
  const { t } = useTranslation(undefined, { keyPrefix: "chat.photo" });
  const styles = useStyles();
  const [attempt, setAttempt] = useState({ number: 0, hasFailed: false });
  const aspectRatio = Math.min(
    Math.max(width / height, MIN_ASPECT_RATIO),
    MAX_ASPECT_RATIO
  );

  function getAction() {
    if (isConcealed) return { "aria-label": t("reveal"), onPress: onReveal };
    if (!attempt.hasFailed) return { "aria-label": t("open"), onPress };
    return {
      "aria-label": t("retry"),
      onPress: () => setAttempt({ number: attempt.number + 1 }),
    };
  }

  return (
    <Touchable
      {...getAction()}
      onLongPress={onLongPress}
      style={[styles.frame, { aspectRatio }, style]}
    >
      <PhotoImage
        key={attempt.number}
        source={source}
        color={isConcealed ? "transparent" : "textMuted"}
        failureText={t("retry")}
        blurRadius={isConcealed ? CONCEALED_BLUR_RADIUS : 0}
        onError={() => setAttempt({ ...attempt, hasFailed: true })}
      />
      {isConcealed && (
        <View style={styles.cover}>
          <View style={styles.prompt}>
            <Icon icon={EyeOff} color="accent" size={18} />
            <Text
              variant="secondary"
              weight="semibold"
              color="accent"
              style={styles.promptText}
            >
              {t("reveal")}
            </Text>
          </View>
        </View>
      )}
    </Touchable>
  );
}

/**
 * A photo in a frame sized by its stored `width` and `height`. While
 * `isConcealed`, it is blurred and a press calls `onReveal`, not `onPress`.
 */
export function MessagePhoto(props) {
  // The key resets the load state in a recycled cell.
  return <PhotoButton key={props.source?.uri} {...props} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    width: PHOTO_WIDTH,
    maxWidth: "100%",
    overflow: "hidden",
    borderRadius: RADII.control,
    backgroundColor: colors.accentSurface,
  },
  cover: {
    position: "absolute",
    inset: 0,
    alignItems: "center",
    justifyContent: "center",
    padding: SPACING.sm,
    backgroundColor: colors.scrim,
  },
  prompt: {
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.header,
    backgroundColor: colors.surface,
  },
  promptText: { flexShrink: 1 },
}));
