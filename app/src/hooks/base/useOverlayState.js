import { useState } from "react";

/**
 * Returns `[values, updateValues]` for the state of an overlay. The values return
 * to `initialValues` whenever `subjectId` changes, which includes closing.
 */
export function useOverlayState(subjectId, initialValues) {
  const [state, setState] = useState({ subjectId, changes: {} });
  if (state.subjectId !== subjectId) setState({ subjectId, changes: {} });

  const updateValues = (changes) =>
    setState((current) => ({
      ...current,
      changes: { ...current.changes, ...changes },
    }));

  return [{ ...initialValues, ...state.changes }, updateValues];
}
