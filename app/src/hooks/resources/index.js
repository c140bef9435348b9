export * from "./useResources.js";
