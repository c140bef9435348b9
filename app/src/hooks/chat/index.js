export * from "./useAutoScroll.js";
export * from "./useChatView.js";
export * from "./useHighlight.js";
export * from "./useMessageCommands.js";
export * from "./useSelectedMessage.js";
export * from "./useUnreadDivider.js";
export * from "./useViewportReporting.js";
