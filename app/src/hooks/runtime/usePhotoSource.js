import { useMemo } from "react";
import { useStore } from "zustand";

import { useRuntime } from "./useRuntime.js";

/** Returns the memoized image source `{uri, headers}` of `photoPath`, or null. */
export function usePhotoSource(photoPath, { size, reportedMessageId } = {}) {
  const { api, stores } = useRuntime();
  const token = useStore(stores.session, (session) => session.token);
  return useMemo(
    () =>
      photoPath && token
        ? api.media.getPhotoSource({
            token,
            photoPath,
            size,
            reportedMessageId,
          })
        : null,
    [api, token, photoPath, size, reportedMessageId]
  );
}
