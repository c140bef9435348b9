export * from "./useContactLink.js";
export * from "./useCrisisSheet.js";
export * from "./useMailLink.js";
export * from "./usePreferredTheme.js";
