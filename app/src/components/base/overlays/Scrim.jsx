import { useContext } from "react";
import { Pressable, StyleSheet } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { createThemedStyles, SIZES } from "#styles";

import { OverlayProgressContext } from "./OverlayFrame.jsx";

/** Dims the window, and lays `children` out between the header and the keyboard. */
export function Scrim({ onPress, justifyContent, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const progress = useContext(OverlayProgressContext);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the safe area that `children` pad.
      keyboardVerticalOffset={-insets.bottom}
      style={[
        styles.area,
        { justifyContent, paddingTop: insets.top + SIZES.header },
      ]}
    >
      <Animated.View aria-hidden style={[styles.scrim, fadeStyle]}>
        <Pressable
          tabIndex={-1}
          onPress={() => onPress?.()}
          style={StyleSheet.absoluteFill}
        />
      </Animated.View>
      {children}
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  area: { flex: 1, alignItems: "center" },
  scrim: { position: "absolute", inset: 0, backgroundColor: colors.scrim },
}));
