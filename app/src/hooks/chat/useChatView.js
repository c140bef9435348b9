import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useMemo, useState } from "react";

const INITIAL_VIEW = {
  // The open sheet or dialog: `{name, subject}` or null.
  overlay: null,
  // The viewer opens above a sheet, so it is not an `overlay`.
  photoMessageId: null,
  revealedIds: [],
  revealedPhotoIds: [],
};

/**
 * Returns `[view, viewActions]`: what a chat has open and revealed. List cells
 * are recycled, so this state cannot live in a row. `viewActions` is stable.
 */
export function useChatView() {
  const [view, setView] = useState(INITIAL_VIEW);

  const viewActions = useMemo(() => {
    const updateView = (fields) =>
      setView((current) => ({ ...current, ...fields }));
    const appendId = (name, id) =>
      setView((current) => ({ ...current, [name]: [...current[name], id] }));
    return {
      openOverlay: (name, subject) =>
        updateView({ overlay: { name, subject } }),
      /** Closes the overlay `name`, unless another has replaced it. */
      closeOverlay: (name) =>
        setView((current) =>
          current.overlay?.name === name
            ? { ...current, overlay: null }
            : current
        ),
      openPhoto: (photoMessageId) => updateView({ photoMessageId }),
      closePhoto: () => updateView({ photoMessageId: null }),
      revealMessage: (id) => appendId("revealedIds", id),
      revealPhoto: (id) => appendId("revealedPhotoIds", id),
    };
  }, []);

  // Overlays are portals, so they would stay above the next screen.
  useFocusEffect(useCallback(() => () => setView(INITIAL_VIEW), []));

  return [view, viewActions];
}
