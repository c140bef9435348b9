import { useMutation } from "@tanstack/react-query";
import { useEffect } from "react";

/**
 * A mutation that resets whenever `subjectId` changes. The callbacks in `options`
 * still run after a reset; those passed to `mutate` do not.
 */
export function useOverlayMutation(subjectId, options) {
  const mutation = useMutation(options);
  const { reset } = mutation;
  useEffect(() => reset, [subjectId, reset]);
  return mutation;
}
