import { useRef } from "react";
import { ScrollView, TextInput } from "react-native";
import { KeyboardController } from "react-native-keyboard-controller";

// Keeps the label above a focused input visible.
const LABEL_OFFSET = 32;

/**
 * The scrolling body of a Sheet or Dialog. Scrim shrinks it above the keyboard,
 * and iOS does not then scroll the focused input back into view by itself.
 */
export function OverlayScrollView(props) {
  const scrollRef = useRef(null);

  function scrollToFocusedInput() {
    if (!KeyboardController.isVisible()) return;
    const scrollView = scrollRef.current;
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      scrollView.getInnerViewRef(),
      (_left, top) =>
        scrollView.scrollTo({
          y: Math.max(0, top - LABEL_OFFSET),
          animated: false,
        })
    );
  }

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      onLayout={scrollToFocusedInput}
      {...props}
    />
  );
}
