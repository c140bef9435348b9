import { PortalProvider } from "@gorhom/portal";
import { createContext, useCallback, useMemo, useState } from "react";

// Portal host names, from bottom to top.
const LAYERS = ["overlay", "lock", "crisis"];

export const OverlayRegistryContext = createContext(null);

/** The open overlays as {id, layer}, from bottom to top. */
export const OverlayStackContext = createContext([]);

/**
 * Tracks the open overlays. Content created under another `resetKey` is dropped
 * in the same render, so it never renders against the next session's state.
 */
export function OverlayProvider({ resetKey, children }) {
  const [stack, setStack] = useState([]);

  const registerOverlay = useCallback((overlay) => {
    setStack((entries) =>
      LAYERS.flatMap((layer) =>
        [...entries, overlay].filter((entry) => entry.layer === layer)
      )
    );
    return () =>
      setStack((entries) => entries.filter((entry) => entry !== overlay));
  }, []);
  const registry = useMemo(
    () => ({ registerOverlay, resetKey }),
    [registerOverlay, resetKey]
  );

  return (
    <OverlayRegistryContext value={registry}>
      <OverlayStackContext value={stack}>
        <PortalProvider shouldAddRootHost={false}>{children}</PortalProvider>
      </OverlayStackContext>
    </OverlayRegistryContext>
  );
}
