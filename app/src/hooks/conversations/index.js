export * from "./useUnreadThreadCount.js";
