export * from "./useMemberQueries.js";
export * from "./useOpenThread.js";
export * from "./useOverlayState.js";
export * from "./useOverlayMutation.js";
