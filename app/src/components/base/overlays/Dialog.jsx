import { useContext } from "react";
import { useWindowDimensions, View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { createThemedStyles, RADII, SPACING } from "#styles";

import { IconTile } from "../display/IconTile.jsx";
import { Text } from "../display/Text.jsx";
import { Overlay } from "./Overlay.jsx";
import { OverlayProgressContext } from "./OverlayFrame.jsx";
import { OverlayScrollView } from "./OverlayScrollView.jsx";
import { Scrim } from "./Scrim.jsx";

// In a shorter window, the icon would push the buttons out of view.
const MIN_WINDOW_HEIGHT_FOR_ICON = 640;

function DialogPanel({ icon, tone, title, message, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const progress = useContext(OverlayProgressContext);
  const zoomStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ scale: 0.94 + 0.06 * progress.get() }],
  }));
  return (
    <Animated.View
      style={[
        styles.panel,
        { marginBottom: insets.bottom + SPACING.xl },
        zoomStyle,
      ]}
    >
      <OverlayScrollView contentContainerStyle={styles.content}>
        <View style={styles.summary}>
          {icon && height >= MIN_WINDOW_HEIGHT_FOR_ICON && (
            <View style={styles.icon}>
              <IconTile icon={icon} tone={tone} size={56} isRound />
            </View>
          )}
          <Text role="heading" aria-level={2} variant="title" align="center">
            {title}
          </Text>
          {Boolean(message) && (
            <Text color="textMuted" align="center">
              {message}
            </Text>
          )}
        </View>
        {children}
      </OverlayScrollView>
    </Animated.View>
  );
}

/** The centered dialog: `icon` in `tone`, `title`, `message`, then `children`. */
export function Dialog({ isOpen, onClose, ...panelProps }) {
  return (
    <Overlay
      isOpen={isOpen}
      label={panelProps.title}
      onClose={onClose}
      isAnimated
    >
      <Scrim onPress={onClose} justifyContent="center">
        <DialogPanel {...panelProps} />
      </Scrim>
    </Overlay>
  );
}

const useStyles = createThemedStyles(({ colors, elevation }) => ({
  panel: {
    ...elevation,
    width: "92%",
    maxWidth: 400,
    flexShrink: 1,
    borderRadius: RADII.dialog,
    backgroundColor: colors.surface,
  },
  content: {
    gap: SPACING.md,
    paddingHorizontal: 20,
    paddingVertical: SPACING.xl,
  },
  summary: { gap: SPACING.sm, marginBottom: SPACING.xs },
  icon: { alignSelf: "center", marginBottom: SPACING.sm },
}));
