import { createContext, useContext } from "react";

export const CrisisSheetContext = createContext(null);

/** Returns `{openCrisisSheet}`. Opening needs no network and is never recorded. */
export function useCrisisSheet() {
  return useContext(CrisisSheetContext);
}
