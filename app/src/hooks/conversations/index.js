export * from "./useCurrentTime.js";
export * from "./useMemberSearch.js";
export * from "./useUnreadThreadCount.js";
