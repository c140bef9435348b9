export * from "./useOpenReportCount.js";
