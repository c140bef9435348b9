import { useLayoutEffect, useRef } from "react";
import { StyleSheet, View } from "react-native";

import { focusElement, getFocusedElement } from "#utils";

/**
 * A full-size layer. While `isInert`, it takes no input and is hidden from
 * assistive technology; afterward, it restores the focus that it had.
 */
export function InertView({ isInert, children }) {
  const focusedElementRef = useRef(null);

  useLayoutEffect(() => {
    if (isInert) focusedElementRef.current = getFocusedElement();
    else if (focusedElementRef.current) focusElement(focusedElementRef.current);
  }, [isInert]);

  return (
    <View
      inert={isInert}
      aria-hidden={isInert}
      collapsable={false}
      style={[StyleSheet.absoluteFill, isInert && styles.inert]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ inert: { pointerEvents: "none" } });
