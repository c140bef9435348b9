import { useEffect, useEffectEvent } from "react";

/** Calls `effect(value)` once `value` has been unchanged for `delayMs`. */
export function useDebouncedEffect(effect, value, delayMs) {
  const runEffect = useEffectEvent(effect);
  useEffect(() => {
    const timeoutId = setTimeout(() => runEffect(value), delayMs);
    return () => clearTimeout(timeoutId);
  }, [value, delayMs]);
}
