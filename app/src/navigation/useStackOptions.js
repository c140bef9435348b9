import { useReducedMotion } from "react-native-reanimated";

/** Returns the `screenOptions` of every stack navigator. */
export function useStackOptions() {
  const isMotionReduced = useReducedMotion();
  return {
    headerShown: false,
    // Without a flex value, a card in a browser grows to its content's height.
    cardStyle: { flex: 1 },
    ...(isMotionReduced && { animation: "none" }),
  };
}
