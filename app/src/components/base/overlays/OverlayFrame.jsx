import {
  createContext,
  useContext,
  useEffect,
  useEffectEvent,
  useRef,
} from "react";
import { StyleSheet, View } from "react-native";
import { useSharedValue, withSpring } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { SPRING } from "#styles";
import { focusElement, subscribeToDismissKey } from "#utils";

import { DoubleTapGuard } from "./DoubleTapGuard.jsx";
import { InertView } from "./InertView.jsx";
import {
  OverlayRegistryContext,
  OverlayStackContext,
} from "./OverlayProvider.jsx";

/** A shared value that runs from 0 (closed) to 1 (open). */
export const OverlayProgressContext = createContext(null);

/** The part of an Overlay inside the portal host: transition, focus and keys. */
export function OverlayFrame({
  id,
  label,
  resetKey,
  isAnimated,
  onClose,
  onExited,
  children,
}) {
  const stack = useContext(OverlayStackContext);
  const isStale = useContext(OverlayRegistryContext).resetKey !== resetKey;
  const isOpen = stack.some((entry) => entry.id === id);
  const isTopmost = !isStale && stack.at(-1)?.id === id;
  const dialogRef = useRef(null);
  const progress = useSharedValue(0);
  const handleDismissKey = useEffectEvent(() => onClose?.());

  useEffect(() => {
    progress.set(
      withSpring(isOpen ? 1 : 0, SPRING, (isFinished) => {
        if (isFinished && !isOpen) scheduleOnRN(onExited);
      })
    );
  }, [isOpen, onExited, progress]);

  useEffect(() => {
    if (!isTopmost) return;
    focusElement(dialogRef.current);
    return subscribeToDismissKey(() => handleDismissKey());
  }, [isTopmost]);

  if (isStale || !(isOpen || isAnimated)) return null;
  return (
    <InertView isInert={!isTopmost}>
      <View
        ref={dialogRef}
        role="dialog"
        aria-label={label}
        tabIndex={-1}
        onAccessibilityEscape={onClose}
        style={styles.dialog}
      >
        <OverlayProgressContext value={progress}>
          {children}
        </OverlayProgressContext>
        {isOpen && <DoubleTapGuard />}
      </View>
    </InertView>
  );
}

const styles = StyleSheet.create({
  dialog: {
    flex: 1,
    overflow: "hidden",
    outlineStyle: "solid",
    outlineWidth: 0,
  },
});
