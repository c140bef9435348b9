import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

import { Text } from "../display/Text.jsx";

/** Text that screen readers announce when the string `children` appears or changes. */
export function LiveText({ children, ...props }) {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(children);
  }, [children]);
  return (
    <Text role="alert" {...props}>
      {children}
    </Text>
  );
}
