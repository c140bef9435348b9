import {
  focusManager,
  onlineManager,
  QueryClientProvider,
} from "@tanstack/react-query";
import { useEffect } from "react";
import { Platform } from "react-native";

import { RuntimeContext } from "./useRuntime.js";

/** Starts `runtime` and provides it and its query client to `children`. */
export function RuntimeProvider({ runtime, children }) {
  useEffect(() => {
    // These managers are process-wide, so the runtime itself does not use them.
    const { device } = runtime.stores;
    onlineManager.setEventListener((setOnline) =>
      device.subscribe(({ isOnline }) => setOnline(isOnline))
    );
    focusManager.setEventListener((setFocused) =>
      device.subscribe(({ isForeground }) => setFocused(isForeground))
    );
    runtime.start(Platform.OS);
    return () => {
      runtime.stop();
    };
  }, [runtime]);

  return (
    <RuntimeContext value={runtime}>
      <QueryClientProvider client={runtime.queryClient}>
        {children}
      </QueryClientProvider>
    </RuntimeContext>
  );
}
