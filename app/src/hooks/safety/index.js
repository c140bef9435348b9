export * from "./useMemberQueries.js";
export * from "./useNotices.js";
export * from "./useOpenThread.js";
