import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState } from "react";
import { toastStore } from "#utils";

/** Returns the composer's `onLayout`, which keeps toasts above it while its screen is focused. */
export function useToastOffset() {
  const [composerHeight, setComposerHeight] = useState(0);

  useFocusEffect(
    useCallback(() => {
      toastStore.setState({ composerHeight });
      return () => toastStore.setState({ composerHeight: 0 });
    }, [composerHeight])
  );

  return ({ nativeEvent }) => setComposerHeight(nativeEvent.layout.height);
}
