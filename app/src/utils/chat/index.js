export * from "./messageItems.js";
export * from "./messagePreview.js";
