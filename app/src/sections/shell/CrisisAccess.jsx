import { PortalHost } from "@gorhom/portal";
import { useMemo, useState } from "react";

import { CrisisButton } from "#components";
import { CrisisSheetContext } from "#hooks";
import { CrisisSheet } from "#sheets";

/** Renders the crisis sheet and the one 988 button above `children`. */
export function CrisisAccess({ children }) {
  const [isOpen, setIsOpen] = useState(false);
  const actions = useMemo(
    () => ({ openCrisisSheet: () => setIsOpen(true) }),
    []
  );
  return (
    <CrisisSheetContext value={actions}>
      {children}
      <PortalHost name="crisis" />
      <CrisisSheet isOpen={isOpen} onClose={() => setIsOpen(false)} />
      <CrisisButton onPress={actions.openCrisisSheet} />
    </CrisisSheetContext>
  );
}
