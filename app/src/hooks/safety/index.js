export * from "./useMemberQueries.js";
export * from "./useNotices.js";
export * from "./useOpenThread.js";
export * from "./useOverlayMutation.js";
export * from "./useOverlayState.js";
export * from "./useScreenOverlay.js";
