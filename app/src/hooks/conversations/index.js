export * from "./useMemberSearch.js";
export * from "./useUnreadThreadCount.js";
