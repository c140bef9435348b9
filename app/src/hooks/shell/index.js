export * from "./useContactLink.js";
export * from "./useCrisisSheet.js";
export * from "./usePreferredTheme.js";
