export * from "./useModerationMutation.js";
export * from "./useModerationQueries.js";
export * from "./useOpenReportCount.js";
