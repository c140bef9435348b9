import { useContext } from "react";

import { InertView } from "./InertView.jsx";
import { OverlayStackContext } from "./OverlayProvider.jsx";

/** The content beneath all overlays, inert while any of them is open. */
export function BaseLayer({ children }) {
  const stack = useContext(OverlayStackContext);
  return <InertView isInert={stack.length > 0}>{children}</InertView>;
}
