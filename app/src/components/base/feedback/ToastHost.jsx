import { useEffect } from "react";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import Animated, { FadeInDown } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useStore } from "zustand";

import { createThemedStyles, RADII, SIZES, SPACING } from "#styles";
import { dismissToast, toastStore } from "#utils";

import { LiveText } from "./LiveText.jsx";

const BASE_DURATION_MS = 3000;
const DURATION_PER_CHARACTER_MS = 50;
// Clears the tab bar and a sheet's footer.
const MIN_BOTTOM_OFFSET = 96;

/** Shows the toast of showToast above the composer and the keyboard. */
export function ToastHost() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { toast, composerHeight } = useStore(toastStore);
  const bottom = Math.max(
    insets.bottom + MIN_BOTTOM_OFFSET,
    composerHeight + SPACING.lg
  );

  useEffect(() => {
    if (!toast) return;
    const timeoutId = setTimeout(
      dismissToast,
      BASE_DURATION_MS + toast.message.length * DURATION_PER_CHARACTER_MS
    );
    return () => clearTimeout(timeoutId);
  }, [toast]);

  return (
    <KeyboardStickyView
      offset={{ opened: insets.bottom }}
      style={[styles.host, { bottom }]}
    >
      {toast && (
        <Animated.View
          key={toast.message}
          entering={FadeInDown}
          style={styles.toast}
        >
          <LiveText
            variant="secondary"
            weight="medium"
            color="surface"
            align="center"
          >
            {toast.message}
          </LiveText>
        </Animated.View>
      )}
    </KeyboardStickyView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  host: {
    position: "absolute",
    left: SPACING.xl,
    right: SPACING.xl,
    alignItems: "center",
    pointerEvents: "none",
  },
  toast: {
    maxWidth: SIZES.column,
    paddingHorizontal: 20,
    paddingVertical: SPACING.md,
    borderRadius: RADII.dialog,
    backgroundColor: colors.text,
  },
}));
