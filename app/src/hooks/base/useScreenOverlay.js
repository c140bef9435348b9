import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState } from "react";

/**
 * Returns `[subject, openOverlay, closeOverlay]`. The subject becomes null when
 * the screen loses focus, because an overlay would stay above the next screen.
 */
export function useScreenOverlay() {
  const [subject, setSubject] = useState(null);
  const closeOverlay = useCallback(() => setSubject(null), []);
  useFocusEffect(useCallback(() => closeOverlay, [closeOverlay]));
  return [subject, setSubject, closeOverlay];
}
