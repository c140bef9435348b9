import { usePortal } from "@gorhom/portal";
import {
  NavigationContext,
  NavigationRouteContext,
} from "@react-navigation/native";
import { useCallback, useContext, useId, useLayoutEffect, useRef } from "react";
import { KeyboardController } from "react-native-keyboard-controller";

import { dismissToast } from "#utils";
import { OverlayFrame } from "./OverlayFrame.jsx";
import { OverlayRegistryContext } from "./OverlayProvider.jsx";

/**
 * A full-window dialog named `label`, above the screens and beneath the 988
 * button. `layer` is "overlay", "lock" or "crisis". Escape and Android back call
 * `onClose`. With `isAnimated`, the last open `children` stay mounted during the
 * exit transition. Of the caller's contexts, only navigation and route are kept.
 */
export function Overlay({
  isOpen,
  layer = "overlay",
  children,
  ...frameProps
}) {
  const id = useId();
  const { addPortal, removePortal } = usePortal(layer);
  const { registerOverlay, resetKey } = useContext(OverlayRegistryContext);
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);
  const isOpenRef = useRef(isOpen);

  // The exit callback crosses threads, so it can arrive after a reopening.
  const handleExited = useCallback(() => {
    if (!isOpenRef.current) removePortal(id);
  }, [id, removePortal]);

  useLayoutEffect(() => {
    isOpenRef.current = isOpen;
    if (!isOpen) return;
    KeyboardController.dismiss();
    dismissToast();
    return registerOverlay({ id, layer });
  }, [id, isOpen, layer, registerOverlay]);

  // <Portal> updates in a passive effect, which resets the caret of a controlled
  // TextInput. A layout effect updates the host within the same event.
  useLayoutEffect(() => {
    if (!isOpen) return;
    addPortal(
      id,
      <OverlayFrame
        key={id}
        id={id}
        resetKey={resetKey}
        onExited={handleExited}
        {...frameProps}
      >
        <NavigationContext value={navigation}>
          <NavigationRouteContext value={route}>
            {children}
          </NavigationRouteContext>
        </NavigationContext>
      </OverlayFrame>
    );
  });

  useLayoutEffect(() => () => removePortal(id), [id, removePortal]);

  return null;
}
