import X from "lucide-react-native/icons/x";
import { useContext } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { scheduleOnRN } from "react-native-worklets";

import { createThemedStyles, RADII, SIZES, SPACING, SPRING } from "#styles";

import { IconButton } from "../buttons/IconButton.jsx";
import { Touchable } from "../buttons/Touchable.jsx";
import { Text } from "../display/Text.jsx";
import { Overlay } from "./Overlay.jsx";
import { OverlayProgressContext } from "./OverlayFrame.jsx";
import { OverlayScrollView } from "./OverlayScrollView.jsx";
import { Scrim } from "./Scrim.jsx";

const DISMISS_DISTANCE = 80;
const DISMISS_VELOCITY = 800;

function SheetPanel({ title, footer, onClose, children }) {
  const { t } = useTranslation(undefined, { keyPrefix: "base" });
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const progress = useContext(OverlayProgressContext);
  const panelHeight = useSharedValue(useWindowDimensions().height);
  const dragOffset = useSharedValue(0);

  const dragGesture = Gesture.Pan()
    .enabled(Boolean(onClose))
    .activeOffsetY(SPACING.sm)
    .onUpdate((event) => dragOffset.set(Math.max(0, event.translationY)))
    .onEnd((event) => {
      if (
        event.translationY > DISMISS_DISTANCE ||
        event.velocityY > DISMISS_VELOCITY
      ) {
        scheduleOnRN(onClose);
      }
      // onClose may keep the sheet open, for example to confirm a discard.
      dragOffset.set(withSpring(0, SPRING));
    });
  const slideStyle = useAnimatedStyle(() => ({
    transform: [
      {
        translateY: (1 - progress.get()) * panelHeight.get() + dragOffset.get(),
      },
    ],
  }));

  return (
    <Animated.View
      onLayout={(event) => panelHeight.set(event.nativeEvent.layout.height)}
      style={[
        styles.panel,
        { paddingBottom: insets.bottom + SPACING.sm },
        slideStyle,
      ]}
    >
      <GestureDetector gesture={dragGesture}>
        <View collapsable={false}>
          {title ? (
            <View style={styles.handle} />
          ) : (
            // Switch and voice control can neither drag nor reach the scrim.
            <Touchable
              aria-label={t("close")}
              onPress={onClose}
              style={styles.handleButton}
            >
              <View style={styles.handle} />
            </Touchable>
          )}
          {Boolean(title) && (
            <View style={styles.titleRow}>
              <Text
                role="heading"
                aria-level={2}
                variant="headline"
                style={styles.title}
              >
                {title}
              </Text>
              <IconButton icon={X} label={t("close")} onPress={onClose} />
            </View>
          )}
        </View>
      </GestureDetector>
      <OverlayScrollView contentContainerStyle={styles.content}>
        {children}
      </OverlayScrollView>
      {footer && <View style={[styles.content, styles.footer]}>{footer}</View>}
    </Animated.View>
  );
}

/**
 * The bottom sheet. `title` adds a heading and a Close button; without one, pass
 * `label`. `children` scroll, and `footer` stays above the keyboard.
 */
export function Sheet({ isOpen, layer, label, ...panelProps }) {
  const { title, onClose } = panelProps;
  return (
    <Overlay
      isOpen={isOpen}
      layer={layer}
      label={label ?? title}
      onClose={onClose}
      isAnimated
    >
      <Scrim onPress={onClose} justifyContent="flex-end">
        <SheetPanel {...panelProps} />
      </Scrim>
    </Overlay>
  );
}

const useStyles = createThemedStyles(({ colors, elevation }) => ({
  panel: {
    ...elevation,
    width: "100%",
    maxWidth: SIZES.column,
    flexShrink: 1,
    borderBottomWidth: 0,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.surface,
  },
  handle: {
    width: 40,
    height: 4,
    alignSelf: "center",
    marginVertical: SPACING.md,
    borderRadius: RADII.pill,
    backgroundColor: colors.divider,
  },
  handleButton: {
    height: SIZES.touchTarget,
    alignSelf: "center",
    justifyContent: "center",
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.control,
  },
  titleRow: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: 20,
    paddingRight: 10,
  },
  title: { flex: 1, paddingVertical: SPACING.sm },
  content: {
    gap: SPACING.md,
    paddingHorizontal: 20,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.lg,
  },
  footer: {
    paddingTop: SPACING.md,
    paddingBottom: SPACING.sm,
    borderTopWidth: 1,
    borderColor: colors.divider,
  },
}));
