import { useEffect } from "react";

import { announceText } from "#utils";

import { Text } from "../display/Text.jsx";

/** Text that screen readers announce when the string `children` appears or changes. */
export function LiveText({ children, ...props }) {
  useEffect(() => {
    announceText(children);
  }, [children]);
  return (
    <Text role="alert" {...props}>
      {children}
    </Text>
  );
}
