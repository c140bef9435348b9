export * from "./useModerationMutation.js";
export * from "./useOpenReportCount.js";
