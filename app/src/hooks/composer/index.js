export * from "./useComposer.js";
export * from "./useCrisisPrompt.js";
export * from "./useRateLimitToast.js";
export * from "./useReplyFocus.js";
export * from "./useToastOffset.js";
