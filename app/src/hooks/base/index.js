export * from "./useCurrentTime.js";
export * from "./useOverlayMutation.js";
export * from "./useOverlayState.js";
export * from "./useScreenOverlay.js";
